import { strings } from '@/constants/i18n';
import { formatFixed } from '@/constants/i18n/format';
import { estimateBmi } from '@/domain/bmi';
import { useCalculatorValues } from '@/hooks/useCalculatorForm';

import { CategoryBadge } from './CategoryBadge';
import { ResultDetail } from './ResultDetail';
import { ResultPrompt } from './ResultPrompt';
import { ResultValue } from './ResultValue';

export function BmiSummary() {
  const values = useCalculatorValues();
  const estimate = estimateBmi(values);
  if (estimate === null)
    return <ResultPrompt values={values} requiredKeys={['weightKg', 'heightCm']} />;

  const { resultLabel, adultReference, adolescentReference } = strings.calculators.bmi;
  const { bmi, category, adolescentAgeYears } = estimate;
  return (
    <ResultValue label={resultLabel} value={formatFixed(bmi, 1)}>
      {category && <CategoryBadge category={category} />}
      <ResultDetail
        label={
          adolescentAgeYears === null ? adultReference : adolescentReference(adolescentAgeYears)
        }
      />
    </ResultValue>
  );
}
