import type { FoodSelection, FoodSnapshot } from './food';

export type RecipeIngredient = { productId: string; grams: number; snapshot: FoodSnapshot };

export type Recipe = {
  id: string;
  name: string;
  servings: number;
  steps: string;
  ingredients: RecipeIngredient[];
  cookedWeightGrams: number | null;
  /** False when the ingredients changed after the cooked weight was entered. */
  isCookedWeightConfirmed: boolean;
  createdAt: string;
  updatedAt: string;
};

export type DraftRow = FoodSelection & { rowId: string; gramsText: string };

/** Unsaved editor state, with numbers kept as typed. Its id is the id of the recipe it becomes. */
export type RecipeDraft = {
  id: string;
  name: string;
  servingsText: string;
  steps: string;
  rows: DraftRow[];
  cookedWeightText: string;
  isCookedWeightConfirmed: boolean;
  updatedAt: string;
};
