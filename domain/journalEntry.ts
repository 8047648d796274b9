import type { IsoDate } from './dates';
import type { JournalMeasurementKey } from './measurements';

export type JournalMeasurements = Record<JournalMeasurementKey, number | null>;

export type JournalEntry = JournalMeasurements & {
  id: string;
  date: IsoDate;
  note: string;
  createdAt: string;
};

export const EMPTY_MEASUREMENTS: JournalMeasurements = {
  weightKg: null,
  neckCm: null,
  chestCm: null,
  armCm: null,
  waistCm: null,
  hipCm: null,
  thighCm: null,
  calfCm: null,
};

export function sortEntriesNewestFirst(entries: readonly JournalEntry[]): JournalEntry[] {
  return [...entries].sort((first, second) => (first.date < second.date ? 1 : -1));
}

export function findLatestEntryWith(
  key: JournalMeasurementKey,
  entriesNewestFirst: readonly JournalEntry[],
): JournalEntry | undefined {
  return entriesNewestFirst.find((entry) => entry[key] !== null);
}
