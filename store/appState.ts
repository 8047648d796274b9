import type { StateCreator } from 'zustand';

import type { JournalSlice } from './slices/journalSlice';
import type { LoadSlice } from './slices/loadSlice';
import type { ProductSlice } from './slices/productSlice';
import type { ProfileSlice } from './slices/profileSlice';
import type { RecipeSlice } from './slices/recipeSlice';
import type { StorageSlice } from './slices/storageSlice';
import type { TransferSlice } from './slices/transferSlice';
import type { StoredData } from './storedData';

export type AppState = StoredData &
  LoadSlice &
  StorageSlice &
  ProfileSlice &
  JournalSlice &
  ProductSlice &
  RecipeSlice &
  TransferSlice;

export type SliceCreator<Slice> = StateCreator<AppState, [], [], Slice>;
