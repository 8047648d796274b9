import { MAX_TEXT_LENGTH } from '../limits';
import {
  getMeasurementDimension,
  JOURNAL_MEASUREMENT_KEYS,
  type JournalMeasurementKey,
} from '../measurements';
import type { Dimension } from '../units';
import { getFilledCells, isMissingValue, normalizeCell } from './cellText';
import { parseDateCell, type DateCell } from './dateCell';
import { parseNoteCell } from './noteCell';
import { parseQuantity, type Quantity } from './quantityCell';
import { extractTime } from './timeOfDay';
import type { ColumnRole, ColumnRoles, CsvRow, CsvTable, SkippedLine, SkipReason } from './types';
import { isUnitOf, parseUnit } from './unitNames';

/** `unit` is null if the file does not state it. */
export type ParsedMeasurement = Quantity & { key: JournalMeasurementKey; dimension: Dimension };

/** A well-formed row whose date order and units may still be unknown. */
export type ParsedRow = {
  lineNumber: number;
  dateCell: DateCell;
  measurements: ParsedMeasurement[];
  note: string;
};

// A spreadsheet's day number. Its epoch is 1900 or 1904, and a CSV file does not say which.
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;

function getCell(row: CsvRow, roles: ColumnRoles, role: ColumnRole): string {
  return row.cells[roles.indexOf(role)] ?? '';
}

/** Detects an unquoted delimiter in a value, such as the decimal comma of 80,4 in a comma file. */
function hasShiftedCells({ cells }: CsvRow, roles: ColumnRoles): boolean {
  if (cells.length <= roles.length) return false;
  const cellAfterWeight = cells[roles.indexOf('weightKg') + 1] ?? '';
  return getFilledCells(cells.slice(roles.length)).length > 0 || /^[1-9]$/.test(cellAfterWeight);
}

function getDateSkipReason(cell: string): SkipReason {
  if (isMissingValue(cell)) return { code: 'missingDate' };
  const text = normalizeCell(cell);
  return { code: SERIAL_DATE_PATTERN.test(text) ? 'serialDate' : 'invalidDate', text };
}

function parseMeasurements(
  row: CsvRow,
  table: CsvTable,
  roles: ColumnRoles,
): ParsedMeasurement[] | SkipReason {
  const rowUnit = parseUnit(getCell(row, roles, 'unit'));
  const measurements: ParsedMeasurement[] = [];

  for (const key of JOURNAL_MEASUREMENT_KEYS) {
    const cell = getCell(row, roles, key);
    if (isMissingValue(cell)) continue;

    const dimension = getMeasurementDimension(key);
    const quantity = parseQuantity(cell);
    if (!quantity || (quantity.unit && !isUnitOf(dimension, quantity.unit))) {
      return { code: 'invalidNumber', key, text: normalizeCell(cell) };
    }
    if (quantity.value === 0) continue;

    const columnUnit = table.columns[roles.indexOf(key)]?.unit;
    const unitsByPrecedence = [quantity.unit, rowUnit, columnUnit, table.statedUnits[dimension]];
    const unit = unitsByPrecedence.find((candidate) => isUnitOf(dimension, candidate)) ?? null;
    measurements.push({ key, dimension, value: quantity.value, unit });
  }
  return measurements;
}

export function parseRow(
  row: CsvRow,
  table: CsvTable,
  roles: ColumnRoles,
): ParsedRow | SkippedLine {
  const { lineNumber } = row;
  if (hasShiftedCells(row, roles)) return { lineNumber, reason: { code: 'extraCells' } };

  const dateText = getCell(row, roles, 'date');
  const dateCell = parseDateCell(dateText);
  if (!dateCell) return { lineNumber, reason: getDateSkipReason(dateText) };

  const measurements = parseMeasurements(row, table, roles);
  if (!Array.isArray(measurements)) return { lineNumber, reason: measurements };

  const note = parseNoteCell(getCell(row, roles, 'note'));
  if (note.length > MAX_TEXT_LENGTH.note) return { lineNumber, reason: { code: 'noteTooLong' } };
  if (measurements.length === 0) return { lineNumber, reason: { code: 'noValues' } };

  const time = dateCell.time ?? extractTime(normalizeCell(getCell(row, roles, 'time'))).time;
  return { lineNumber, dateCell: { ...dateCell, time }, measurements, note };
}
