import type { SliceCreator } from '../appState';
import {
  createReadResult,
  parseStoredPair,
  type StoredPair,
  type UnreadableRecord,
} from '../persistence/parseRecords';
import { readRecords, type RecordGroup } from '../persistence/readRecords';

export type LoadSlice = {
  /** "partial": only the profile and the journal are loaded. Nothing is written unless "ready". */
  loadStatus: 'loading' | 'partial' | 'ready' | 'failed' | 'newerVersion';
  unreadableRecords: UnreadableRecord[];
  /** Call it with "all", or with "body" and then, if the status is "partial", with "remaining". */
  loadRecords: (group: RecordGroup) => Promise<void>;
  /** Receives null when the whole storage was cleared. */
  applyExternalWrites: (pairs: StoredPair[] | null) => Promise<void>;
};

export const createLoadSlice: SliceCreator<LoadSlice> = (set, get) => {
  let lastRead = Promise.resolve();

  /** Keeps the call order, so that a slow load cannot overwrite a later external write. */
  function enqueueRead(task: () => Promise<void> | void): Promise<void> {
    lastRead = lastRead.then(task).catch(() => set({ loadStatus: 'failed' }));
    return lastRead;
  }

  async function loadGroup(group: RecordGroup): Promise<void> {
    const { patch, unreadableRecords, hasNewerVersion } = await readRecords(group);
    const hasFault = hasNewerVersion || unreadableRecords.length > 0;
    // Only a read of every record can tell damaged records from a failing storage.
    if (hasFault && group !== 'all') return loadGroup('all');

    const loadedStatus = group === 'body' ? 'partial' : 'ready';
    set({
      ...patch,
      unreadableRecords,
      loadStatus: hasNewerVersion ? 'newerVersion' : loadedStatus,
    });
  }

  function applyPairs(pairs: StoredPair[]): void {
    const { patch, unreadableRecords, hasNewerVersion } = createReadResult(
      get(),
      pairs.map(parseStoredPair),
    );
    set({ ...patch, unreadableRecords: [...get().unreadableRecords, ...unreadableRecords] });
    if (hasNewerVersion) set({ loadStatus: 'newerVersion' });
  }

  return {
    loadStatus: 'loading',
    unreadableRecords: [],

    loadRecords: (group) =>
      enqueueRead(async () => {
        if (group !== 'remaining' || get().loadStatus === 'partial') await loadGroup(group);
      }),

    applyExternalWrites: (pairs) =>
      enqueueRead(() =>
        pairs === null || get().loadStatus === 'partial' ? loadGroup('all') : applyPairs(pairs),
      ),
  };
};
