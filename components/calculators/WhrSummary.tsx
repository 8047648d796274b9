import { strings } from '@/constants/i18n';
import { formatFixed } from '@/constants/i18n/format';
import { estimateWhr, WHR_SITES } from '@/domain/waistHipRatio';
import { useCalculatorValues } from '@/hooks/useCalculatorForm';

import { CategoryBadge } from './CategoryBadge';
import { ResultDetail } from './ResultDetail';
import { ResultError } from './ResultError';
import { ResultPrompt } from './ResultPrompt';
import { ResultValue } from './ResultValue';

export function WhrSummary() {
  const values = useCalculatorValues();
  const estimate = estimateWhr(values);
  if (values.waistCm === null || values.hipCm === null) {
    return <ResultPrompt values={values} requiredKeys={WHR_SITES} />;
  }
  if (estimate === null) return <ResultError hint={strings.calculators.whr.implausible} />;

  const { shortTitle, shapes, sexRequired } = strings.calculators.whr;
  const { ratio, category } = estimate;
  return (
    <ResultValue label={shortTitle} value={formatFixed(ratio, 2)}>
      {category && <CategoryBadge category={category} />}
      <ResultDetail label={category ? shapes[category] : sexRequired} />
    </ResultValue>
  );
}
