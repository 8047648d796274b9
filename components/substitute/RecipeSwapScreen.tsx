import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { BottomBar } from '@/components/layout/BottomBar';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { strings } from '@/constants/i18n';
import { applySwap, findSwapError, revertRows, type RowSwap } from '@/domain/draftEdits';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsViewportShort } from '@/hooks/useIsViewportShort';
import { useRecipeDraft } from '@/hooks/useRecipeDraft';
import { useSwapForm } from '@/hooks/useSwapForm';
import { useToast } from '@/hooks/useToast';
import { createId } from '@/services/ids';

import { RecipeImpactCard } from './RecipeImpactCard';
import { SubstituteScreen } from './SubstituteScreen';

type RecipeSwapScreenProps = { recipeId: string; rowId: string | undefined };

export function RecipeSwapScreen({ recipeId, rowId }: RecipeSwapScreenProps) {
  const { draft: currentDraft, updateDraft } = useRecipeDraft(recipeId);
  // Applying replaces the row, and this screen must not change while it animates out.
  const [draft] = useState(currentDraft);
  const [replacementRowId] = useState(createId);
  const [isApplied, setIsApplied] = useState(false);
  const row = draft.rows.find((draftRow) => draftRow.rowId === rowId);
  const form = useSwapForm(null, row);
  const parentHref = `/recipes/${recipeId}`;
  const goBack = useGoBack(parentHref);
  const { showToast } = useToast();
  const isViewportShort = useIsViewportShort();
  if (!row) return <NotFoundScreen tab="recipes" />;

  const text = strings.substitute;
  const { grams, replacement, substitution } = form;
  const swap: RowSwap | null =
    grams !== null && replacement && substitution
      ? {
          row,
          swappedGrams: grams,
          replacement,
          replacementGrams: substitution.replacementGrams,
          replacementRowId,
        }
      : null;
  const swapError = swap && findSwapError(draft, swap);

  function applyToRecipe() {
    if (swap === null) return;
    const previousDraft = updateDraft((current) => applySwap(current, swap));
    const changedRowIds = [swap.row.rowId, replacementRowId];
    showToast({
      message: text.applied,
      onUndo: () => updateDraft((current) => revertRows(current, previousDraft, changedRowIds)),
    });
    setIsApplied(true);
    goBack();
  }

  const footer = !isViewportShort && (
    <BottomBar>
      {swapError && <FieldError message={text.swapErrors[swapError]()} />}
      <Button
        label={text.apply}
        disabled={swap === null || swapError !== null || isApplied}
        onPress={applyToRecipe}
      />
    </BottomBar>
  );
  return (
    <SubstituteScreen form={form} parentHref={parentHref} footer={footer}>
      {swap && !swapError && <RecipeImpactCard before={draft} after={applySwap(draft, swap)} />}
    </SubstituteScreen>
  );
}
