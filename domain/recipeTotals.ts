import { BASES, calculateAmounts, type Basis, type NutrientsPer100g } from './nutrients';
import { mapKeysToValues } from './objects';

/** Unrounded. Round only for display. */
export type RecipeTotals = Record<Basis, number>;

export function calculateTotals(
  ingredients: readonly { grams: number; snapshot: NutrientsPer100g }[],
): RecipeTotals {
  const amounts = ingredients.map(({ snapshot, grams }) => calculateAmounts(snapshot, grams));
  return mapKeysToValues(BASES, (basis) => amounts.reduce((sum, amount) => sum + amount[basis], 0));
}

export function divideTotals(totals: RecipeTotals, divisor: number): RecipeTotals {
  return mapKeysToValues(BASES, (basis) => totals[basis] / divisor);
}
