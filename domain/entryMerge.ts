import type { JournalEntry } from './journalEntry';
import { MAX_TEXT_LENGTH } from './limits';
import { JOURNAL_MEASUREMENT_KEYS, type JournalMeasurementKey } from './measurements';

export type MeasurementChange = {
  key: JournalMeasurementKey;
  before: number | null;
  after: number;
};

function mergeNotes(existingNote: string, incomingNote: string): string {
  if (existingNote === incomingNote) return existingNote;
  return [existingNote, incomingNote].filter((note) => note !== '').join('\n');
}

/** Filled fields of `incoming` win, blank ones keep the existing value, and both notes are kept. */
export function mergeEntries(existing: JournalEntry, incoming: JournalEntry): JournalEntry {
  const merged = { ...existing, note: mergeNotes(existing.note, incoming.note) };
  for (const key of JOURNAL_MEASUREMENT_KEYS) merged[key] = incoming[key] ?? existing[key];
  return merged;
}

export function listMergeChanges(
  existing: JournalEntry,
  incoming: JournalEntry,
): MeasurementChange[] {
  return JOURNAL_MEASUREMENT_KEYS.flatMap((key) => {
    const after = incoming[key];
    return after === null || after === existing[key] ? [] : { key, before: existing[key], after };
  });
}

export function isMergedNoteTooLong(existing: JournalEntry, incoming: JournalEntry): boolean {
  return mergeNotes(existing.note, incoming.note).length > MAX_TEXT_LENGTH.note;
}
