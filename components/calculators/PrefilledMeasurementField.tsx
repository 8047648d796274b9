import { MeasurementField } from '@/components/common/MeasurementField';
import { strings } from '@/constants/i18n';
import { formatDayAndMonth, formatShortDate } from '@/constants/i18n/format';
import { getToday, isSameYear, type IsoDate } from '@/domain/dates';
import {
  useCalculatorControl,
  usePrefillDates,
  type CalculatorFieldKey,
} from '@/hooks/useCalculatorForm';

type PrefilledMeasurementFieldProps = {
  name: CalculatorFieldKey;
  isOptional?: boolean;
  hint?: string;
  onFocus?: () => void;
};

function describeEntryDate(date: IsoDate | undefined): string | undefined {
  if (date === undefined) return undefined;
  const today = getToday();
  if (date === today) return strings.calculators.fromToday;
  return strings.calculators.fromDate(
    isSameYear(date, today) ? formatDayAndMonth(date) : formatShortDate(date),
  );
}

export function PrefilledMeasurementField({
  name,
  isOptional,
  ...fieldProps
}: PrefilledMeasurementFieldProps) {
  const control = useCalculatorControl();
  const getPrefillDate = usePrefillDates();
  const source =
    name === 'heightCm' ? strings.calculators.fromProfile : describeEntryDate(getPrefillDate(name));

  return (
    <MeasurementField
      {...fieldProps}
      control={control}
      name={name}
      annotation={isOptional ? strings.common.optional : undefined}
      prefillAnnotation={source}
    />
  );
}
