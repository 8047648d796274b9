import AsyncStorage from '@react-native-async-storage/async-storage';

import { createEmptyData, type StoredData } from '../storedData';
import { deserializeRecord } from './recordFormat';
import { isRecordKey, parseRecordKey, type RecordAddress } from './recordKeys';

/** `rawValue` is null when the storage could not return the value. */
export type UnreadableRecord = { key: string; rawValue: string | null };

/** A null value means that the key does not exist. */
export type StoredPair = readonly [key: string, rawValue: string | null];

export type ReadResult = {
  patch: Partial<StoredData>;
  unreadableRecords: UnreadableRecord[];
  hasNewerVersion: boolean;
};

/** Parses `pairs` into a patch that brings `data` up to date with them. */
export function parseStoredPairs(data: StoredData, pairs: readonly StoredPair[]): ReadResult {
  const singletons: Record<string, object | null> = {};
  const collections: Record<string, Record<string, object>> = {};
  const unreadableRecords: UnreadableRecord[] = [];
  let hasNewerVersion = false;

  function setRecord({ name, id }: RecordAddress, record: object | null) {
    if (id === null) {
      singletons[name] = record ?? createEmptyData()[name];
      return;
    }
    const collection = (collections[name] ??= { ...data[name] });
    if (record === null) delete collection[id];
    else collection[id] = record;
  }

  for (const [key, rawValue] of pairs) {
    const address = parseRecordKey(key);
    if (address === null) continue;

    const record = rawValue === null ? null : deserializeRecord(address, rawValue);
    if (record === 'newerVersion') hasNewerVersion = true;
    else if (record === 'unreadable') unreadableRecords.push({ key, rawValue });
    else setRecord(address, record);
  }
  return { patch: { ...singletons, ...collections }, unreadableRecords, hasNewerVersion };
}

async function readPairs(keys: string[]) {
  try {
    return { pairs: await AsyncStorage.multiGet(keys), failedKeys: [] };
  } catch (batchError) {
    // One unreadable value (over 2 MB on Android) fails the whole batch, so read each key alone.
    const pairs: StoredPair[] = [];
    const failedKeys: string[] = [];
    for (const key of keys) {
      // iOS returns null for a key whose file it has just failed to read.
      const rawValue = await AsyncStorage.getItem(key).catch(() => null);
      if (rawValue === null) failedKeys.push(key);
      else pairs.push([key, rawValue]);
    }
    if (pairs.length === 0) throw batchError;
    return { pairs, failedKeys };
  }
}

/** Rejects when the storage itself cannot be read. */
export async function readAllRecords(): Promise<ReadResult> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isRecordKey);
  const { pairs, failedKeys } = await readPairs(keys);
  const emptyData = createEmptyData();
  const result = parseStoredPairs(emptyData, pairs);
  return {
    patch: { ...emptyData, ...result.patch },
    unreadableRecords: [
      ...result.unreadableRecords,
      ...failedKeys.map((key) => ({ key, rawValue: null })),
    ],
    hasNewerVersion: result.hasNewerVersion,
  };
}
