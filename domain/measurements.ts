import { LIMITS, type Range } from './limits';
import { roundDown, roundTo, roundUp } from './rounding';
import { convertFromMetric, UNITS, type Dimension, type Unit, type UnitSystem } from './units';

export const CIRCUMFERENCE_KEYS = [
  'neckCm',
  'chestCm',
  'armCm',
  'waistCm',
  'hipCm',
  'thighCm',
  'calfCm',
] as const;
export type CircumferenceKey = (typeof CIRCUMFERENCE_KEYS)[number];

export const JOURNAL_MEASUREMENT_KEYS = ['weightKg', ...CIRCUMFERENCE_KEYS] as const;
export type JournalMeasurementKey = (typeof JOURNAL_MEASUREMENT_KEYS)[number];

export type MeasurementKey = JournalMeasurementKey | 'heightCm';

export function getMeasurementDimension(key: MeasurementKey): Dimension {
  return key === 'weightKg' ? 'mass' : 'length';
}

export function getMeasurementUnit(key: MeasurementKey, unitSystem: UnitSystem): Unit {
  return UNITS[unitSystem][getMeasurementDimension(key)];
}

export function getMetricRange(key: MeasurementKey): Range {
  return key === 'weightKg' || key === 'heightCm' ? LIMITS[key] : LIMITS.circumferenceCm;
}

/** The valid range in display units, rounded inward so that both stated ends are valid. */
export function getDisplayRange(key: MeasurementKey, unitSystem: UnitSystem): Range {
  const unit = getMeasurementUnit(key, unitSystem);
  const { min, max } = getMetricRange(key);
  return {
    min: roundUp(convertFromMetric(min, unit), 1),
    max: roundDown(convertFromMetric(max, unit), 1),
  };
}

/** Keeps a typed second decimal (33.25 in) and drops a converted one (176.37 lb). */
export function roundMeasurement(displayValue: number): number {
  const isExactAtTwoDecimals = roundTo(displayValue, 2) === roundTo(displayValue, 6);
  return roundTo(displayValue, isExactAtTwoDecimals ? 2 : 1);
}
