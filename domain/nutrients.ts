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

/** Each macronutrient's fraction of the macronutrient energy. All 0 when there is none. */
export function calculateEnergyShares(grams: Record<Macro, number>): Record<Macro, number> {
  const getKcal = (macro: Macro) => grams[macro] * KCAL_PER_GRAM[macro];
  const totalKcal = getKcal('protein') + getKcal('carbs') + getKcal('fat');
  const getShare = (macro: Macro) => (totalKcal === 0 ? 0 : getKcal(macro) / totalKcal);
  return { protein: getShare('protein'), carbs: getShare('carbs'), fat: getShare('fat') };
}
