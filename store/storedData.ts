import type { Product } from '@/domain/food';
import type { JournalEntry } from '@/domain/journalEntry';
import type { Profile } from '@/domain/profile';
import type { Recipe, RecipeDraft } from '@/domain/recipe';

/** Device-local state. It is not part of a backup. */
export type Usage = {
  lastBackupAt: string | null;
  /** Timestamps by product id, for the most recently picked products. */
  productPickedAt: Record<string, string>;
};

export type RecordsById<RecordType> = Readonly<Record<string, RecordType>>;

export type StoredData = {
  profile: Profile | null;
  usage: Usage;
  entries: RecordsById<JournalEntry>;
  products: RecordsById<Product>;
  recipes: RecordsById<Recipe>;
  drafts: RecordsById<RecipeDraft>;
};

/** The value of `usage` while no usage record is stored. */
export const DEFAULT_USAGE: Usage = { lastBackupAt: null, productPickedAt: {} };

export function createEmptyData(): StoredData {
  return {
    profile: null,
    usage: DEFAULT_USAGE,
    entries: {},
    products: {},
    recipes: {},
    drafts: {},
  };
}

/** Safe for an untrusted `id` such as a route parameter, which may be "constructor". */
export function findRecord<RecordType>(
  records: RecordsById<RecordType>,
  id: string | null | undefined,
): RecordType | undefined {
  return id && Object.hasOwn(records, id) ? records[id] : undefined;
}

export function upsertRecords<RecordType extends { id: string }>(
  records: RecordsById<RecordType>,
  changedRecords: readonly RecordType[],
): RecordsById<RecordType> {
  if (changedRecords.length === 0) return records;
  return { ...records, ...Object.fromEntries(changedRecords.map((record) => [record.id, record])) };
}

export function omitRecord<RecordType>(
  records: RecordsById<RecordType>,
  id: string,
): RecordsById<RecordType> {
  const remainingRecords = { ...records };
  delete remainingRecords[id];
  return remainingRecords;
}
