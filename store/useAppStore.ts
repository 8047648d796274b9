import { create } from 'zustand';

import type { AppState } from './appState';
import { createJournalSlice } from './slices/journalSlice';
import { createLoadSlice } from './slices/loadSlice';
import { createProductSlice } from './slices/productSlice';
import { createProfileSlice } from './slices/profileSlice';
import { createRecipeSlice } from './slices/recipeSlice';
import { createStorageSlice } from './slices/storageSlice';
import { createTransferSlice } from './slices/transferSlice';
import { createEmptyData } from './storedData';

export const useAppStore = create<AppState>()((...storeArguments) => ({
  ...createEmptyData(),
  ...createLoadSlice(...storeArguments),
  ...createStorageSlice(...storeArguments),
  ...createProfileSlice(...storeArguments),
  ...createJournalSlice(...storeArguments),
  ...createProductSlice(...storeArguments),
  ...createRecipeSlice(...storeArguments),
  ...createTransferSlice(...storeArguments),
}));
