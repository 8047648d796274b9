import { Badge } from '@/components/common/Badge';
import { strings } from '@/constants/i18n';
import { formatFixed } from '@/constants/i18n/format';
import { estimateBodyFat, getBodyFatSites } from '@/domain/bodyFat';
import { classifyByAge, classifyBySex } from '@/domain/bodyFatCategories';
import { useCalculatorValues } from '@/hooks/useCalculatorForm';
import { selectUnitSystem } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { CategoryBadge } from './CategoryBadge';
import { ResultDetail } from './ResultDetail';
import { ResultError } from './ResultError';
import { ResultPrompt } from './ResultPrompt';
import { ResultValue } from './ResultValue';

export function BodyFatSummary() {
  const values = useCalculatorValues();
  const unitSystem = useAppStore(selectUnitSystem);
  const result = estimateBodyFat(values);
  const text = strings.bodyFat;

  if (result.status === 'incomplete') {
    return (
      <ResultPrompt
        values={values}
        requiredKeys={['sex', 'heightCm', ...getBodyFatSites(values.sex)]}
      />
    );
  }
  if (result.status === 'invalid') {
    return <ResultError hint={text.errors[result.error](unitSystem)} />;
  }

  const { percent } = result;
  const { sex } = result.measurements;
  const { ageYears } = values;
  return (
    <ResultValue label={text.title} value={formatFixed(percent, 1)} unit="%">
      <ResultDetail label={text.forSex(sex)}>
        <CategoryBadge category={classifyBySex(percent, sex)} />
      </ResultDetail>
      {ageYears === null ? (
        <ResultDetail label={text.forUnknownAge}>
          <Badge label={text.addAge} tone="neutral" />
        </ResultDetail>
      ) : (
        <ResultDetail label={text.forAge(ageYears)}>
          <CategoryBadge category={classifyByAge(percent, sex, ageYears)} />
        </ResultDetail>
      )}
    </ResultValue>
  );
}
