import { strings } from '@/constants/i18n';
import { getNumberError } from '@/constants/i18n/fieldMessages';
import { formatNutrient, getNutrientUnit } from '@/constants/i18n/format';
import { getLabelRule, type LabelInput, type LabelResult } from '@/domain/labelValues';
import { MAX_MACRO_SUM_PER_100G } from '@/domain/limits';
import { getNutrientRange, type Nutrient } from '@/domain/nutrients';

export function formatNutrientLimit(nutrient: Nutrient): string {
  return formatNutrient(nutrient, getNutrientRange(nutrient).max);
}

export function getNutrientError(
  nutrient: Nutrient,
  input: LabelInput,
  label: LabelResult,
): string | undefined {
  const { aboveLimit, macroSum, valueRequired } = strings.products.form;
  const labelValue = label.values[nutrient];

  if (labelValue.status === 'invalid') {
    if (input[nutrient].trim() === '') return valueRequired;
    return getNumberError(
      input[nutrient],
      getLabelRule(nutrient, input),
      getNutrientUnit(nutrient),
    );
  }
  if (labelValue.status === 'aboveLimit' || labelValue.status === 'nearLimit') {
    return aboveLimit(formatNutrient(nutrient, labelValue.value), formatNutrientLimit(nutrient));
  }
  // The error of the sum appears under the last of its three fields.
  if (nutrient === 'fat' && label.excessMacroSum !== null)
    return macroSum(label.excessMacroSum, MAX_MACRO_SUM_PER_100G);
  return undefined;
}
