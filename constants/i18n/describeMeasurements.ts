import type { JournalMeasurements } from '@/domain/journalEntry';
import { CIRCUMFERENCE_KEYS, type JournalMeasurementKey } from '@/domain/measurements';
import type { UnitSystem } from '@/domain/units';

import { measurements } from './en/measurements';
import { formatMeasurement } from './format';

/** For example "Waist 90 cm". */
export function describeMeasurement(
  key: JournalMeasurementKey,
  metricValue: number,
  unitSystem: UnitSystem,
): string {
  return `${measurements.labels[key]} ${formatMeasurement(key, metricValue, unitSystem)}`;
}

export function describeCircumferences(
  values: JournalMeasurements,
  unitSystem: UnitSystem,
): string[] {
  return CIRCUMFERENCE_KEYS.flatMap((key) => {
    const value = values[key];
    return value === null ? [] : describeMeasurement(key, value, unitSystem);
  });
}
