import { DEFAULT_USAGE, findRecord, type StoredData } from '../storedData';

export const KEY_PREFIX = 'tapespoon/';
/** Holds the raw value of an unreadable record that a new value replaced. */
export const QUARANTINE_PREFIX = `${KEY_PREFIX}quarantine/`;

export const SINGLETON_NAMES = ['profile', 'usage'] as const;
// Also the write order: a product is stored before a recipe that refers to it.
export const COLLECTION_NAMES = ['entries', 'products', 'recipes', 'drafts'] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

export type RecordAddress =
  { name: (typeof SINGLETON_NAMES)[number]; id: null } | { name: CollectionName; id: string };

export function isRecordKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX) && !key.startsWith(QUARANTINE_PREFIX);
}

const PROFILE_KEY = formatRecordKey({ name: 'profile', id: null });
const ENTRY_KEY_PREFIX = formatRecordKey({ name: 'entries', id: '' });

/** True for the profile and the journal entries, which are all that the first screen reads. */
export function isBodyRecordKey(key: string): boolean {
  return key === PROFILE_KEY || key.startsWith(ENTRY_KEY_PREFIX);
}

export function formatRecordKey({ name, id }: RecordAddress): string {
  return id === null ? `${KEY_PREFIX}${name}` : `${KEY_PREFIX}${name}/${id}`;
}

export function parseRecordKey(key: string): RecordAddress | null {
  const [, keyName, id] = key.split('/');
  if (id === undefined) {
    const name = SINGLETON_NAMES.find((singletonName) => singletonName === keyName);
    return name ? { name, id: null } : null;
  }
  const name = COLLECTION_NAMES.find((collectionName) => collectionName === keyName);
  return name ? { name, id } : null;
}

export function getRecordByKey(data: StoredData, key: string): object | null {
  const address = parseRecordKey(key);
  if (address === null) return null;
  if (address.name === 'usage' && data.usage === DEFAULT_USAGE) return null;
  if (address.id === null) return data[address.name];
  return findRecord<object>(data[address.name], address.id) ?? null;
}
