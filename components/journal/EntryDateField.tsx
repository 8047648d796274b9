import { useController, type Control } from 'react-hook-form';

import { DateField } from '@/components/common/DateField';
import { strings } from '@/constants/i18n';
import { getToday, isIsoDate } from '@/domain/dates';
import { EARLIEST_DATE } from '@/domain/limits';
import type { EntryFormValues } from '@/hooks/useEntryForm';

type EntryDateFieldProps = { control: Control<EntryFormValues>; storedDate: string | undefined };

export function EntryDateField({ control, storedDate }: EntryDateFieldProps) {
  const today = getToday();
  // After travelling west, an entry's own date can be tomorrow. It must stay editable.
  const maxDate = storedDate !== undefined && storedDate > today ? storedDate : today;

  function getDateError(date: string): string | undefined {
    if (!isIsoDate(date) || date < EARLIEST_DATE) return strings.journal.form.invalidDate;
    return date > maxDate ? strings.journal.form.futureDate : undefined;
  }

  const {
    field: { value, onChange },
    formState: { submitCount },
  } = useController({ control, name: 'date', rules: { validate: getDateError } });

  return (
    <DateField
      label={strings.journal.form.date}
      value={value}
      minDate={EARLIEST_DATE}
      maxDate={maxDate}
      error={getDateError(value)}
      submitCount={submitCount}
      onChange={onChange}
    />
  );
}
