import { estimateBmi } from './bmi';
import { estimateBodyFat } from './bodyFat';
import type { JournalEntry } from './journalEntry';
import { getMeasurementUnit, roundMeasurement, type JournalMeasurementKey } from './measurements';
import type { Profile } from './profile';
import { convertFromMetric, type UnitSystem } from './units';
import { estimateWhr } from './waistHipRatio';

export const DERIVED_METRICS = ['bmi', 'whr', 'bodyFat'] as const;

/** A value that an entry holds or that can be calculated from it. */
export type JournalMetric = JournalMeasurementKey | (typeof DERIVED_METRICS)[number];

export type MetricContext = Pick<Profile, 'sex' | 'heightCm' | 'unitSystem'>;

export function getMetricUnit(metric: JournalMetric, unitSystem: UnitSystem): string {
  if (metric === 'bmi' || metric === 'whr') return '';
  return metric === 'bodyFat' ? '%' : getMeasurementUnit(metric, unitSystem);
}

export function getMetricDecimalCount(metric: JournalMetric): number {
  return metric === 'bmi' || metric === 'bodyFat' ? 1 : 2;
}

/** Returns the value in display units, or null when `entry` lacks the measurements for it. */
export function getMetricValue(
  entry: JournalEntry,
  metric: JournalMetric,
  { sex, heightCm, unitSystem }: MetricContext,
): number | null {
  const { weightKg, neckCm, waistCm, hipCm } = entry;
  if (metric === 'bmi')
    return estimateBmi({ weightKg, heightCm, sex, ageYears: null })?.bmi ?? null;
  if (metric === 'whr') return estimateWhr({ waistCm, hipCm, sex })?.ratio ?? null;
  if (metric === 'bodyFat') {
    const result = estimateBodyFat({ sex, heightCm, neckCm, waistCm, hipCm });
    return result.status === 'valid' ? result.percent : null;
  }
  const value = entry[metric];
  return value === null
    ? null
    : roundMeasurement(convertFromMetric(value, getMeasurementUnit(metric, unitSystem)));
}
