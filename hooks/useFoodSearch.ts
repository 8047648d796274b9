import type { BasicFood, Product } from '@/domain/food';
import { selectProductsRecentFirst } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { createRecordSearchHook } from './createRecordSearchHook';
import { useBasicFoods } from './useBasicFoods';

const useIndexedProducts = createRecordSearchHook<Product>();

/** `isEmpty` stays false until indexing has finished. */
type FoodSearch<Food> = { foods: readonly Food[]; isEmpty: boolean };

/** A blank query lists the recent products. */
export function useSavedProductSearch(query: string): FoodSearch<Product> {
  const products = useAppStore((state) => state.products);
  const recentProducts = useAppStore(selectProductsRecentFirst);
  const { matches, isIndexed } = useIndexedProducts(products, query);
  const foods = query.trim() === '' ? recentProducts : matches;
  return { foods, isEmpty: isIndexed && foods.length === 0 };
}

/** A blank query lists the everyday foods. */
export function useBasicFoodSearch(query: string): FoodSearch<BasicFood> {
  const { value: catalog, hasFailed } = useBasicFoods();
  if (catalog === null) return { foods: [], isEmpty: hasFailed };

  const foods = query.trim() === '' ? catalog.everydayFoods : catalog.searchFoods(query);
  return { foods, isEmpty: foods.length === 0 };
}
