import { getTimestamp } from './dates';
import type { Product } from './food';
import { LIMITS, MAX_MACRO_SUM_PER_100G, MAX_TEXT_LENGTH } from './limits';
import { parseNumber, type NumberRule } from './numberParsing';
import { NUMBER_RULES } from './numberRules';
import { createBasicProduct } from './productInput';
import type { DraftRow, Recipe, RecipeDraft, RecipeIngredient } from './recipe';
import { calculateTotals, divideTotals, type RecipeTotals } from './recipeTotals';
import { roundUp } from './rounding';
import { truncateText } from './text';

export type DraftSummary = ReturnType<typeof summarizeDraft>;

/** Deterministic, so that every screen derives the same row ids from a stored recipe. */
export function createDraft(id: string, recipe: Recipe | undefined): RecipeDraft {
  return {
    id,
    name: recipe?.name ?? '',
    servingsText: String(recipe?.servings ?? 1),
    steps: recipe?.steps ?? '',
    rows: (recipe?.ingredients ?? []).map(({ productId, grams, snapshot }, index) => ({
      rowId: `stored-${index}`,
      productId,
      gramsText: String(grams),
      snapshot,
    })),
    cookedWeightText: String(recipe?.cookedWeightGrams ?? ''),
    isCookedWeightConfirmed: recipe?.isCookedWeightConfirmed ?? true,
    updatedAt: recipe?.updatedAt ?? getTimestamp(),
  };
}

export function parseRowGrams(row: DraftRow): number | null {
  return parseNumber(row.gramsText, NUMBER_RULES.grams).value;
}

export function parseServings(draft: RecipeDraft): number | null {
  return parseNumber(draft.servingsText, NUMBER_RULES.servings).value;
}

function listValidRows(draft: RecipeDraft) {
  return draft.rows.flatMap((row) => {
    const grams = parseRowGrams(row);
    return grams === null ? [] : { grams, snapshot: row.snapshot };
  });
}

/** A dish cannot weigh so little that its values per 100 g pass the limits for any food. */
function getCookedWeightRule({ kcal, protein, carbs, fat }: RecipeTotals): NumberRule {
  const minByEnergy = (kcal / LIMITS.kcalPer100g.max) * 100;
  const minByMacros = ((protein + carbs + fat) / MAX_MACRO_SUM_PER_100G) * 100;
  const { min, max } = LIMITS.cookedWeightGrams;
  return { range: { min: roundUp(Math.max(min, minByEnergy, minByMacros)), max } };
}

export function parseCookedWeight(draft: RecipeDraft) {
  const total = calculateTotals(listValidRows(draft));
  return parseNumber(draft.cookedWeightText, getCookedWeightRule(total));
}

/** Rows with invalid grams are left out of the totals. */
export function summarizeDraft(draft: RecipeDraft) {
  const validRows = listValidRows(draft);
  const total = calculateTotals(validRows);
  const servings = parseServings(draft);
  const cookedWeightRule = getCookedWeightRule(total);
  const cookedGrams = draft.isCookedWeightConfirmed
    ? parseNumber(draft.cookedWeightText, cookedWeightRule).value
    : null;

  return {
    total,
    perServing: servings === null ? null : divideTotals(total, servings),
    per100gCooked: cookedGrams === null ? null : divideTotals(total, cookedGrams / 100),
    cookedGramsPerServing:
      cookedGrams === null || servings === null ? null : cookedGrams / servings,
    cookedWeightRule,
    invalidRowCount: draft.rows.length - validRows.length,
  };
}

/** The draft key or row id of the first invalid number in screen order, or null. */
export function findInvalidNumberField(draft: RecipeDraft): string | null {
  if (parseServings(draft) === null) return 'servingsText';
  const invalidRow = draft.rows.find((row) => parseRowGrams(row) === null);
  if (invalidRow) return invalidRow.rowId;
  const { error } = parseCookedWeight(draft);
  return error === null || error === 'empty' ? null : 'cookedWeightText';
}

/** The draft key or row id of the first invalid field in screen order, or null. */
export function findInvalidField(draft: RecipeDraft): string | null {
  const name = draft.name.trim();
  if (name === '' || name.length > MAX_TEXT_LENGTH.name) return 'name';
  const areStepsTooLong = draft.steps.trim().length > MAX_TEXT_LENGTH.steps;
  return findInvalidNumberField(draft) ?? (areStepsTooLong ? 'steps' : null);
}

/** Converts a draft that has no invalid field. `basicProducts` are its unsaved basic foods. */
export function createRecipe(draft: RecipeDraft, createdAt = getTimestamp()) {
  const basicProducts: Product[] = [];

  function createIngredient(row: DraftRow): RecipeIngredient {
    const { productId, snapshot } = row;
    const grams = parseRowGrams(row);
    if (grams === null) throw new RangeError(`Invalid gramsText "${row.gramsText}".`);
    if (productId !== null) return { productId, grams, snapshot };
    if (snapshot.usdaNumber === null)
      throw new TypeError(`Row ${row.rowId} has no productId or usdaNumber.`);

    const product = createBasicProduct(snapshot, snapshot.usdaNumber);
    basicProducts.push(product);
    return { productId: product.id, grams, snapshot };
  }

  const servings = parseServings(draft);
  if (servings === null) throw new RangeError(`Invalid servingsText "${draft.servingsText}".`);
  const recipe: Recipe = {
    id: draft.id,
    name: draft.name.trim(),
    servings,
    steps: draft.steps.trim(),
    ingredients: draft.rows.map(createIngredient),
    cookedWeightGrams: parseCookedWeight(draft).value,
    isCookedWeightConfirmed: draft.isCookedWeightConfirmed,
    createdAt,
    updatedAt: getTimestamp(),
  };
  return { recipe, basicProducts };
}

export function duplicateRecipe(recipe: Recipe, id: string, nameSuffix: string): Recipe {
  const name = truncateText(recipe.name, MAX_TEXT_LENGTH.name - nameSuffix.length) + nameSuffix;
  const timestamp = getTimestamp();
  return { ...recipe, id, name, createdAt: timestamp, updatedAt: timestamp };
}
