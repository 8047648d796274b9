import memoizeOne from 'memoize-one';

import { getBarcodeKey } from '@/domain/barcode';
import type { Product } from '@/domain/food';
import { sortEntriesNewestFirst, type JournalEntry } from '@/domain/journalEntry';
import type { MetricContext } from '@/domain/journalMetrics';
import type { UnitSystem } from '@/domain/units';

import type { StoredData, Usage } from './storedData';

const DEFAULT_METRIC_CONTEXT: MetricContext = { sex: null, heightCm: null, unitSystem: 'metric' };

const listEntries = memoizeOne((entries: StoredData['entries']) =>
  sortEntriesNewestFirst(Object.values(entries)),
);

const listRecentProducts = memoizeOne(
  (products: StoredData['products'], productPickedAt: Usage['productPickedAt']) => {
    function getLastUsedAt({ id, updatedAt }: Product): string {
      const pickedAt = productPickedAt[id] ?? updatedAt;
      return pickedAt > updatedAt ? pickedAt : updatedAt;
    }
    return Object.values(products)
      .map((product) => ({ product, lastUsedAt: getLastUsedAt(product) }))
      .sort((first, second) => (first.lastUsedAt < second.lastUsedAt ? 1 : -1))
      .map(({ product }) => product);
  },
);

const indexProductsByBarcode = memoizeOne((products: StoredData['products']) => {
  const productsByKey = new Map<string, Product>();
  for (const product of Object.values(products)) {
    if (product.barcode !== null) productsByKey.set(getBarcodeKey(product.barcode), product);
  }
  return productsByKey;
});

const listRecipes = memoizeOne((recipes: StoredData['recipes']) =>
  Object.values(recipes).sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1)),
);

export function selectEntriesNewestFirst(data: StoredData) {
  return listEntries(data.entries);
}

/** Ordered by the last time a product was picked or saved. */
export function selectProductsRecentFirst(data: StoredData) {
  return listRecentProducts(data.products, data.usage.productPickedAt);
}

export function selectUnitSystem(data: StoredData): UnitSystem {
  return selectMetricContext(data).unitSystem;
}

export function selectMetricContext(data: StoredData): MetricContext {
  return data.profile ?? DEFAULT_METRIC_CONTEXT;
}

/** Another entry on the date of `entry`. */
export function selectConflictingEntry(data: StoredData, entry: JournalEntry) {
  return selectEntriesNewestFirst(data).find(
    ({ id, date }) => date === entry.date && id !== entry.id,
  );
}

export function selectProductByBarcode(data: Pick<StoredData, 'products'>, code: string) {
  return indexProductsByBarcode(data.products).get(getBarcodeKey(code));
}

export function selectRecipesRecentFirst(data: StoredData) {
  return listRecipes(data.recipes);
}

export function selectRecipeCountUsing(data: StoredData, productId: string): number {
  return selectRecipesRecentFirst(data).filter(({ ingredients }) =>
    ingredients.some((ingredient) => ingredient.productId === productId),
  ).length;
}
