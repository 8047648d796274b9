import isEqual from 'fast-deep-equal';

import { createSnapshot, type FoodSelection, type FoodSnapshot, type Product } from './food';
import type { RecipeDraft } from './recipe';

export type SnapshotStatus = 'current' | 'outdated' | 'removed';

type ProductsById = Readonly<Record<string, Product>>;

/** The present values of the selected food. Null when its product has been deleted. */
export function findCurrentSnapshot(
  { productId, snapshot }: FoodSelection,
  products: ProductsById,
): FoodSnapshot | null {
  if (productId === null) return snapshot;
  const product = products[productId];
  return product ? createSnapshot(product) : null;
}

export function getSnapshotStatus(
  selection: FoodSelection,
  products: ProductsById,
): SnapshotStatus {
  const currentSnapshot = findCurrentSnapshot(selection, products);
  if (currentSnapshot === null) return 'removed';
  return isEqual(currentSnapshot, selection.snapshot) ? 'current' : 'outdated';
}

/** Leaves the row of a deleted product alone. No amount changes, so the cooked weight holds. */
export function refreshSnapshots(draft: RecipeDraft, products: ProductsById): RecipeDraft {
  const rows = draft.rows.map((row) => ({
    ...row,
    snapshot: findCurrentSnapshot(row, products) ?? row.snapshot,
  }));
  return { ...draft, rows };
}
