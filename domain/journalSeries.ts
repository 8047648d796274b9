import { toEpochDay } from './dates';
import type { JournalEntry } from './journalEntry';
import { getMetricValue, type JournalMetric, type MetricContext } from './journalMetrics';
import { CIRCUMFERENCE_KEYS } from './measurements';
import { calculateTrend, type Reading, type TrendPoint } from './trend';

export const CHART_RANGES = ['month', 'threeMonths', 'year', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAYS: Record<ChartRange, number> = {
  month: 31,
  threeMonths: 92,
  year: 366,
  all: Infinity,
};
const CHART_METRICS: JournalMetric[] = ['weightKg', 'bodyFat', ...CIRCUMFERENCE_KEYS];

export function listChartableMetrics(
  entries: readonly JournalEntry[],
  context: MetricContext,
): JournalMetric[] {
  return CHART_METRICS.filter((metric) =>
    entries.some((entry) => getMetricValue(entry, metric, context) !== null),
  );
}

/** One point for each entry that has `metric`, oldest first. */
export function createSeries(
  entriesNewestFirst: readonly JournalEntry[],
  metric: JournalMetric,
  context: MetricContext,
): TrendPoint[] {
  const readings: Reading[] = [];
  for (const entry of entriesNewestFirst) {
    const value = getMetricValue(entry, metric, context);
    if (value !== null) readings.push({ epochDay: toEpochDay(entry.date), value });
  }
  return calculateTrend(readings.reverse());
}

/** A range ends at the latest point rather than today, so it is never empty. */
export function filterByRange(points: readonly TrendPoint[], range: ChartRange): TrendPoint[] {
  const firstDay = (points.at(-1)?.epochDay ?? 0) - RANGE_DAYS[range];
  return points.filter(({ epochDay }) => epochDay >= firstDay);
}

/** Three months, unless that would show one point of a longer history. */
export function getDefaultRange(points: readonly TrendPoint[]): ChartRange {
  const latestPoints = points.slice(-2);
  return filterByRange(latestPoints, 'threeMonths').length < latestPoints.length
    ? 'all'
    : 'threeMonths';
}
