import type { FoodSnapshot } from './food';
import { calculateAmounts, NUTRIENTS, type Basis, type Nutrient } from './nutrients';
import { roundTo } from './rounding';
import type { FoodPair } from './substitution';
import { compareValues, type ValueComparison } from './valueComparison';

export type NutrientComparison = ValueComparison & { nutrient: Nutrient };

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
const MIN_SIGNIFICANT_FIBRE_RATIO = 0.1;

function getDecimalCount(nutrient: Nutrient): number {
  return nutrient === 'kcal' ? 0 : 1;
}

export function roundNutrient(nutrient: Nutrient, amount: number): number {
  return roundTo(amount, getDecimalCount(nutrient));
}

export function compareAmount(
  nutrient: Nutrient,
  before: number | null,
  after: number | null,
): NutrientComparison {
  return { nutrient, ...compareValues(before, after, getDecimalCount(nutrient)) };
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

function hasSignificantFibre({ fibre100, carbs100 }: FoodSnapshot): boolean {
  return fibre100 !== null && roundTo(fibre100 / carbs100, 6) >= MIN_SIGNIFICANT_FIBRE_RATIO;
}

/** USDA counts fibre as carbohydrate and EU labels do not, which skews a swap between the two. */
export function hasFibreCountingConflict(
  original: FoodSnapshot,
  replacement: FoodSnapshot,
  basis: Basis,
): boolean {
  const areSourcesMixed = (original.usdaNumber === null) !== (replacement.usdaNumber === null);
  return basis === 'carbs' && areSourcesMixed && [original, replacement].some(hasSignificantFibre);
}
