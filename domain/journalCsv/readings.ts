import type { IsoDate } from '../dates';
import { EMPTY_MEASUREMENTS } from '../journalEntry';
import { isInRange } from '../limits';
import { getMetricRange } from '../measurements';
import { convertToMetric } from '../units';
import type { ParsedRow } from './parseRow';
import { toLocalMoment, type LocalMoment } from './timeOfDay';
import type { DateOrder, ImportedDay, SkippedLine, UnitsByDimension } from './types';

/** One valid row. `values` is metric and has no key for a missing value. */
export type Reading = LocalMoment & {
  lineNumber: number;
  values: Partial<Omit<ImportedDay, 'date'>>;
};

export type ReadingContext = { dateOrder: DateOrder; units: UnitsByDimension; today: IsoDate };

export function createReading(row: ParsedRow, context: ReadingContext): Reading | SkippedLine {
  const { lineNumber, note } = row;
  const { text, candidates, time } = row.dateCell;

  const writtenDate = candidates[context.dateOrder];
  if (writtenDate === null) return { lineNumber, reason: { code: 'invalidDate', text } };
  const moment = toLocalMoment(writtenDate, time);
  // A time zone can move 9999-12-31 into a five-digit year, which breaks string order.
  if (moment.date > context.today || moment.date.length > context.today.length) {
    return { lineNumber, reason: { code: 'futureDate', text } };
  }

  const values: Reading['values'] = note === '' ? {} : { note };
  for (const { key, dimension, value, unit: statedUnit } of row.measurements) {
    const unit = statedUnit ?? context.units[dimension];
    if (!unit) throw new Error(`context.units.${dimension} is required for line ${lineNumber}`);

    const metricValue = convertToMetric(value, unit);
    if (!isInRange(metricValue, getMetricRange(key))) {
      return { lineNumber, reason: { code: 'outOfRange', key, value, unit } };
    }
    values[key] = metricValue;
  }
  return { ...moment, lineNumber, values };
}

function compareChronologically(first: Reading, second: Reading): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.epochSeconds !== second.epochSeconds) return first.epochSeconds - second.epochSeconds;
  return first.lineNumber - second.lineNumber;
}

/** Takes the earliest reading of each measurement on each day. `days` is oldest first. */
export function combineReadings(readings: readonly Reading[]): {
  days: ImportedDay[];
  skippedLines: SkippedLine[];
} {
  const valuesByDate = new Map<IsoDate, Reading['values']>();
  const skippedLines: SkippedLine[] = [];

  for (const { date, lineNumber, values } of [...readings].sort(compareChronologically)) {
    const earlierValues = valuesByDate.get(date) ?? {};
    if (Object.keys(values).every((key) => key in earlierValues)) {
      skippedLines.push({ lineNumber, reason: { code: 'laterReading' } });
    }
    valuesByDate.set(date, { ...values, ...earlierValues });
  }

  const emptyValues = { ...EMPTY_MEASUREMENTS, note: '' };
  const days = [...valuesByDate].map(([date, values]) => ({ date, ...emptyValues, ...values }));
  return { days, skippedLines };
}
