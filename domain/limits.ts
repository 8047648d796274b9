export type Range = { min: number; max: number };

/** Inclusive ranges of valid values. */
export const LIMITS = {
  weightKg: { min: 20, max: 400 },
  heightCm: { min: 100, max: 250 },
  circumferenceCm: { min: 10, max: 250 },
  ageYears: { min: 15, max: 100 },
  grams: { min: 1, max: 5000 },
  cookedWeightGrams: { min: 1, max: 50_000 },
  kcalPer100g: { min: 0, max: 900 },
  nutrientPer100g: { min: 0, max: 100 },
  servings: { min: 1, max: 50 },
} as const satisfies Record<string, Range>;

export const MAX_TEXT_LENGTH = { name: 80, brand: 80, note: 2000, steps: 10_000 } as const;

/** Above 100 g because labels round each macronutrient separately. */
export const MAX_MACRO_SUM_PER_100G = 105;

export const MAX_INGREDIENT_COUNT = 200;

export const EARLIEST_DATE = '1900-01-01';

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}
