import type { SliceCreator } from '../appState';
import {
  createReadResult,
  parseStoredPair,
  type StoredPair,
  type UnreadableRecord,
} from '../persistence/parseRecords';
import { readRecords, type RecordGroup } from '../persistence/readRecords';
import { createEmptyData } from '../storedData';

export type LoadSlice = {
  /** "partial": only the profile and the journal are loaded. Nothing is written unless "ready". */
  loadStatus: 'loading' | 'partial' | 'ready' | 'failed' | 'newerVersion';
  unreadableRecords: UnreadableRecord[];
  /** Call it with "body" and then "remaining", which each load once. "all" always reloads. */
  loadRecords: (group: RecordGroup) => Promise<void>;
  /** Receives null when the whole storage was cleared. */
  applyExternalWrites: (pairs: StoredPair[] | null) => Promise<void>;
};

const LOAD_STAGES = {
  body: { statusBefore: 'loading', statusAfter: 'partial' },
  remaining: { statusBefore: 'partial', statusAfter: 'ready' },
} as const;

export const createLoadSlice: SliceCreator<LoadSlice> = (set, get) => {
  let lastRead = Promise.resolve();

  /** Keeps the call order, so that a slow load cannot overwrite a later external write. */
  function enqueueRead(task: () => Promise<void> | void): Promise<void> {
    lastRead = lastRead.then(task).catch(() => set({ loadStatus: 'failed' }));
    return lastRead;
  }

  async function loadAllRecords(): Promise<void> {
    const { patch, unreadableRecords, hasNewerVersion } = await readRecords('all');
    set({
      ...createEmptyData(),
      ...patch,
      unreadableRecords,
      loadStatus: hasNewerVersion ? 'newerVersion' : 'ready',
    });
  }

  async function loadStage(group: keyof typeof LOAD_STAGES): Promise<void> {
    const { statusBefore, statusAfter } = LOAD_STAGES[group];
    if (get().loadStatus !== statusBefore) return;

    const { patch, unreadableRecords, hasNewerVersion } = await readRecords(group);
    // Only a read of every record can tell damaged records from a failing storage.
    if (hasNewerVersion || unreadableRecords.length > 0) await loadAllRecords();
    else set({ ...patch, loadStatus: statusAfter });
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
      enqueueRead(() => (group === 'all' ? loadAllRecords() : loadStage(group))),

    applyExternalWrites: (pairs) =>
      enqueueRead(() => (pairs === null ? loadAllRecords() : applyPairs(pairs))),
  };
};
