import { getFilledCells, isMissingValue, normalizeCell } from './cellText';
import { parseColumnName } from './columnNames';
import { splitRows } from './splitRows';
import {
  findSecondHeaderIndex,
  findTableStart,
  isDataRow,
  isTitleOrEmptyRow,
  isUnitsRow,
} from './tableLayout';
import {
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  type CsvColumn,
  type CsvRow,
  type CsvTable,
  type TableError,
} from './types';
import { findStatedUnits, parseUnit } from './unitNames';

export type TableResult = { table: CsvTable; error: null } | { table: null; error: TableError };

function createFailure(error: TableError): TableResult {
  return { table: null, error };
}

/** Returns the non-empty rows above a second header and its title. */
function takeFirstTable(bodyRows: readonly CsvRow[], secondHeaderIndex: number): CsvRow[] {
  const endIndex =
    secondHeaderIndex < 0
      ? bodyRows.length
      : bodyRows.slice(0, secondHeaderIndex).findLastIndex((row) => !isTitleOrEmptyRow(row)) + 1;
  return bodyRows.slice(0, endIndex).filter((row) => getFilledCells(row.cells).length > 0);
}

/** Omits the rows of an earlier table, whose units do not apply. */
function takePreamble(rowsAboveHeader: readonly CsvRow[]): CsvRow[] {
  return rowsAboveHeader.slice(rowsAboveHeader.findLastIndex(isDataRow) + 1);
}

function describeColumns(
  names: readonly string[],
  unitsRow: CsvRow | undefined,
  rows: readonly CsvRow[],
): CsvColumn[] {
  return names.map((name, index) => {
    const sampleRow = rows.find((row) => !isMissingValue(row.cells[index] ?? ''));
    return {
      name: normalizeCell(name),
      sample: normalizeCell(sampleRow?.cells[index] ?? ''),
      unit: parseColumnName(name).unit ?? parseUnit(unitsRow?.cells[index] ?? ''),
    };
  });
}

function createEmptyNames(rows: readonly CsvRow[]): string[] {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  return new Array<string>(columnCount).fill('');
}

/** Locates the table of measurements in CSV text. Does not interpret its values. */
export function readTable(text: string): TableResult {
  if (text.trim() === '') return createFailure({ code: 'empty' });
  const start = findTableStart(text);
  if (!start) return createFailure({ code: 'noTable' });

  const { delimiter, headerIndex } = start;
  const file = splitRows(text, delimiter, MAX_ROW_COUNT);
  const bodyRows = file.rows.slice(headerIndex + 1);
  const names = file.rows[headerIndex]?.cells ?? createEmptyNames(bodyRows);
  const secondHeaderIndex = findSecondHeaderIndex(bodyRows, names);
  const secondHeaderLineNumber = bodyRows[secondHeaderIndex]?.lineNumber ?? null;

  const lineNumber = file.quoteErrorLineNumber;
  if (lineNumber !== null && lineNumber < (secondHeaderLineNumber ?? Infinity)) {
    return createFailure({ code: 'unmatchedQuote', lineNumber });
  }
  const isTableTruncated = file.isTruncated && secondHeaderLineNumber === null;
  if (isTableTruncated || names.length > MAX_COLUMN_COUNT) {
    return createFailure({ code: 'tableTooLarge' });
  }

  const tableRows = takeFirstTable(bodyRows, secondHeaderIndex);
  const unitsRow = tableRows.slice(0, 1).find(isUnitsRow);
  const rows = unitsRow ? tableRows.slice(1) : tableRows;
  if (rows.length === 0) return createFailure({ code: 'noRows' });

  const preamble = takePreamble(file.rows.slice(0, Math.max(headerIndex, 0)));
  const columns = describeColumns(names, unitsRow, rows);
  const statedUnits = findStatedUnits(preamble);
  return { table: { columns, rows, statedUnits, secondHeaderLineNumber }, error: null };
}
