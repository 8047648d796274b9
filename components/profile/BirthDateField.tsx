import { subYears } from 'date-fns/subYears';
import { useController, type Control } from 'react-hook-form';

import { DateField } from '@/components/common/DateField';
import { strings } from '@/constants/i18n';
import { getAgeYears, getToday, isIsoDate, toIsoDate, toLocalDate } from '@/domain/dates';
import { isInRange, LIMITS } from '@/domain/limits';
import type { ProfileFormValues } from '@/hooks/useProfileForm';
import { useToday } from '@/hooks/useToday';

type BirthDateFieldProps = { control: Control<ProfileFormValues> };

const INITIAL_PICKER_AGE_YEARS = 30;

function getValidAge(birthDate: string): number | null {
  if (!isIsoDate(birthDate)) return null;
  const ageYears = getAgeYears(birthDate, getToday());
  return isInRange(ageYears, LIMITS.ageYears) ? ageYears : null;
}

function getBirthDateError(birthDate: string): string | undefined {
  const isValid = birthDate === '' || getValidAge(birthDate) !== null;
  return isValid ? undefined : strings.profile.birthDateError(LIMITS.ageYears);
}

export function BirthDateField({ control }: BirthDateFieldProps) {
  const {
    field: { value, onChange },
    formState: { submitCount },
  } = useController({ control, name: 'birthDate', rules: { validate: getBirthDateError } });
  const today = toLocalDate(useToday());
  const getDateYearsAgo = (yearCount: number) => toIsoDate(subYears(today, yearCount));
  const ageYears = getValidAge(value);

  return (
    <DateField
      label={strings.profile.birthDate}
      annotation={ageYears === null ? undefined : strings.profile.age(ageYears)}
      value={value}
      minDate={getDateYearsAgo(LIMITS.ageYears.max + 1)}
      maxDate={getDateYearsAgo(LIMITS.ageYears.min)}
      initialPickerDate={getDateYearsAgo(INITIAL_PICKER_AGE_YEARS)}
      isClearable
      error={getBirthDateError(value)}
      submitCount={submitCount}
      onChange={onChange}
    />
  );
}
