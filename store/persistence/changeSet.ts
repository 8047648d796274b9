import type { RecordsById, StoredData } from '../storedData';
import { COLLECTION_NAMES, formatRecordKey, SINGLETON_NAMES } from './recordKeys';

export type ChangeSet = { changedKeys: string[]; removedKeys: string[] };

/** Lists the storage keys that `patch` affects. Records are immutable and compared by reference. */
export function createChangeSet(data: StoredData, patch: Partial<StoredData>): ChangeSet {
  const changedKeys = SINGLETON_NAMES.filter((name) => patch[name] !== undefined).map((name) =>
    formatRecordKey({ name, id: null }),
  );
  const removedKeys: string[] = [];

  for (const name of COLLECTION_NAMES) {
    const previousRecords: RecordsById<object> = data[name];
    const nextRecords: RecordsById<object> = patch[name] ?? previousRecords;
    if (nextRecords === previousRecords) continue;

    for (const id of Object.keys(nextRecords)) {
      if (nextRecords[id] !== previousRecords[id]) changedKeys.push(formatRecordKey({ name, id }));
    }
    for (const id of Object.keys(previousRecords)) {
      if (nextRecords[id] === undefined) removedKeys.push(formatRecordKey({ name, id }));
    }
  }
  return { changedKeys, removedKeys };
}
