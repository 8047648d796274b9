import type { Recipe } from '@/domain/recipe';
import { selectRecipesRecentFirst } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { createRecordSearchHook } from './createRecordSearchHook';

const useIndexedRecipes = createRecordSearchHook<Recipe>();

/** A blank query lists every recipe, the most recently saved first. */
export function useRecipeSearch(query: string): Recipe[] {
  const recipes = useAppStore((state) => state.recipes);
  const recentRecipes = useAppStore(selectRecipesRecentFirst);
  const { matches } = useIndexedRecipes(recipes, query);
  return query.trim() === '' ? recentRecipes : matches;
}
