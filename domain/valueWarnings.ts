import { calculateAmounts, calculateMacroKcal, type NutrientsPer100g } from './nutrients';

export type ValueWarning = 'energyMismatch' | 'sugarAboveCarbs';

// Kilojoules mistaken for kcal are off by a factor of 4.2. Fibre and polyols stay under 3.
const ENERGY_MISMATCH_FACTOR = 3;
const MIN_ENERGY_MISMATCH_KCAL = 40;
// Sugar is measured while carbohydrate is derived, so correct values can differ slightly.
const SUGAR_TOLERANCE_GRAMS = 2;

function hasEnergyMismatch(food: NutrientsPer100g): boolean {
  const macroKcal = calculateMacroKcal(calculateAmounts(food, 100));
  const largerKcal = Math.max(food.kcal100, macroKcal);
  const smallerKcal = Math.min(food.kcal100, macroKcal);
  return (
    largerKcal - smallerKcal > MIN_ENERGY_MISMATCH_KCAL &&
    largerKcal > smallerKcal * ENERGY_MISMATCH_FACTOR
  );
}

/** A warning asks for a review and never blocks a save: alcohol is a valid energy mismatch. */
export function findValueWarning(food: NutrientsPer100g): ValueWarning | null {
  if (hasEnergyMismatch(food)) return 'energyMismatch';
  return (food.sugar100 ?? 0) > food.carbs100 + SUGAR_TOLERANCE_GRAMS ? 'sugarAboveCarbs' : null;
}
