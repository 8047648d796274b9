import type { Product } from '@/domain/food';
import type { Recipe, RecipeDraft } from '@/domain/recipe';

import type { SliceCreator } from '../appState';
import { omitRecord, upsertRecords } from '../storedData';

export type RecipeSlice = {
  /** Also stores those of `basicProducts` that are not stored yet, and removes the draft. */
  saveRecipe: (recipe: Recipe, basicProducts: Product[], draftId: string) => Promise<boolean>;
  deleteRecipe: (id: string) => Promise<boolean>;
  saveDraft: (draft: RecipeDraft) => Promise<boolean>;
  deleteDraft: (id: string) => Promise<boolean>;
};

export const createRecipeSlice: SliceCreator<RecipeSlice> = (_set, get) => ({
  saveRecipe(recipe, basicProducts, draftId) {
    const { products, recipes, drafts, commitPatch } = get();
    const newProducts = basicProducts.filter(({ id }) => products[id] === undefined);
    return commitPatch({
      products: upsertRecords(products, newProducts),
      recipes: upsertRecords(recipes, [recipe]),
      drafts: omitRecord(drafts, draftId),
    });
  },

  deleteRecipe(id) {
    const { recipes, drafts, commitPatch } = get();
    return commitPatch({ recipes: omitRecord(recipes, id), drafts: omitRecord(drafts, id) });
  },

  saveDraft: (draft) => get().commitPatch({ drafts: upsertRecords(get().drafts, [draft]) }),

  deleteDraft: (id) => get().commitPatch({ drafts: omitRecord(get().drafts, id) }),
});
