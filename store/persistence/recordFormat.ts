import * as v from 'valibot';

import {
  idSchema,
  journalEntrySchema,
  productSchema,
  profileSchema,
  recipeDraftSchema,
  recipeSchema,
  timestampSchema,
} from '@/domain/recordSchemas';

import type { StoredData } from '../storedData';
import type { RecordAddress } from './recordKeys';

export const STORE_FORMAT_VERSION = 1;

const RECORD_SCHEMAS: Record<keyof StoredData, v.GenericSchema<unknown, object>> = {
  profile: profileSchema,
  usage: v.object({
    lastBackupAt: v.nullable(timestampSchema),
    productPickedAt: v.record(idSchema, timestampSchema),
  }),
  entries: journalEntrySchema,
  products: productSchema,
  recipes: recipeSchema,
  drafts: recipeDraftSchema,
};

type Envelope = { version?: unknown; data?: unknown };

function parseEnvelope(rawValue: string): Envelope {
  try {
    return JSON.parse(rawValue) ?? {};
  } catch {
    return {};
  }
}

export function serializeRecord(record: object): string {
  return JSON.stringify({ version: STORE_FORMAT_VERSION, data: record });
}

export function deserializeRecord(
  address: RecordAddress,
  rawValue: string,
): object | 'unreadable' | 'newerVersion' {
  const { version, data } = parseEnvelope(rawValue);
  if (typeof version !== 'number') return 'unreadable';
  if (version > STORE_FORMAT_VERSION) return 'newerVersion';

  const record = v.safeParse(RECORD_SCHEMAS[address.name], data);
  if (!record.success) return 'unreadable';
  return 'id' in record.output && record.output.id !== address.id ? 'unreadable' : record.output;
}
