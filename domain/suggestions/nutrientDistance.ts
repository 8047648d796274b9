import {
  calculateAmounts,
  calculateEnergyShares,
  KCAL_PER_GRAM,
  MACROS,
  type NutrientsPer100g,
} from '../nutrients';

// Labels of one food differ by brand and recipe, and in whether carbohydrate includes fibre.
const RELATIVE_TOLERANCE = 0.35;
// Keeps a difference of a few kcal from separating two low-energy foods.
const MIN_REFERENCE_KCAL = 60;

/** From 0 for the same split of energy among the macronutrients to 1 for no overlap. */
export function calculateShareDistance(first: NutrientsPer100g, second: NutrientsPer100g): number {
  const firstShares = calculateEnergyShares(calculateAmounts(first, 100));
  const secondShares = calculateEnergyShares(calculateAmounts(second, 100));
  return (
    MACROS.reduce((sum, macro) => sum + Math.abs(firstShares[macro] - secondShares[macro]), 0) / 2
  );
}

/** The difference between the values per 100 g, as a fraction of the higher energy. */
export function calculateValueDistance(first: NutrientsPer100g, second: NutrientsPer100g): number {
  const macroDifferenceKcal = MACROS.reduce(
    (sum, macro) =>
      sum + Math.abs(first[`${macro}100`] - second[`${macro}100`]) * KCAL_PER_GRAM[macro],
    0,
  );
  const differenceKcal = Math.max(macroDifferenceKcal, Math.abs(first.kcal100 - second.kcal100));
  return differenceKcal / Math.max(first.kcal100, second.kcal100, MIN_REFERENCE_KCAL);
}

/** Whether both sets of values could describe the same food. */
export function hasSimilarValues(first: NutrientsPer100g, second: NutrientsPer100g): boolean {
  return calculateValueDistance(first, second) <= RELATIVE_TOLERANCE;
}
