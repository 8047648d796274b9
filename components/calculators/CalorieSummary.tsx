import { Quantity } from '@/components/common/Quantity';
import { strings } from '@/constants/i18n';
import { estimateCalories } from '@/domain/calories';
import { useCalculatorValues } from '@/hooks/useCalculatorForm';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { ResultDetail } from './ResultDetail';
import { ResultPrompt } from './ResultPrompt';
import { ResultValue } from './ResultValue';

const REQUIRED_KEYS = ['sex', 'ageYears', 'heightCm', 'weightKg', 'activity'] as const;

export function CalorieSummary() {
  const values = useCalculatorValues();
  const { isCompact } = useLayoutMetrics();
  const estimate = estimateCalories(values);
  if (estimate === null) return <ResultPrompt values={values} requiredKeys={REQUIRED_KEYS} />;

  const { resultLabel, unit, labels, shortLabels } = strings.calculators.calories;
  const { bmr, tdee } = isCompact ? shortLabels : labels;
  return (
    <ResultValue label={resultLabel} value={String(estimate.targetKcal)} unit={unit}>
      <ResultDetail label={bmr}>
        <Quantity variant="subheading" value={String(estimate.bmrKcal)} />
      </ResultDetail>
      <ResultDetail label={tdee}>
        <Quantity variant="subheading" value={String(estimate.tdeeKcal)} />
      </ResultDetail>
    </ResultValue>
  );
}
