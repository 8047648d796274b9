import type { IsoDate } from '@/domain/dates';
import {
  getMeasurementUnit,
  roundMeasurement,
  type JournalMeasurementKey,
} from '@/domain/measurements';
import type { Nutrient } from '@/domain/nutrients';
import { roundTo } from '@/domain/rounding';
import { roundNutrient } from '@/domain/swapComparison';
import { convertFromMetric, type UnitSystem } from '@/domain/units';

const LOCALE = 'en-GB';
const MINUS_SIGN = '−';

export const UNKNOWN_VALUE = '—';

// Constructing an Intl formatter is slow, so each is created on first use and then reused.
function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

const getGroupedFormat = createLazyGetter(() => new Intl.NumberFormat(LOCALE));

/** No grouping and no trailing zeros: 2046, 78.5, 80. */
export function formatNumber(value: number, maxDecimalCount = 1): string {
  return String(roundTo(value, maxDecimalCount));
}

export function formatFixed(value: number, decimalCount: number): string {
  return roundTo(value, decimalCount).toFixed(decimalCount);
}

export function formatGrouped(value: number): string {
  return getGroupedFormat().format(roundTo(value, 2));
}

export function formatSigned(value: number, maxDecimalCount = 1): string {
  const rounded = roundTo(value, maxDecimalCount);
  if (rounded === 0) return '±0';
  return `${rounded < 0 ? MINUS_SIGN : '+'}${Math.abs(rounded)}`;
}

export function formatGrams(grams: number): string {
  return `${formatGrouped(grams)} g`;
}

export function getNutrientUnit(nutrient: Nutrient): string {
  return nutrient === 'kcal' ? 'kcal' : 'g';
}

export function formatNutrient(nutrient: Nutrient, amount: number | null): string {
  if (amount === null) return UNKNOWN_VALUE;
  const rounded = roundNutrient(nutrient, amount);
  return nutrient === 'kcal' ? `${rounded} kcal` : formatGrams(rounded);
}

export function formatNutrientDifference(nutrient: Nutrient, difference: number | null): string {
  if (difference === null) return UNKNOWN_VALUE;
  return `${formatSigned(roundNutrient(nutrient, difference))} ${getNutrientUnit(nutrient)}`;
}

export function formatMeasurement(
  key: JournalMeasurementKey,
  metricValue: number,
  unitSystem: UnitSystem,
): string {
  const unit = getMeasurementUnit(key, unitSystem);
  return `${roundMeasurement(convertFromMetric(metricValue, unit))} ${unit}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatGrouped(count)} ${count === 1 ? singular : plural}`;
}

/** "a", "a and b", "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

// An IsoDate parses as UTC midnight, so formatting in UTC keeps the day in every time zone.
function createDateFormatter(options: Intl.DateTimeFormatOptions) {
  const getFormat = createLazyGetter(
    () => new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' }),
  );
  return (date: IsoDate) => getFormat().format(new Date(date));
}

export const formatLongDate = createDateFormatter({
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});
export const formatShortDate = createDateFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
export const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });
export const formatMonthAndYear = createDateFormatter({ month: 'short', year: 'numeric' });
export const formatWeekday = createDateFormatter({ weekday: 'short' });
