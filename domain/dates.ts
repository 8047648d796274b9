import { differenceInYears } from 'date-fns/differenceInYears';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as yyyy-MM-dd, without a time zone. String order is date order. */
export type IsoDate = string;

export const DAYS_PER_WEEK = 7;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MILLISECONDS_PER_DAY = 86_400_000;

export function toIsoDate(localDate: Date): IsoDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

/** Returns local noon, because daylight saving time skips midnight in some time zones. */
export function toLocalDate(date: IsoDate): Date {
  return parseISO(`${date}T12:00:00`);
}

export function isIsoDate(text: string): boolean {
  // An impossible day either fails to parse or rolls over into the next month.
  return ISO_DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function getToday(): IsoDate {
  return toIsoDate(new Date());
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

/** Days since 1970-01-01. Independent of the time zone, so differences are exact. */
export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: number): IsoDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** A 29 February birthday falls on 1 March in a common year. */
export function getAgeYears(birthDate: IsoDate, onDate: IsoDate): number {
  return differenceInYears(toLocalDate(onDate), toLocalDate(birthDate));
}

export function isSameYear(firstDate: IsoDate, secondDate: IsoDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}
