import AsyncStorage from '@react-native-async-storage/async-storage';

import { mapInSlices } from '@/domain/timeSlices';

import { createEmptyData } from '../storedData';
import {
  createReadResult,
  parseStoredPair,
  type ReadResult,
  type StoredPair,
} from './parseRecords';
import { isBodyRecordKey, isRecordKey } from './recordKeys';

/** "body" is the profile and the journal. "remaining" is every other record. */
export type RecordGroup = 'body' | 'remaining' | 'all';

const KEY_FILTERS: Record<RecordGroup, (key: string) => boolean> = {
  body: isBodyRecordKey,
  remaining: (key) => isRecordKey(key) && !isBodyRecordKey(key),
  all: isRecordKey,
};

async function readPairs(keys: string[]) {
  try {
    return { pairs: await AsyncStorage.multiGet(keys), failedKeys: [] };
  } catch {
    // One unreadable value (over 2 MB on Android) fails the whole batch, so read each key alone.
    const pairs: StoredPair[] = [];
    const failedKeys: string[] = [];
    for (const key of keys) {
      // iOS returns null for a key whose file it has just failed to read.
      const rawValue = await AsyncStorage.getItem(key).catch(() => null);
      if (rawValue === null) failedKeys.push(key);
      else pairs.push([key, rawValue]);
    }
    return { pairs, failedKeys };
  }
}

/** Rejects when the storage itself cannot be read. */
export async function readRecords(group: RecordGroup): Promise<ReadResult> {
  const keys = await AsyncStorage.getAllKeys();
  const { pairs, failedKeys } = await readPairs(keys.filter(KEY_FILTERS[group]));
  if (failedKeys.length > 0 && failedKeys.length === keys.filter(isRecordKey).length) {
    throw new Error(`AsyncStorage failed to read all ${failedKeys.length} records.`);
  }

  // The remaining records load while the first screen is in use, so they must not block input.
  const parsedPairs =
    group === 'remaining' ? await mapInSlices(pairs, parseStoredPair) : pairs.map(parseStoredPair);
  const result = createReadResult(createEmptyData(), parsedPairs);
  return {
    ...result,
    unreadableRecords: [
      ...result.unreadableRecords,
      ...failedKeys.map((key) => ({ key, rawValue: null })),
    ],
  };
}
