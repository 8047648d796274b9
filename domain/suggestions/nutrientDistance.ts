import {
  calculateAmounts,
  calculateEnergyShares,
  KCAL_PER_GRAM,
  MACROS,
  type NutrientsPer100g,
} from '../nutrients';

/** Two brands of one food are at most this far apart. */
export const MAX_VALUE_DISTANCE = 0.35;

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

/**
 * How far a product's values are from a USDA food's, as a fraction of the higher energy. USDA
 * carbohydrate includes fibre and a European label's does not, so the closer reading counts.
 */
export function calculateValueDistance(
  product: NutrientsPer100g,
  usdaFood: NutrientsPer100g,
): number {
  const withoutFibre = { ...usdaFood, carbs100: usdaFood.carbs100 - (usdaFood.fibre100 ?? 0) };
  const macroDifferenceKcal = Math.min(
    sumMacroDifferenceKcal(product, usdaFood),
    sumMacroDifferenceKcal(product, withoutFibre),
  );
  const differenceKcal = Math.max(
    macroDifferenceKcal,
    Math.abs(product.kcal100 - usdaFood.kcal100),
  );
  return differenceKcal / Math.max(product.kcal100, usdaFood.kcal100, MIN_REFERENCE_KCAL);
}

function sumMacroDifferenceKcal(first: NutrientsPer100g, second: NutrientsPer100g): number {
  return MACROS.reduce(
    (sum, macro) =>
      sum + Math.abs(first[`${macro}100`] - second[`${macro}100`]) * KCAL_PER_GRAM[macro],
    0,
  );
}
