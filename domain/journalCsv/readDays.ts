import type { IsoDate } from '../dates';
import { createDateOrderQuestion, detectDateOrder } from './dateOrder';
import { mapInSlices } from '../timeSlices';
import { parseRow, type ParsedRow } from './parseRow';
import { combineReadings, createReading } from './readings';
import type {
  ColumnRoles,
  CsvTable,
  ImportAnswers,
  ImportedDay,
  ImportQuestion,
  SkippedLine,
} from './types';
import { DIMENSIONS } from './unitNames';

export type ReadDaysOptions = {
  roles: ColumnRoles;
  answers: ImportAnswers;
  today: IsoDate;
  onProgress?: (fraction: number) => void;
};

export type ReadDaysResult =
  | { status: 'needsAnswers'; questions: ImportQuestion[] }
  | { status: 'complete'; days: ImportedDay[]; skippedLines: SkippedLine[] };

function createUnitQuestions(rows: readonly ParsedRow[], answers: ImportAnswers): ImportQuestion[] {
  const unitless = rows.flatMap((row) => row.measurements).filter(({ unit }) => unit === null);
  return DIMENSIONS.flatMap((dimension) => {
    const sample = unitless.find((measurement) => measurement.dimension === dimension);
    return sample && !answers[dimension] ? { kind: dimension, sample: String(sample.value) } : [];
  });
}

/** Interprets the rows of `table`, or returns the questions that `answers` leaves open. */
export async function readDays(table: CsvTable, options: ReadDaysOptions): Promise<ReadDaysResult> {
  const { roles, answers, today, onProgress } = options;

  const rowResults = await mapInSlices(
    table.rows,
    (row) => parseRow(row, table, roles),
    (fraction) => onProgress?.(fraction / 2),
  );
  const rows = rowResults.filter((result) => 'dateCell' in result);

  const dateCells = rows.map((row) => row.dateCell);
  const dateOrder = answers.dateOrder ?? detectDateOrder(dateCells);
  const unitQuestions = createUnitQuestions(rows, answers);
  if (dateOrder === null) {
    const questions = [createDateOrderQuestion(dateCells), ...unitQuestions];
    return { status: 'needsAnswers', questions };
  }
  if (unitQuestions.length > 0) return { status: 'needsAnswers', questions: unitQuestions };

  const readingResults = await mapInSlices(
    rows,
    (row) => createReading(row, { dateOrder, units: answers, today }),
    (fraction) => onProgress?.((1 + fraction) / 2),
  );
  const combined = combineReadings(readingResults.filter((result) => 'values' in result));

  const skippedLines = [...rowResults, ...readingResults, ...combined.skippedLines]
    .filter((result) => 'reason' in result)
    .sort((first, second) => first.lineNumber - second.lineNumber);
  return { status: 'complete', days: combined.days, skippedLines };
}
