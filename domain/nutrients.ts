import { LIMITS, type Range } from './limits';
import { mapKeysToValues } from './objects';

export const MACROS = ['protein', 'carbs', 'fat'] as const;
export type Macro = (typeof MACROS)[number];

/** The nutrients that every food has a value for. Each can be the basis of a substitution. */
export const BASES = ['kcal', ...MACROS] as const;
export type Basis = (typeof BASES)[number];

export const OPTIONAL_NUTRIENTS = ['fibre', 'sugar'] as const;
export type OptionalNutrient = (typeof OPTIONAL_NUTRIENTS)[number];

export const NUTRIENTS = [...BASES, ...OPTIONAL_NUTRIENTS] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

/** Values per 100 g. Null means unknown, which is different from 0. */
export type NutrientsPer100g = Record<`${Basis}100`, number> &
  Record<`${OptionalNutrient}100`, number | null>;

/** Unrounded values for a given weight of food. */
export type NutrientAmounts = Record<Basis, number> & Record<OptionalNutrient, number | null>;

/** Atwater general factors. */
export const KCAL_PER_GRAM: Record<Macro, number> = { protein: 4, carbs: 4, fat: 9 };

export function calculateAmounts(food: NutrientsPer100g, grams: number): NutrientAmounts {
  const scaleValue = (valuePer100g: number) => (valuePer100g * grams) / 100;
  return {
    kcal: scaleValue(food.kcal100),
    protein: scaleValue(food.protein100),
    carbs: scaleValue(food.carbs100),
    fat: scaleValue(food.fat100),
    fibre: food.fibre100 === null ? null : scaleValue(food.fibre100),
    sugar: food.sugar100 === null ? null : scaleValue(food.sugar100),
  };
}

export function calculateMacroKcal(grams: Record<Macro, number>): number {
  return MACROS.reduce((kcal, macro) => kcal + grams[macro] * KCAL_PER_GRAM[macro], 0);
}

/** Each macronutrient's fraction of the macronutrient energy. All 0 when there is none. */
export function calculateEnergyShares(grams: Record<Macro, number>): Record<Macro, number> {
  const totalKcal = calculateMacroKcal(grams);
  return mapKeysToValues(MACROS, (macro) =>
    totalKcal === 0 ? 0 : (grams[macro] * KCAL_PER_GRAM[macro]) / totalKcal,
  );
}

export function getNutrientRange(nutrient: Nutrient): Range {
  return nutrient === 'kcal' ? LIMITS.kcalPer100g : LIMITS.nutrientPer100g;
}

export function isOptionalNutrient(nutrient: Nutrient): boolean {
  return OPTIONAL_NUTRIENTS.some((optionalNutrient) => optionalNutrient === nutrient);
}
