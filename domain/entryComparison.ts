import type { JournalEntry } from './journalEntry';
import {
  getMetricDecimalCount,
  getMetricValue,
  type JournalMetric,
  type MetricContext,
} from './journalMetrics';
import { compareValues, type ValueComparison } from './valueComparison';

export type EntryPair = { earlier: JournalEntry; later: JournalEntry };

export function createEntryPair(first: JournalEntry, second: JournalEntry): EntryPair {
  return first.date <= second.date
    ? { earlier: first, later: second }
    : { earlier: second, later: first };
}

/** Null when there are fewer than two entries. */
export function getFirstAndLatest(entriesNewestFirst: readonly JournalEntry[]): EntryPair | null {
  const later = entriesNewestFirst[0];
  const earlier = entriesNewestFirst.at(-1);
  return later && earlier && later !== earlier ? { earlier, later } : null;
}

export function compareMetric(
  { earlier, later }: EntryPair,
  metric: JournalMetric,
  context: MetricContext,
): ValueComparison {
  return compareValues(
    getMetricValue(earlier, metric, context),
    getMetricValue(later, metric, context),
    getMetricDecimalCount(metric),
  );
}
