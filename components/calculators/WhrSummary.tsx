import { strings } from '@/constants/i18n';
import { formatFixed } from '@/constants/i18n/format';
import { estimateWhr, WHR_SITES } from '@/domain/waistHipRatio';
import { useCalculatorValues } from '@/hooks/useCalculatorForm';

import { CategoryBadge } from './CategoryBadge';
import { ResultDetail } from './ResultDetail';
import { ResultPrompt } from './ResultPrompt';
import { ResultValue } from './ResultValue';

export function WhrSummary() {
  const values = useCalculatorValues();
  const estimate = estimateWhr(values);
  if (estimate === null) return <ResultPrompt values={values} requiredKeys={WHR_SITES} />;

  const { shortTitle, shapes, sexRequired } = strings.calculators.whr;
  const { ratio, category } = estimate;
  return (
    <ResultValue label={shortTitle} value={formatFixed(ratio, 2)}>
      {category && <CategoryBadge category={category} />}
      <ResultDetail label={category ? shapes[category] : sexRequired} />
    </ResultValue>
  );
}
