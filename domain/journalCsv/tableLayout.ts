import { getFilledCells, isMissingValue, splitWords } from './cellText';
import { parseColumnName } from './columnNames';
import { hasRequiredRoles } from './columnRoles';
import { parseDateCell } from './dateCell';
import { parseQuantity } from './quantityCell';
import { splitRows } from './splitRows';
import type { CsvRow } from './types';
import { parseUnit } from './unitNames';

/** `headerIndex` is a row index, or -1 for a file without a header. */
export type TableStart = { delimiter: string; headerIndex: number };

// The comma is last because it also occurs inside the numbers and dates of other formats.
const DELIMITERS = ['\t', ';', '|', ','];

const HEADER_SEARCH_CHARACTER_COUNT = 100_000;
const HEADER_SEARCH_ROW_COUNT = 1000;
const DATE_WORDS = ['date', 'time', 'day'];

function hasNoDigits(row: CsvRow): boolean {
  return !row.cells.some((cell) => /\d/.test(cell));
}

function isKnownHeader(row: CsvRow): boolean {
  if (row.cells.length < 2) return false;
  return hasRequiredRoles(row.cells.map((cell) => parseColumnName(cell).role));
}

/** True for a row of two or more names, with no number or date. */
function isPossibleHeader(row: CsvRow): boolean {
  const names = row.cells.filter((cell) => !isMissingValue(cell));
  return names.length >= 2 && !names.some(parseQuantity) && !names.some(parseDateCell);
}

export function isDataRow(row: CsvRow): boolean {
  const dateIndex = row.cells.findIndex(parseDateCell);
  return (
    dateIndex >= 0 && row.cells.some((cell, index) => index !== dateIndex && parseQuantity(cell))
  );
}

export function isUnitsRow(row: CsvRow): boolean {
  return hasNoDigits(row) && row.cells.some(parseUnit);
}

function findStartByNames(rows: readonly CsvRow[], delimiter: string): TableStart | null {
  const headerIndex = rows.findIndex(isKnownHeader);
  return headerIndex < 0 ? null : { delimiter, headerIndex };
}

function findStartByValues(rows: readonly CsvRow[], delimiter: string): TableStart | null {
  const dataIndex = rows.findIndex(isDataRow);
  if (dataIndex < 0) return null;

  const headerIndex = rows
    .slice(0, dataIndex)
    .findLastIndex((row) => isPossibleHeader(row) && !getFilledCells(row.cells).every(parseUnit));
  return { delimiter, headerIndex };
}

/**
 * Finds the delimiter that yields a known header or, failing that, a date beside a number.
 * Papa Parse's own detection counts cells, so titles and decimal commas mislead it.
 */
export function findTableStart(text: string): TableStart | null {
  const searchText = text.slice(0, HEADER_SEARCH_CHARACTER_COUNT);
  for (const findStart of [findStartByNames, findStartByValues]) {
    for (const delimiter of DELIMITERS) {
      const { rows } = splitRows(searchText, delimiter, HEADER_SEARCH_ROW_COUNT);
      const start = findStart(rows, delimiter);
      if (start) return start;
    }
  }
  return null;
}

export function isTitleOrEmptyRow(row: CsvRow): boolean {
  return getFilledCells(row.cells).length <= 1 && hasNoDigits(row);
}

/** Returns -1 if there is none. A row of arbitrary text is a bad line, not a header. */
export function findSecondHeaderIndex(
  bodyRows: readonly CsvRow[],
  headerCells: readonly string[],
): number {
  const headerNames = getFilledCells(headerCells);
  const isColumnName = (cell: string) =>
    headerNames.includes(cell) || parseColumnName(cell).role === 'date';

  return bodyRows.findIndex((row, index) => {
    if (!isPossibleHeader(row)) return false;
    if (row.cells.some(isColumnName)) return true;

    const previousRow = bodyRows[index - 1];
    const hasDateWord = row.cells.flatMap(splitWords).some((word) => DATE_WORDS.includes(word));
    return previousRow !== undefined && isTitleOrEmptyRow(previousRow) && hasDateWord;
  });
}
