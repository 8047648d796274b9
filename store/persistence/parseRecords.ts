import { createEmptyData, type StoredData } from '../storedData';
import { deserializeRecord } from './recordFormat';
import { parseRecordKey, type RecordAddress } from './recordKeys';

/** `rawValue` is null when the storage could not return the value. */
export type UnreadableRecord = { key: string; rawValue: string | null };

/** A null value means that the key does not exist. */
export type StoredPair = readonly [key: string, rawValue: string | null];

type ParsedPair = ReturnType<typeof parseStoredPair>;

export type ReadResult = {
  patch: Partial<StoredData>;
  unreadableRecords: UnreadableRecord[];
  hasNewerVersion: boolean;
};

/** Returns null for a key that names no record. */
export function parseStoredPair([key, rawValue]: StoredPair) {
  const address = parseRecordKey(key);
  if (address === null) return null;
  const record = rawValue === null ? null : deserializeRecord(address, rawValue);
  return { key, rawValue, address, record };
}

/** Builds the patch that brings `data` up to date with `parsedPairs`. */
export function createReadResult(data: StoredData, parsedPairs: readonly ParsedPair[]): ReadResult {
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

  for (const parsedPair of parsedPairs) {
    if (parsedPair === null) continue;

    const { key, rawValue, address, record } = parsedPair;
    if (record === 'newerVersion') hasNewerVersion = true;
    else if (record === 'unreadable') unreadableRecords.push({ key, rawValue });
    else setRecord(address, record);
  }
  return { patch: { ...singletons, ...collections }, unreadableRecords, hasNewerVersion };
}
