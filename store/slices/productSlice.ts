import { getTimestamp } from '@/domain/dates';
import type { Product } from '@/domain/food';

import type { SliceCreator } from '../appState';
import { omitRecord, upsertRecords } from '../storedData';

export type ProductSlice = {
  saveProduct: (product: Product) => Promise<boolean>;
  deleteProduct: (id: string) => Promise<boolean>;
  recordProductPick: (id: string) => Promise<boolean>;
};

// Bounds the size of the usage record.
const MAX_PICKED_PRODUCT_COUNT = 20;

export const createProductSlice: SliceCreator<ProductSlice> = (_set, get) => ({
  saveProduct: (product) =>
    get().commitPatch({ products: upsertRecords(get().products, [product]) }),

  deleteProduct: (id) => get().commitPatch({ products: omitRecord(get().products, id) }),

  recordProductPick(id) {
    const { usage, commitPatch } = get();
    const earlierPicks = Object.entries(omitRecord(usage.productPickedAt, id));
    const picks = [[id, getTimestamp()] as const, ...earlierPicks];
    const productPickedAt = Object.fromEntries(picks.slice(0, MAX_PICKED_PRODUCT_COUNT));
    return commitPatch({ usage: { ...usage, productPickedAt } });
  },
});
