import { useMemo } from 'react';

import type { Product } from '@/domain/food';
import { selectProductsRecentFirst } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { createRecordSearchHook } from './createRecordSearchHook';
import { useBasicFoods } from './useBasicFoods';

const useProductSearch = createRecordSearchHook<Product>();

/** Searches the foods on the device. A blank query lists recent products and everyday foods. */
export function useFoodSearch(query: string) {
  const products = useAppStore((state) => state.products);
  const recentProducts = useAppStore(selectProductsRecentFirst);
  const { value: catalog, hasFailed } = useBasicFoods();
  const { matches, isIndexed } = useProductSearch(products, query);
  const hasQuery = query.trim() !== '';
  const basicFoods = useMemo(
    () => (hasQuery ? catalog?.searchFoods(query) : catalog?.everydayFoods) ?? [],
    [catalog, hasQuery, query],
  );

  return {
    hasQuery,
    savedProducts: hasQuery ? matches : recentProducts,
    basicFoods,
    /** False while an empty list may only mean that indexing has not finished. */
    isComplete: isIndexed && (catalog !== null || hasFailed),
  };
}
