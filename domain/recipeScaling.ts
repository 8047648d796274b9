import { isInRange, LIMITS, type Range } from './limits';
import type { DraftRow, RecipeDraft } from './recipe';
import { parseCookedWeight, parseRowGrams, parseServings } from './recipeDraft';
import { roundTo } from './rounding';

/** `row` is null when the cooked weight is the value out of range. */
export type ScalingError = { row: DraftRow | null; grams: number; range: Range };

export type ScalingResult =
  { draft: RecipeDraft; error: null } | { draft: null; error: ScalingError };

/** Scales every amount of a draft whose numbers are all valid to make `servings`. */
export function scaleDraft(draft: RecipeDraft, servings: number): ScalingResult {
  const factor = servings / (parseServings(draft) ?? servings);
  // Two decimals keep small amounts, such as salt, in proportion.
  const scaleGrams = (grams: number) => roundTo(grams * factor, grams * factor < 10 ? 2 : 1);

  const rows: DraftRow[] = [];
  for (const row of draft.rows) {
    const grams = scaleGrams(parseRowGrams(row) ?? 0);
    if (!isInRange(grams, LIMITS.grams))
      return { draft: null, error: { row, grams, range: LIMITS.grams } };
    rows.push({ ...row, gramsText: String(grams) });
  }

  const cookedGrams = parseCookedWeight(draft).value;
  const grams = cookedGrams === null ? null : scaleGrams(cookedGrams);
  if (grams !== null && !isInRange(grams, LIMITS.cookedWeightGrams)) {
    return { draft: null, error: { row: null, grams, range: LIMITS.cookedWeightGrams } };
  }
  const scaledFields = {
    rows,
    servingsText: String(servings),
    cookedWeightText: String(grams ?? ''),
  };
  return { draft: { ...draft, ...scaledFields }, error: null };
}
