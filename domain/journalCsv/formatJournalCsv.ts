import { unparse } from 'papaparse';

import { sortEntriesNewestFirst, type JournalEntry } from '../journalEntry';
import { JOURNAL_MEASUREMENT_KEYS, type JournalMeasurementKey } from '../measurements';
import { formatNoteCell } from './noteCell';

// These names are part of the file format, so they are not translated.
const MEASUREMENT_HEADERS: Record<JournalMeasurementKey, string> = {
  weightKg: 'Weight (kg)',
  neckCm: 'Neck (cm)',
  chestCm: 'Chest (cm)',
  armCm: 'Arm (cm)',
  waistCm: 'Waist (cm)',
  hipCm: 'Hips (cm)',
  thighCm: 'Thigh (cm)',
  calfCm: 'Calf (cm)',
};

// Without a byte order mark, Excel decodes the file with the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

/** Values are metric and unrounded, so that importing the file gives exactly the same numbers. */
export function formatJournalCsv(entries: readonly JournalEntry[]): string {
  const header = [
    'Date',
    ...JOURNAL_MEASUREMENT_KEYS.map((key) => MEASUREMENT_HEADERS[key]),
    'Note',
  ];
  const rows = sortEntriesNewestFirst(entries)
    .reverse()
    .map((entry) => [
      entry.date,
      ...JOURNAL_MEASUREMENT_KEYS.map((key) => entry[key]),
      formatNoteCell(entry.note),
    ]);
  // A spreadsheet that splits on a semicolon or a tab must not split an unquoted note.
  const csv = unparse([header, ...rows], { quotes: (value) => /[;\t]/.test(String(value)) });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
