import { fromEpochDay, isIsoDate, type IsoDate } from '../dates';
import { EARLIEST_DATE } from '../limits';
import { normalizeCell } from './cellText';
import { extractTime, SECONDS_PER_DAY, type TimeOfDay } from './timeOfDay';
import type { DateOrder } from './types';

/** The date that a cell means in each order. Null where that order gives no valid date. */
export type DateCandidates = Record<DateOrder, IsoDate | null>;

export type DateCell = { text: string; candidates: DateCandidates; time: TimeOfDay | null };

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
const UNIX_TIME_PATTERN = /^(1\d{9})(\d{3})?$/;

/** As in POSIX strptime, the two-digit years 69 to 99 are in the 1900s. */
const CENTURY_PIVOT_YEAR = 69;

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return `${Number(year) < CENTURY_PIVOT_YEAR ? '20' : '19'}${year}`;
}

/** Returns 1 to 12, or 0 if `text` is not a month name or its abbreviation. */
function findMonthNumber(text: string): number {
  return text.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

function buildDate(year: string, month: string, day: string): IsoDate | null {
  const monthDigits = String(findMonthNumber(month) || month);
  const date = `${expandYear(year)}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) && date >= EARLIEST_DATE ? date : null;
}

function createUnambiguousCandidates(date: IsoDate | null): DateCandidates {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function parseCandidates(text: string): DateCandidates {
  const parts = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .split(/[\s,./-]+/)
    .filter((part) => part !== '');
  if (parts.length !== 3) return createUnambiguousCandidates(null);

  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return createUnambiguousCandidates(buildDate(first, second, third));
  if (findMonthNumber(first)) return createUnambiguousCandidates(buildDate(third, first, second));
  if (findMonthNumber(second)) return createUnambiguousCandidates(buildDate(third, second, first));
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    // "26-03-01" can be an ISO date with a two-digit year.
    yearFirst: text.includes('-') ? buildDate(first, second, third) : null,
  };
}

/** Returns null if `cell` is not a valid date in any order. */
export function parseDateCell(cell: string): DateCell | null {
  const text = normalizeCell(cell);

  const unixTimeMatch = UNIX_TIME_PATTERN.exec(text);
  if (unixTimeMatch) {
    const epochSeconds = Number(unixTimeMatch[1]);
    const date = fromEpochDay(Math.floor(epochSeconds / SECONDS_PER_DAY));
    const time = { secondsOfDay: epochSeconds % SECONDS_PER_DAY, utcOffsetMinutes: 0 };
    return { text, candidates: createUnambiguousCandidates(date), time };
  }

  const { time, remainingText } = extractTime(text);
  const candidates = parseCandidates(remainingText);
  const isValid = Object.values(candidates).some((date) => date !== null);
  return isValid ? { text, candidates, time } : null;
}
