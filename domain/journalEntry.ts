import { getTimestamp, type IsoDate } from './dates';
import { CIRCUMFERENCE_KEYS, type JournalMeasurementKey } from './measurements';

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

export function createEmptyEntry(id: string, date: IsoDate): JournalEntry {
  return { id, date, ...EMPTY_MEASUREMENTS, note: '', createdAt: getTimestamp() };
}

export function sortEntriesNewestFirst(entries: readonly JournalEntry[]): JournalEntry[] {
  return [...entries].sort((first, second) => (first.date < second.date ? 1 : -1));
}

export function findLatestEntryWith(
  key: JournalMeasurementKey,
  entriesNewestFirst: readonly JournalEntry[],
): JournalEntry | undefined {
  return entriesNewestFirst.find((entry) => entry[key] !== null);
}

export function hasTapeMeasurement(entry: JournalEntry): boolean {
  return CIRCUMFERENCE_KEYS.some((key) => entry[key] !== null);
}
