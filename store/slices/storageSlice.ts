import isEqual from 'fast-deep-equal';

import type { SliceCreator } from '../appState';
import { createChangeSet, type ChangeSet } from '../persistence/changeSet';
import type { UnreadableRecord } from '../persistence/parseRecords';
import { requestPersistentStorage } from '../persistence/platformStorage';
import {
  flushStorage,
  quarantineRecords,
  removeAllUnusedKeys,
  writeChangeSet,
  type ProgressListener,
} from '../persistence/writeRecords';
import { createEmptyData, type StoredData } from '../storedData';

type WriteTask = () => Promise<void>;

/** Every action that writes resolves to false when the write failed and awaits a retry. */
export type StorageSlice = {
  failedWrites: WriteTask[];
  commitPatch: (patch: Partial<StoredData>, onProgress?: ProgressListener) => Promise<boolean>;
  retryFailedWrites: () => Promise<boolean>;
  eraseAllData: () => Promise<boolean>;
};

export const createStorageSlice: SliceCreator<StorageSlice> = (set, get) => {
  let lastWrite = Promise.resolve(true);
  // The change set of `lastWrite`, until that write starts.
  let waitingChangeSet: ChangeSet | null = null;

  async function runWrite(task: WriteTask): Promise<boolean> {
    // Another tab may have stored a newer format since `task` was queued.
    if (get().loadStatus !== 'ready') {
      waitingChangeSet = null;
      return false;
    }
    try {
      await task();
      if (get().failedWrites.includes(task)) {
        await flushStorage();
        set({ failedWrites: get().failedWrites.filter((failedTask) => failedTask !== task) });
      }
      return true;
    } catch {
      if (!get().failedWrites.includes(task)) set({ failedWrites: [...get().failedWrites, task] });
      return false;
    }
  }

  function enqueueWrite(task: WriteTask, changeSet: ChangeSet | null = null): Promise<boolean> {
    waitingChangeSet = changeSet;
    lastWrite = lastWrite.then(() => runWrite(task));
    return lastWrite;
  }

  async function quarantineReplacedRecords(changedKeys: string[]) {
    const isReplaced = ({ key }: UnreadableRecord) => changedKeys.includes(key);
    const replacedRecords = get().unreadableRecords.filter(isReplaced);
    if (replacedRecords.length === 0) return;

    await quarantineRecords(replacedRecords);
    set({ unreadableRecords: get().unreadableRecords.filter((record) => !isReplaced(record)) });
  }

  return {
    failedWrites: [],

    async commitPatch(patch, onProgress) {
      if (get().loadStatus !== 'ready') return false;

      const changeSet = createChangeSet(get(), patch);
      set(patch);
      requestPersistentStorage();
      // A waiting write reads the current values, so it also covers fast edits of the same record.
      if (isEqual(changeSet, waitingChangeSet)) return lastWrite;

      return enqueueWrite(async () => {
        if (waitingChangeSet === changeSet) waitingChangeSet = null;
        await quarantineReplacedRecords(changeSet.changedKeys);
        await writeChangeSet(changeSet, get, onProgress);
      }, changeSet);
    },

    async retryFailedWrites() {
      const results = await Promise.all(get().failedWrites.map((task) => enqueueWrite(task)));
      return results.every(Boolean);
    },

    async eraseAllData() {
      if (get().loadStatus !== 'ready') return false;

      set({ ...createEmptyData(), unreadableRecords: [], failedWrites: [] });
      return enqueueWrite(() => removeAllUnusedKeys(get));
    },
  };
};
