import * as v from 'valibot';

import type { Product } from '../food';
import type { JournalEntry } from '../journalEntry';
import type { Profile } from '../profile';
import type { Recipe, RecipeDraft } from '../recipe';
import {
  journalEntrySchema,
  productSchema,
  profileSchema,
  recipeDraftSchema,
  recipeSchema,
  timestampSchema,
} from '../recordSchemas';

const BACKUP_FORMAT = 'tapespoon-backup';
const BACKUP_VERSION = 1;

export const BACKUP_SECTIONS = ['profile', 'entries', 'products', 'recipes', 'drafts'] as const;
export type BackupSection = (typeof BACKUP_SECTIONS)[number];

export type UserData = {
  profile: Profile | null;
  entries: JournalEntry[];
  products: Product[];
  recipes: Recipe[];
  drafts: RecipeDraft[];
};

export type Backup = UserData & { createdAt: string };

export type BackupError =
  | { code: 'empty' | 'foreign' | 'truncated' | 'newerVersion' | 'damaged' }
  /** `recordNumber` is 1-based. It is null for the profile and for a missing section. */
  | { code: 'invalidRecord'; section: BackupSection; recordNumber: number | null };

export type BackupResult = { backup: Backup; error: null } | { backup: null; error: BackupError };

const envelopeSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

const backupSchema = v.object({
  createdAt: v.pipe(
    timestampSchema,
    v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
  ),
  profile: v.nullable(profileSchema),
  entries: v.array(journalEntrySchema),
  products: v.array(productSchema),
  recipes: v.array(recipeSchema),
  drafts: v.array(recipeDraftSchema),
}) satisfies v.GenericSchema<Backup>;

export function formatBackup(data: UserData, createdAt: string): string {
  // `format` is the first key, so that a truncated file is still recognisable.
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, ...data });
}

function createFailure(error: BackupError): BackupResult {
  return { backup: null, error };
}

function describeInvalidJson(text: string): BackupError {
  if (text === '') return { code: 'empty' };
  const isBackup =
    text.includes(`"${BACKUP_FORMAT}"`) || `{"format":"${BACKUP_FORMAT}"`.startsWith(text);
  return { code: isBackup ? 'truncated' : 'foreign' };
}

function describeIssue(issue: v.BaseIssue<unknown>): BackupError {
  const [sectionKey, recordIndex] = issue.path?.map((item) => item.key) ?? [];
  const section = BACKUP_SECTIONS.find((name) => name === sectionKey);
  if (!section) return { code: 'damaged' };

  const recordNumber = typeof recordIndex === 'number' ? recordIndex + 1 : null;
  return { code: 'invalidRecord', section, recordNumber };
}

/** Validates the whole file. One invalid record rejects it. */
export function parseBackup(text: string): BackupResult {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return createFailure(describeInvalidJson(text.trim()));
  }

  if (!v.is(envelopeSchema, json)) return createFailure({ code: 'foreign' });
  if (json.version !== BACKUP_VERSION) {
    const isNewer = typeof json.version === 'number' && json.version > BACKUP_VERSION;
    return createFailure({ code: isNewer ? 'newerVersion' : 'damaged' });
  }

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) return createFailure(describeIssue(result.issues[0]));
  return { backup: result.output, error: null };
}
