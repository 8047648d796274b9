import memoizeOne from 'memoize-one';

import type { Product } from '@/domain/food';
import { sortEntriesNewestFirst } from '@/domain/journalEntry';
import type { UnitSystem } from '@/domain/units';

import type { StoredData, Usage } from './storedData';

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

export function selectEntriesNewestFirst(data: StoredData) {
  return listEntries(data.entries);
}

/** Ordered by the last time a product was picked or saved. */
export function selectProductsRecentFirst(data: StoredData) {
  return listRecentProducts(data.products, data.usage.productPickedAt);
}

export function selectUnitSystem(data: StoredData): UnitSystem {
  return data.profile?.unitSystem ?? 'metric';
}
