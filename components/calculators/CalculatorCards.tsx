import {
  createAgeScale,
  createBmiScale,
  createSexScale,
  createWhrScale,
} from '@/components/charts/bodyScales';
import { strings } from '@/constants/i18n';
import { formatFixed } from '@/constants/i18n/format';
import { estimateBmi } from '@/domain/bmi';
import { estimateBodyFat } from '@/domain/bodyFat';
import type { BodyValues } from '@/domain/bodyValues';
import { estimateCalories } from '@/domain/calories';
import { estimateWhr } from '@/domain/waistHipRatio';
import { useLatestBodyValues } from '@/hooks/useLatestBodyValues';

import { CalculatorCard } from './CalculatorCard';

const { bmi, calories, whr } = strings.calculators;

function getBmiReading(values: BodyValues) {
  const estimate = estimateBmi(values);
  return estimate && { value: formatFixed(estimate.bmi, 1), scale: createBmiScale(estimate) };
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
    label,
  };
}

function getWhrReading(values: BodyValues) {
  const estimate = estimateWhr(values);
  return (
    estimate && {
      value: formatFixed(estimate.ratio, 2),
      scale: createWhrScale(estimate, values.sex),
    }
  );
}

function getBodyFatReading(values: BodyValues) {
  const result = estimateBodyFat(values);
  if (result.status !== 'valid') return null;

  // The card has room for one scale, and the one for age is the health reference.
  const scale =
    values.ageYears === null ? createSexScale(result) : createAgeScale(result, values.ageYears);
  return { value: formatFixed(result.percent, 1), unit: '%', scale };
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
