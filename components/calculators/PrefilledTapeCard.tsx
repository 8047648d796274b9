import { useWatch } from 'react-hook-form';

import type { CalculatorTapeKey } from '@/domain/bodyValues';
import type { Sex } from '@/domain/profile';
import { useCalculatorControl } from '@/hooks/useCalculatorForm';

import { PrefilledMeasurementField } from './PrefilledMeasurementField';
import { TapeCard } from './TapeCard';

type PrefilledTapeCardProps = { getSiteKeys: (sex: Sex | null) => readonly CalculatorTapeKey[] };

export function PrefilledTapeCard({ getSiteKeys }: PrefilledTapeCardProps) {
  const sex = useWatch({ control: useCalculatorControl(), name: 'sex' });
  return (
    <TapeCard
      sex={sex}
      siteKeys={getSiteKeys(sex)}
      renderField={(key, fieldProps) => <PrefilledMeasurementField name={key} {...fieldProps} />}
    />
  );
}
