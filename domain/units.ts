import { roundTo } from './rounding';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export type Dimension = 'mass' | 'length';
export type Unit = 'kg' | 'lb' | 'cm' | 'in';

export const INCHES_PER_FOOT = 12;

// Both imperial factors are exact by definition.
const METRIC_FACTORS: Record<Unit, number> = { kg: 1, lb: 0.45359237, cm: 1, in: 2.54 };

export const UNITS: Record<UnitSystem, Record<Dimension, Unit>> = {
  metric: { mass: 'kg', length: 'cm' },
  imperial: { mass: 'lb', length: 'in' },
};

export function convertToMetric(value: number, unit: Unit): number {
  return value * METRIC_FACTORS[unit];
}

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / METRIC_FACTORS[unit];
}

export function splitFeetAndInches(totalInches: number): { feet: number; inches: number } {
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  return { feet, inches: roundTo(totalInches - feet * INCHES_PER_FOOT, 2) };
}
