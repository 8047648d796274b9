import {
  DERIVED_METRICS,
  getMetricDecimalCount,
  getMetricUnit,
  type JournalMetric,
} from '@/domain/journalMetrics';
import { roundMeasurement } from '@/domain/measurements';
import type { UnitSystem } from '@/domain/units';

import { journal } from './en/journal';
import { formatFixed, formatSigned, UNKNOWN_VALUE } from './format';

/** A calculated metric keeps its trailing zeros, as on its calculator. */
export function formatMetricNumber(metric: JournalMetric, value: number): string {
  const isDerived = DERIVED_METRICS.some((derivedMetric) => derivedMetric === metric);
  return isDerived
    ? formatFixed(value, getMetricDecimalCount(metric))
    : String(roundMeasurement(value));
}

/** `value` is in display units. */
export function formatMetric(
  metric: JournalMetric,
  value: number | null,
  unitSystem: UnitSystem,
): string {
  if (value === null) return UNKNOWN_VALUE;
  const separator = metric === 'bodyFat' ? '' : ' ';
  return `${formatMetricNumber(metric, value)}${separator}${getMetricUnit(metric, unitSystem)}`.trim();
}

export function formatMetricDifference(
  metric: JournalMetric,
  difference: number | null,
  unitSystem: UnitSystem,
): string {
  if (difference === null) return UNKNOWN_VALUE;
  const unit =
    metric === 'bodyFat' ? journal.compare.percentagePoints : getMetricUnit(metric, unitSystem);
  return `${formatSigned(difference, 2)} ${unit}`.trim();
}
