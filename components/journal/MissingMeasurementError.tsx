import { useFormState, useWatch, type Control } from 'react-hook-form';

import { FieldError } from '@/components/common/FieldError';
import { strings } from '@/constants/i18n';
import { hasMeasurementInput, type EntryFormValues } from '@/hooks/useEntryForm';

type MissingMeasurementErrorProps = { control: Control<EntryFormValues> };

export function MissingMeasurementError({ control }: MissingMeasurementErrorProps) {
  const { submitCount } = useFormState({ control });
  const hasMeasurement = useWatch({ control, compute: hasMeasurementInput });
  if (submitCount === 0 || hasMeasurement) return null;
  return <FieldError message={strings.journal.form.measurementRequired} />;
}
