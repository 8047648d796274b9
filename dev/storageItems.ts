import { serializeRecord } from '@/store/persistence/recordFormat';
import { COLLECTION_NAMES, formatRecordKey } from '@/store/persistence/recordKeys';
import type { ImportedRecords } from '@/store/slices/transferSlice';

/** The storage keys and values of an install that holds `records`. */
export function createStorageItems(records: ImportedRecords): Record<string, string> {
  const items: Record<string, string> = {};
  if (records.profile) {
    items[formatRecordKey({ name: 'profile', id: null })] = serializeRecord(records.profile);
  }
  for (const name of COLLECTION_NAMES) {
    for (const record of records[name] ?? []) {
      items[formatRecordKey({ name, id: record.id })] = serializeRecord(record);
    }
  }
  return items;
}
