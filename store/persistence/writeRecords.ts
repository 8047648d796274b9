import AsyncStorage from '@react-native-async-storage/async-storage';

import { yieldToEventLoop } from '@/domain/timeSlices';

import type { StoredData } from '../storedData';
import type { ChangeSet } from './changeSet';
import type { UnreadableRecord } from './parseRecords';
import { serializeRecord } from './recordFormat';
import { getRecordByKey, KEY_PREFIX, QUARANTINE_PREFIX } from './recordKeys';

export type ProgressListener = (writtenCount: number, totalCount: number) => void;

const BATCH_SIZE = 250;

/**
 * Writes the current value of each key, so that a late retry cannot store a stale record.
 * Removals run last: an interruption leaves a record twice rather than not at all.
 */
export async function writeChangeSet(
  { changedKeys, removedKeys }: ChangeSet,
  getData: () => StoredData,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < changedKeys.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await yieldToEventLoop();

    const batchKeys = changedKeys.slice(startIndex, startIndex + BATCH_SIZE);
    const pairs = batchKeys.flatMap((key): [string, string][] => {
      const record = getRecordByKey(getData(), key);
      return record === null ? [] : [[key, serializeRecord(record)]];
    });
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
    onProgress?.(startIndex + batchKeys.length, changedKeys.length);
  }
  await removeUnusedKeys(removedKeys, getData());
}

async function removeUnusedKeys(keys: readonly string[], data: StoredData): Promise<void> {
  const unusedKeys = keys.filter((key) => getRecordByKey(data, key) === null);
  if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
}

/** Removes every key of this app that has no record, including unreadable and quarantined ones. */
export async function removeAllUnusedKeys(getData: () => StoredData): Promise<void> {
  const appKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await removeUnusedKeys(appKeys, getData());
}

export async function quarantineRecords(records: readonly UnreadableRecord[]): Promise<void> {
  for (const { key, rawValue } of records) {
    if (rawValue === null) continue;
    await AsyncStorage.setItem(key.replace(KEY_PREFIX, QUARANTINE_PREFIX), rawValue);
  }
}

/**
 * After a failed write, iOS keeps the change in its in-memory manifest and treats a retry as a
 * no-op. Writing any small value saves the manifest.
 */
export async function flushStorage(): Promise<void> {
  const markerKey = `${KEY_PREFIX}flush`;
  await AsyncStorage.setItem(markerKey, '');
  await AsyncStorage.removeItem(markerKey);
}
