import type { IsoDate } from '../dates';
import type { JournalEntry } from '../journalEntry';
import { JOURNAL_MEASUREMENT_KEYS, type JournalMeasurementKey } from '../measurements';
import type { Dimension, Unit } from '../units';

export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 200;

export const COLUMN_ROLES = ['date', 'time', ...JOURNAL_MEASUREMENT_KEYS, 'unit', 'note'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The role of each column, by column index. A null column is not imported. */
export type ColumnRoles = readonly (ColumnRole | null)[];

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export type UnitsByDimension = Partial<Record<Dimension, Unit>>;

/** `lineNumber` is the 1-based line of the file on which the row starts. */
export type CsvRow = { lineNumber: number; cells: string[] };

export type CsvColumn = { name: string; sample: string; unit: Unit | null };

export type CsvTable = {
  columns: CsvColumn[];
  rows: CsvRow[];
  /** The units stated above the header. */
  statedUnits: UnitsByDimension;
  secondHeaderLineNumber: number | null;
};

export type TableError =
  | { code: 'empty' | 'noTable' | 'noRows' | 'tableTooLarge' }
  | { code: 'unmatchedQuote'; lineNumber: number };

/** The user's answers to the questions that the file does not settle. */
export type ImportAnswers = UnitsByDimension & { dateOrder?: DateOrder };

export type DateOrderOption = { order: DateOrder; sampleDate: IsoDate | null };

/** `sample` is a cell of the file that the question applies to. */
export type ImportQuestion =
  | { kind: 'dateOrder'; sample: string; options: DateOrderOption[] }
  | { kind: Dimension; sample: string };

export type SkipReason =
  | { code: 'extraCells' | 'missingDate' | 'noValues' | 'laterReading' | 'noteTooLong' }
  | { code: 'invalidDate' | 'serialDate' | 'futureDate'; text: string }
  | { code: 'invalidNumber'; key: JournalMeasurementKey; text: string }
  | { code: 'outOfRange'; key: JournalMeasurementKey; value: number; unit: Unit };

export type SkippedLine = { lineNumber: number; reason: SkipReason };

export type ImportedDay = Omit<JournalEntry, 'id' | 'createdAt'>;
