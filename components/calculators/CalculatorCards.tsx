import { Badge } from '@/components/common/Badge';
import { strings } from '@/constants/i18n';
import { formatFixed } from '@/constants/i18n/format';
import { estimateBmi } from '@/domain/bmi';
import { estimateBodyFat } from '@/domain/bodyFat';
import { classifyByAge, classifyBySex } from '@/domain/bodyFatCategories';
import type { BodyValues } from '@/domain/bodyValues';
import { estimateCalories } from '@/domain/calories';
import { estimateWhr } from '@/domain/waistHipRatio';
import { useLatestBodyValues } from '@/hooks/useLatestBodyValues';

import { CalculatorCard } from './CalculatorCard';
import { CategoryBadge } from './CategoryBadge';

const { bmi, calories, whr } = strings.calculators;

function getBmiReading(values: BodyValues) {
  const estimate = estimateBmi(values);
  if (estimate === null) return null;
  const badge = estimate.category && <CategoryBadge category={estimate.category} />;
  return { value: formatFixed(estimate.bmi, 1), badge };
}

function getCalorieReading(values: BodyValues) {
  const estimate = estimateCalories(values);
  if (estimate === null) return null;
  const label = estimate.isRaisedToFloor
    ? calories.floorLabel
    : calories.goals[estimate.appliedGoal];
  return {
    value: String(estimate.targetKcal),
    unit: calories.unit,
    badge: <Badge label={label} tone="accent" />,
  };
}

function getWhrReading(values: BodyValues) {
  const estimate = estimateWhr(values);
  if (estimate === null) return null;
  const badge = estimate.category && <CategoryBadge category={estimate.category} />;
  return { value: formatFixed(estimate.ratio, 2), badge };
}

function getBodyFatReading(values: BodyValues) {
  const result = estimateBodyFat(values);
  if (result.status !== 'valid') return null;

  const { percent } = result;
  const { sex } = result.measurements;
  // The card has room for one category, and the one for age is the health reference.
  const category =
    values.ageYears === null
      ? classifyBySex(percent, sex)
      : classifyByAge(percent, sex, values.ageYears);
  return {
    value: formatFixed(percent, 1),
    unit: '%',
    badge: <CategoryBadge category={category} />,
  };
}

export function CalculatorCards() {
  const values = useLatestBodyValues();
  return (
    <>
      <CalculatorCard
        href="/calculators/bmi"
        icon="speedometer-outline"
        title={bmi.title}
        description={bmi.description}
        reading={getBmiReading(values)}
      />
      <CalculatorCard
        href="/calculators/calories"
        icon="flame-outline"
        title={calories.title}
        description={calories.description}
        reading={getCalorieReading(values)}
      />
      <CalculatorCard
        href="/calculators/whr"
        icon="hourglass-outline"
        title={whr.shortTitle}
        description={whr.description}
        reading={getWhrReading(values)}
      />
      <CalculatorCard
        href="/calculators/body-fat"
        icon="body-outline"
        title={strings.bodyFat.title}
        description={strings.bodyFat.description}
        reading={getBodyFatReading(values)}
      />
    </>
  );
}
