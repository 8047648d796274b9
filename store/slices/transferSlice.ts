import { getTimestamp } from '@/domain/dates';
import type { Product } from '@/domain/food';
import type { JournalEntry } from '@/domain/journalEntry';
import type { Profile } from '@/domain/profile';
import type { Recipe, RecipeDraft } from '@/domain/recipe';

import type { SliceCreator } from '../appState';
import type { ProgressListener } from '../persistence/writeRecords';
import { upsertRecords } from '../storedData';

export type ImportedRecords = {
  profile?: Profile | null;
  entries?: readonly JournalEntry[];
  products?: readonly Product[];
  recipes?: readonly Recipe[];
  drafts?: readonly RecipeDraft[];
};

export type TransferSlice = {
  /** Upserts by id. Removes nothing. */
  importRecords: (records: ImportedRecords, onProgress?: ProgressListener) => Promise<boolean>;
  recordBackup: () => Promise<boolean>;
};

export const createTransferSlice: SliceCreator<TransferSlice> = (_set, get) => ({
  importRecords({ profile, entries = [], products = [], recipes = [], drafts = [] }, onProgress) {
    const state = get();
    const collections = {
      entries: upsertRecords(state.entries, entries),
      products: upsertRecords(state.products, products),
      recipes: upsertRecords(state.recipes, recipes),
      drafts: upsertRecords(state.drafts, drafts),
    };
    return state.commitPatch(profile ? { profile, ...collections } : collections, onProgress);
  },

  recordBackup: () =>
    get().commitPatch({ usage: { ...get().usage, lastBackupAt: getTimestamp() } }),
});
