import { calculateAmounts, NUTRIENTS, type Basis, type Nutrient } from './nutrients';
import { roundTo } from './rounding';
import type { FoodPair } from './substitution';

/** Values are rounded for display. Null means unknown. */
export type NutrientComparison = {
  nutrient: Nutrient;
  before: number | null;
  after: number | null;
  difference: number | null;
};

export type NutrientDifference = { nutrient: Nutrient; difference: number };

// Adult daily reference intakes. They make differences in unlike nutrients comparable.
const DAILY_REFERENCE: Record<Nutrient, number> = {
  kcal: 2000,
  protein: 50,
  carbs: 260,
  fat: 70,
  fibre: 30,
  sugar: 90,
};
const MIN_SIGNIFICANT_SHARE = 0.01;

export function roundNutrient(nutrient: Nutrient, amount: number): number {
  return roundTo(amount, nutrient === 'kcal' ? 0 : 1);
}

export function compareAmount(
  nutrient: Nutrient,
  beforeAmount: number | null,
  afterAmount: number | null,
): NutrientComparison {
  const before = beforeAmount === null ? null : roundNutrient(nutrient, beforeAmount);
  const after = afterAmount === null ? null : roundNutrient(nutrient, afterAmount);
  // Subtracting the rounded values keeps the three numbers on screen consistent.
  const difference =
    before === null || after === null ? null : roundNutrient(nutrient, after - before);
  return { nutrient, before, after, difference };
}

export function compareFoods(
  pair: FoodPair,
  originalGrams: number,
  replacementGrams: number,
): NutrientComparison[] {
  const before = calculateAmounts(pair.original, originalGrams);
  const after = calculateAmounts(pair.replacement, replacementGrams);
  return NUTRIENTS.map((nutrient) => compareAmount(nutrient, before[nutrient], after[nutrient]));
}

function getDailyShare({ nutrient, difference }: NutrientDifference): number {
  return Math.abs(difference) / DAILY_REFERENCE[nutrient];
}

/** The significant known differences outside `basis`, largest first. */
export function findMainDifferences(
  comparisons: readonly NutrientComparison[],
  basis: Basis,
): NutrientDifference[] {
  return comparisons
    .flatMap(({ nutrient, difference }) =>
      nutrient === basis || difference === null ? [] : { nutrient, difference },
    )
    .filter((difference) => getDailyShare(difference) >= MIN_SIGNIFICANT_SHARE)
    .sort((first, second) => getDailyShare(second) - getDailyShare(first));
}
