import { useFormState } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';
import { strings } from '@/constants/i18n';
import { getOptionalNumberError } from '@/constants/i18n/fieldMessages';
import { NUMBER_RULES } from '@/domain/numberRules';
import { useCalculatorControl } from '@/hooks/useCalculatorForm';

type AgeFieldProps = { isOptional?: boolean };

export function AgeField({ isOptional }: AgeFieldProps) {
  const control = useCalculatorControl();
  const { defaultValues, dirtyFields } = useFormState({ control, name: 'ageText' });
  const { age, ageUnit, fromProfile } = strings.calculators;
  const isPrefilled = defaultValues?.ageText !== '' && !dirtyFields.ageText;
  const emptyAnnotation = isOptional ? strings.common.optional : undefined;

  return (
    <FormTextField
      control={control}
      name="ageText"
      label={age}
      unit={ageUnit}
      annotation={isPrefilled ? fromProfile : emptyAnnotation}
      isNumeric
      inputMode="numeric"
      getError={(text) => getOptionalNumberError(text, NUMBER_RULES.ageYears)}
    />
  );
}
