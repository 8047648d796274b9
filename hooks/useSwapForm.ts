import { useMemo, useState } from 'react';

import { strings } from '@/constants/i18n';
import { getNumberError } from '@/constants/i18n/fieldMessages';
import type { FoodSelection } from '@/domain/food';
import { parseNumber } from '@/domain/numberParsing';
import { NUMBER_RULES } from '@/domain/numberRules';
import type { Basis } from '@/domain/nutrients';
import type { DraftRow } from '@/domain/recipe';
import { parseRowGrams } from '@/domain/recipeDraft';
import { findCurrentSnapshot } from '@/domain/snapshotStatus';
import { calculateSubstitution } from '@/domain/substitution';
import { useAppStore } from '@/store/useAppStore';

export type SwapForm = ReturnType<typeof useSwapForm>;

const DEFAULT_AMOUNT_TEXT = '100';

/** A selection that follows edits of its product, and becomes null when that is deleted. */
function useLiveSelection(initialSelection: FoodSelection | null) {
  const products = useAppStore((state) => state.products);
  const [chosenSelection, setSelection] = useState(initialSelection);
  const selection = useMemo(() => {
    const snapshot = chosenSelection && findCurrentSnapshot(chosenSelection, products);
    return chosenSelection && snapshot && { productId: chosenSelection.productId, snapshot };
  }, [chosenSelection, products]);
  return { selection, isDeleted: chosenSelection !== null && selection === null, setSelection };
}

/** With `recipeRow`, the original is that row's snapshot and cannot be changed. */
export function useSwapForm(initialOriginal: FoodSelection | null, recipeRow?: DraftRow) {
  const originalSide = useLiveSelection(initialOriginal);
  const replacementSide = useLiveSelection(null);
  const [amountText, setAmountText] = useState(recipeRow?.gramsText ?? DEFAULT_AMOUNT_TEXT);
  const [basis, setBasis] = useState<Basis>('kcal');

  const original: FoodSelection | null = recipeRow ?? originalSide.selection;
  const replacement = replacementSide.selection;
  const pair = original &&
    replacement && { original: original.snapshot, replacement: replacement.snapshot };

  const rowGrams = recipeRow ? parseRowGrams(recipeRow) : null;
  const typedGrams = parseNumber(amountText, NUMBER_RULES.grams).value;
  const exceedsRow = rowGrams !== null && typedGrams !== null && typedGrams > rowGrams;
  const grams = exceedsRow ? null : typedGrams;

  return {
    original,
    replacement,
    pair,
    isOriginalFixed: recipeRow !== undefined,
    hasDeletedProduct: originalSide.isDeleted || replacementSide.isDeleted,
    rowGrams,
    amountText,
    amountError: exceedsRow
      ? strings.substitute.aboveRowAmount(rowGrams)
      : getNumberError(amountText, NUMBER_RULES.grams, strings.nutrients.gramUnit),
    grams,
    basis,
    substitution: pair && grams !== null ? calculateSubstitution(pair, grams, basis) : null,
    setOriginal: originalSide.setSelection,
    setReplacement: replacementSide.setSelection,
    setAmountText,
    setBasis,
    reverseFoods() {
      originalSide.setSelection(replacement);
      replacementSide.setSelection(original);
    },
  };
}
