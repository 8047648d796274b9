import { useState } from 'react';

import { strings } from '@/constants/i18n';
import type { Product } from '@/domain/food';
import type { Recipe, RecipeDraft } from '@/domain/recipe';
import { createRecipe, duplicateRecipe, findInvalidField } from '@/domain/recipeDraft';
import { createId } from '@/services/ids';
import { useAppStore } from '@/store/useAppStore';

import { useExitGuard } from './useExitGuard';
import { useRecipeDraft } from './useRecipeDraft';
import { useToast, useWriteFeedback } from './useToast';

export type RecipeEditor = ReturnType<typeof useRecipeEditor>;

/** A field id is a draft key, such as "name", or a row id. */
export function useRecipeEditor(id: string) {
  const { recipe, draft, hasChanges, getDraft, updateDraft } = useRecipeDraft(id);
  const exitGuard = useExitGuard(hasChanges, '/recipes');
  const acknowledgeWrite = useWriteFeedback();
  const { hideToast } = useToast();
  const [submitCount, setSubmitCount] = useState(0);
  const [focusRequest, setFocusRequest] = useState({ fieldId: '', requestId: 0 });

  function focusField(fieldId: string) {
    setFocusRequest(({ requestId }) => ({ fieldId, requestId: requestId + 1 }));
  }

  /** Shows the errors and focuses the field that `findInvalid` reports. True when there is none. */
  function validateDraft(findInvalid: (draft: RecipeDraft) => string | null): boolean {
    const invalidFieldId = findInvalid(getDraft());
    if (invalidFieldId === null) return true;
    setSubmitCount(submitCount + 1);
    focusField(invalidFieldId);
    return false;
  }

  function storeRecipe(nextRecipe: Recipe, basicProducts: Product[], message: string) {
    // A pending Undo would recreate the draft.
    hideToast();
    void acknowledgeWrite(useAppStore.getState().saveRecipe(nextRecipe, basicProducts, id), {
      message,
    });
  }

  function submitRecipe() {
    if (!validateDraft(findInvalidField)) return;
    const { recipe: nextRecipe, basicProducts } = createRecipe(getDraft(), recipe?.createdAt);
    storeRecipe(nextRecipe, basicProducts, strings.recipes.saved);
    exitGuard.exitWithoutAsking();
  }

  /** The copy takes the unsaved edits, and the original stays as it was saved. */
  function submitCopy() {
    if (!validateDraft(findInvalidField) || exitGuard.hasExited) return;
    const { recipe: editedRecipe, basicProducts } = createRecipe(getDraft());
    const copy = duplicateRecipe(editedRecipe, createId(), strings.recipes.copySuffix);
    storeRecipe(copy, basicProducts, strings.recipes.duplicated);
    exitGuard.replaceWithoutAsking(`/recipes/${copy.id}`);
  }

  function discardDraft() {
    hideToast();
    void useAppStore.getState().deleteDraft(id);
  }

  return {
    recipe,
    draft,
    exitGuard,
    submitCount,
    updateDraft,
    setFields: (fields: Partial<RecipeDraft>) =>
      updateDraft((current) => ({ ...current, ...fields })),
    getFocusRequestId: (fieldId: string) =>
      focusRequest.fieldId === fieldId ? focusRequest.requestId : null,
    focusField,
    validateDraft,
    submitRecipe,
    submitCopy,
    discardDraft,
  };
}
