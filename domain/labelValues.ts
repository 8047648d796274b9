import { LIMITS, MAX_MACRO_SUM_PER_100G } from './limits';
import { parseNumber, type NumberRule } from './numberParsing';
import { NUMBER_RULES } from './numberRules';
import {
  getNutrientRange,
  isOptionalNutrient,
  MACROS,
  NUTRIENTS,
  type Nutrient,
  type NutrientsPer100g,
} from './nutrients';
import { mapKeysToValues } from './objects';
import { roundTo } from './rounding';

export const LABEL_BASES = ['per100g', 'perServing'] as const;

/** A nutrition label as typed. */
export type LabelInput = Record<Nutrient, string> & {
  labelBasis: (typeof LABEL_BASES)[number];
  servingGrams: string;
  /** Nutrients for which the user accepted the limit in place of a value just above it. */
  cappedNutrients: Nutrient[];
};

/** `value` is per 100 g. It is null for a blank optional nutrient. */
export type LabelValue =
  | { status: 'valid'; value: number | null }
  | { status: 'nearLimit' | 'aboveLimit'; value: number }
  | { status: 'invalid' | 'servingRequired' };

export type LabelResult = {
  values: Record<Nutrient, LabelValue>;
  /** The sum of protein, carbohydrate and fat when it is above the limit. */
  excessMacroSum: number | null;
  /** Null unless everything is valid. */
  nutrients: NutrientsPer100g | null;
};

// A label rounds its serving values: 130 kcal in 14 g of oil converts to 929 kcal per 100 g.
const LABEL_ROUNDING_TOLERANCE = 1.05;

export function getLabelRule(nutrient: Nutrient, { labelBasis }: LabelInput): NumberRule {
  const range = getNutrientRange(nutrient);
  if (labelBasis === 'per100g') return { range };
  return { range: { min: 0, max: (range.max * LIMITS.grams.max) / 100 } };
}

function convertServingValue(nutrient: Nutrient, amount: number, input: LabelInput): LabelValue {
  const servingGrams = parseNumber(input.servingGrams, NUMBER_RULES.grams).value;
  if (servingGrams === null) return { status: 'servingRequired' };

  const value = roundTo((amount * 100) / servingGrams, 2);
  const { max } = getNutrientRange(nutrient);
  if (value <= max) return { status: 'valid', value };
  if (value > max * LABEL_ROUNDING_TOLERANCE) return { status: 'aboveLimit', value };
  return input.cappedNutrients.includes(nutrient)
    ? { status: 'valid', value: max }
    : { status: 'nearLimit', value };
}

function parseLabelValue(nutrient: Nutrient, input: LabelInput): LabelValue {
  const { value, error } = parseNumber(input[nutrient], getLabelRule(nutrient, input));
  if (error === 'empty' && isOptionalNutrient(nutrient)) return { status: 'valid', value: null };
  if (error !== null) return { status: 'invalid' };
  return input.labelBasis === 'per100g'
    ? { status: 'valid', value }
    : convertServingValue(nutrient, value, input);
}

export function parseLabel(input: LabelInput): LabelResult {
  const values = mapKeysToValues(NUTRIENTS, (nutrient) => parseLabelValue(nutrient, input));
  function getValue(nutrient: Nutrient): number | null {
    const labelValue = values[nutrient];
    return labelValue.status === 'valid' ? labelValue.value : null;
  }

  const macroSum = roundTo(
    MACROS.reduce((sum, macro) => sum + (getValue(macro) ?? 0), 0),
    2,
  );
  const excessMacroSum = macroSum > MAX_MACRO_SUM_PER_100G ? macroSum : null;
  if (
    excessMacroSum !== null ||
    NUTRIENTS.some((nutrient) => values[nutrient].status !== 'valid')
  ) {
    return { values, excessMacroSum, nutrients: null };
  }

  const nutrients = {
    kcal100: getValue('kcal') ?? 0,
    protein100: getValue('protein') ?? 0,
    carbs100: getValue('carbs') ?? 0,
    fat100: getValue('fat') ?? 0,
    fibre100: getValue('fibre'),
    sugar100: getValue('sugar'),
  };
  return { values, excessMacroSum, nutrients };
}
