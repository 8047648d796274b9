import { mergeByDate, type MergePlan } from '../backup/mergeRecords';
import { getTimestamp } from '../dates';
import type { JournalEntry } from '../journalEntry';
import type { ImportedDay } from './types';

/** Adds new days and fills empty fields. A value that is already in the journal is kept. */
export function planImport(
  currentEntries: readonly JournalEntry[],
  days: readonly ImportedDay[],
  createId: () => string,
): MergePlan<JournalEntry> {
  const createdAt = getTimestamp();
  const entries = days.map((day) => ({ id: createId(), ...day, createdAt }));
  return mergeByDate(currentEntries, entries, 'current', createId);
}
