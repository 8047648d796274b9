import isEqual from 'fast-deep-equal';
import { useCallback, useMemo } from 'react';

import { getTimestamp } from '@/domain/dates';
import type { RecipeDraft } from '@/domain/recipe';
import { createDraft } from '@/domain/recipeDraft';
import { findRecord } from '@/store/storedData';
import { useAppStore } from '@/store/useAppStore';

/** Applies `edit` to the current draft and returns the draft as it was before. */
export type DraftUpdater = (edit: (draft: RecipeDraft) => RecipeDraft) => RecipeDraft;

/** The editor state of a recipe. It is stored only while it differs from the saved recipe. */
export function useRecipeDraft(id: string) {
  const recipe = useAppStore((state) => findRecord(state.recipes, id));
  const storedDraft = useAppStore((state) => findRecord(state.drafts, id));
  const uneditedDraft = useMemo(() => createDraft(id, recipe), [id, recipe]);

  // Reading the store at call time keeps the handlers that use it stable between keystrokes.
  const getDraft = useCallback(() => {
    const { drafts, recipes } = useAppStore.getState();
    return drafts[id] ?? createDraft(id, recipes[id]);
  }, [id]);

  const updateDraft = useCallback<DraftUpdater>(
    (edit) => {
      const { drafts, saveDraft, deleteDraft } = useAppStore.getState();
      // Not getDraft, whose new row objects would render every row again on the first edit.
      const previousDraft = drafts[id] ?? uneditedDraft;
      const nextDraft = edit(previousDraft);
      if (isEqual({ ...nextDraft, updatedAt: uneditedDraft.updatedAt }, uneditedDraft))
        void deleteDraft(id);
      else void saveDraft({ ...nextDraft, updatedAt: getTimestamp() });
      return previousDraft;
    },
    [id, uneditedDraft],
  );

  return {
    recipe,
    draft: storedDraft ?? uneditedDraft,
    hasChanges: storedDraft !== undefined,
    getDraft,
    updateDraft,
  };
}
