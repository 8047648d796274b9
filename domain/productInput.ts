import { normalizeBarcode } from './barcode';
import { getTimestamp } from './dates';
import { createSnapshot, getBasicProductId, type FoodSnapshot, type Product } from './food';
import { parseLabel, type LabelInput } from './labelValues';
import { NUTRIENTS, type Basis } from './nutrients';
import { mapKeysToValues } from './objects';
import type { OnlineProduct } from './onlineProduct';
import { findValueWarning } from './valueWarnings';

/** What the product form opens with: a stored product, or the known parts of a new one. */
export type ProductTemplate = Partial<Product> &
  Pick<Product, 'id' | 'source'> & { missingValues?: Basis[] };

export type ProductInput = LabelInput & { name: string; brand: string; barcode: string };

export function createBasicProduct(food: FoodSnapshot, usdaNumber: string): Product {
  return {
    id: getBasicProductId(usdaNumber),
    ...createSnapshot(food),
    barcode: null,
    brand: null,
    source: 'basic',
    updatedAt: getTimestamp(),
  };
}

export function createOnlineTemplate(product: OnlineProduct, id: string): ProductTemplate {
  return { ...product, id, source: 'online' };
}

export function createProductInput(template: ProductTemplate): ProductInput {
  return {
    name: template.name ?? '',
    brand: template.brand ?? '',
    barcode: template.barcode ?? '',
    labelBasis: 'per100g',
    servingGrams: '',
    cappedNutrients: [],
    ...mapKeysToValues(NUTRIENTS, (nutrient) => String(template[`${nutrient}100`] ?? '')),
  };
}

/** Returns null when the name is blank or the label is invalid. */
export function createProduct(template: ProductTemplate, input: ProductInput): Product | null {
  const { nutrients } = parseLabel(input);
  const name = input.name.trim();
  if (nutrients === null || name === '') return null;

  return {
    id: template.id,
    name,
    usdaNumber: template.usdaNumber ?? null,
    ...nutrients,
    barcode: input.barcode.trim() === '' ? null : normalizeBarcode(input.barcode),
    brand: input.brand.trim() || null,
    source: template.source,
    updatedAt: getTimestamp(),
  };
}

/** The missing values that are still at their placeholder of 0. */
export function listUnconfirmedValues(template: ProductTemplate, input: ProductInput): Basis[] {
  return (template.missingValues ?? []).filter((basis) => input[basis] === '0');
}

/** Returns null when the user must review `template` in the form before it is used. */
export function createProductWithoutReview(template: ProductTemplate): Product | null {
  if (template.missingValues?.length) return null;
  const product = createProduct(template, createProductInput(template));
  return product && findValueWarning(product) === null ? product : null;
}

/**
 * The text of each nutrient after a switch to `labelBasis`. A template value is per 100 g, so it is
 * cleared rather than read as per serving, and restored on the way back. Typed text is kept.
 */
export function switchLabelBasis(
  template: ProductTemplate,
  input: ProductInput,
  labelBasis: ProductInput['labelBasis'],
): ProductInput {
  if (labelBasis === input.labelBasis) return input;
  const templateInput = createProductInput(template);
  const nutrientTexts = mapKeysToValues(NUTRIENTS, (nutrient) => {
    if (labelBasis === 'per100g') return input[nutrient] || templateInput[nutrient];
    return input[nutrient] === templateInput[nutrient] ? '' : input[nutrient];
  });
  return { ...input, ...nutrientTexts, labelBasis };
}
