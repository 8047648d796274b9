import isEqual from 'fast-deep-equal';

import type { FoodSelection } from './food';
import { isInRange, LIMITS, MAX_INGREDIENT_COUNT } from './limits';
import type { DraftRow, RecipeDraft } from './recipe';
import { parseRowGrams } from './recipeDraft';
import { roundTo } from './rounding';

export type SwapError = 'replacementOutOfRange' | 'remainderTooSmall' | 'tooManyRows';

export type RowSwap = {
  row: DraftRow;
  swappedGrams: number;
  replacement: FoodSelection;
  replacementGrams: number;
  replacementRowId: string;
};

/** Any change of ingredients invalidates an entered cooked weight. */
function setRows(draft: RecipeDraft, rows: DraftRow[]): RecipeDraft {
  return { ...draft, rows, isCookedWeightConfirmed: draft.cookedWeightText.trim() === '' };
}

function replaceRow(draft: RecipeDraft, rowId: string, newRows: DraftRow[]): RecipeDraft {
  return setRows(
    draft,
    draft.rows.flatMap((row) => (row.rowId === rowId ? newRows : row)),
  );
}

export function addRow(draft: RecipeDraft, selection: FoodSelection, rowId: string): RecipeDraft {
  return setRows(draft, [...draft.rows, { ...selection, rowId, gramsText: '' }]);
}

export function removeRow(draft: RecipeDraft, rowId: string): RecipeDraft {
  return replaceRow(draft, rowId, []);
}

export function setRowGrams(draft: RecipeDraft, row: DraftRow, gramsText: string): RecipeDraft {
  return replaceRow(draft, row.rowId, [{ ...row, gramsText }]);
}

function getRemainingGrams({ row, swappedGrams }: RowSwap): number {
  return roundTo((parseRowGrams(row) ?? swappedGrams) - swappedGrams, 2);
}

/** Replaces the row in place. A partial swap keeps the remainder above the replacement. */
export function applySwap(draft: RecipeDraft, swap: RowSwap): RecipeDraft {
  const { row, replacement, replacementGrams, replacementRowId } = swap;
  const remainingGrams = getRemainingGrams(swap);
  const remainderRows = remainingGrams > 0 ? [{ ...row, gramsText: String(remainingGrams) }] : [];
  const replacementRow = {
    ...replacement,
    rowId: replacementRowId,
    gramsText: String(replacementGrams),
  };
  return replaceRow(draft, row.rowId, [...remainderRows, replacementRow]);
}

export function findSwapError(draft: RecipeDraft, swap: RowSwap): SwapError | null {
  if (!isInRange(swap.replacementGrams, LIMITS.grams)) return 'replacementOutOfRange';
  const remainingGrams = getRemainingGrams(swap);
  if (remainingGrams === 0) return null;
  if (remainingGrams < LIMITS.grams.min) return 'remainderTooSmall';
  return draft.rows.length >= MAX_INGREDIENT_COUNT ? 'tooManyRows' : null;
}

/** Reverts the rows in `rowIds` to their state in `previousDraft`, and keeps every other edit. */
export function revertRows(
  draft: RecipeDraft,
  previousDraft: RecipeDraft,
  rowIds: string[],
): RecipeDraft {
  const rows = draft.rows.filter(({ rowId }) => !rowIds.includes(rowId));
  previousDraft.rows.forEach((row, index) => {
    if (rowIds.includes(row.rowId)) rows.splice(index, 0, row);
  });

  const isSameDish =
    isEqual(rows, previousDraft.rows) && draft.cookedWeightText === previousDraft.cookedWeightText;
  if (!isSameDish) return setRows(draft, rows);
  return { ...draft, rows, isCookedWeightConfirmed: previousDraft.isCookedWeightConfirmed };
}
