import type { JournalEntry } from '@/domain/journalEntry';

import type { SliceCreator } from '../appState';
import { omitRecord, upsertRecords } from '../storedData';

export type JournalSlice = {
  saveEntry: (entry: JournalEntry) => Promise<boolean>;
  /** Saves `mergedEntry` and then removes the entry whose values it absorbed. */
  saveMergedEntry: (mergedEntry: JournalEntry, sourceEntryId: string) => Promise<boolean>;
  deleteEntry: (id: string) => Promise<boolean>;
};

export const createJournalSlice: SliceCreator<JournalSlice> = (_set, get) => ({
  saveEntry: (entry) => get().commitPatch({ entries: upsertRecords(get().entries, [entry]) }),

  saveMergedEntry(mergedEntry, sourceEntryId) {
    const entries = upsertRecords(omitRecord(get().entries, sourceEntryId), [mergedEntry]);
    return get().commitPatch({ entries });
  },

  deleteEntry: (id) => get().commitPatch({ entries: omitRecord(get().entries, id) }),
});
