import type { CalculatorTapeKey } from './bodyValues';
import { getMeasurementUnit } from './measurements';
import type { Sex } from './profile';
import { roundDown, roundTo } from './rounding';
import { convertFromMetric, convertToMetric, type UnitSystem } from './units';

/** The male formula ignores `hipCm`. */
export type TapeMeasurements = {
  sex: Sex;
  heightCm: number;
  neckCm: number;
  waistCm: number;
  hipCm: number;
};

export type BodyFatInput = { [Key in keyof TapeMeasurements]: TapeMeasurements[Key] | null };

export type BodyFatError =
  'neckTooSmall' | 'neckTooLarge' | 'waistNotAboveNeck' | 'resultTooLow' | 'resultTooHigh';

export type BodyFatEstimate = {
  status: 'valid';
  /** Rounded to one decimal. */
  percent: number;
  measurements: TapeMeasurements;
};

export type BodyFatResult =
  BodyFatEstimate | { status: 'incomplete' } | { status: 'invalid'; error: BodyFatError };

/** Standard error of estimate against underwater weighing (Hodgdon and Beckett, 1984). */
export const TYPICAL_ERROR_POINTS: Record<Sex, number> = { male: 3.5, female: 3.7 };

// A neck outside this range is almost always inches typed as centimetres, or the reverse.
const MIN_NECK_CM = 23;
const MAX_NECK_CM = 75;
const MIN_PERCENT: Record<Sex, number> = { male: 2, female: 5 };
const MAX_PERCENT = 75;
const WAIST_SEARCH_STEP = 0.1;

/** The unrounded US Navy formula, without any plausibility check. */
export function calculateNavyPercent(measurements: TapeMeasurements): number {
  const { sex, heightCm, neckCm, waistCm, hipCm } = measurements;
  const bodyDensity =
    sex === 'male'
      ? 1.0324 - 0.19077 * Math.log10(waistCm - neckCm) + 0.15456 * Math.log10(heightCm)
      : 1.29579 - 0.35004 * Math.log10(waistCm + hipCm - neckCm) + 0.221 * Math.log10(heightCm);
  return 495 / bodyDensity - 450;
}

export function getBodyFatSites(sex: Sex | null): CalculatorTapeKey[] {
  return sex === 'female' ? ['neckCm', 'waistCm', 'hipCm'] : ['neckCm', 'waistCm'];
}

export function estimateBodyFat(input: BodyFatInput): BodyFatResult {
  const { sex, heightCm, neckCm, waistCm } = input;
  const hipCm = sex === 'male' ? 0 : input.hipCm;

  // These checks need neither sex nor height, so they run on a partly filled form.
  if (neckCm !== null && neckCm < MIN_NECK_CM) return { status: 'invalid', error: 'neckTooSmall' };
  if (neckCm !== null && waistCm !== null && waistCm <= neckCm) {
    return { status: 'invalid', error: 'waistNotAboveNeck' };
  }
  if (neckCm !== null && neckCm > MAX_NECK_CM) return { status: 'invalid', error: 'neckTooLarge' };
  if (sex === null || heightCm === null || neckCm === null || waistCm === null || hipCm === null) {
    return { status: 'incomplete' };
  }

  const measurements = { sex, heightCm, neckCm, waistCm, hipCm };
  const percent = roundTo(calculateNavyPercent(measurements), 1);
  if (percent < MIN_PERCENT[sex]) return { status: 'invalid', error: 'resultTooLow' };
  if (percent > MAX_PERCENT) return { status: 'invalid', error: 'resultTooHigh' };
  return { status: 'valid', percent, measurements };
}

/** `weight` is in any unit. The two parts are rounded to one decimal and add up to it. */
export function splitBodyMass(weight: number, percent: number): { fat: number; lean: number } {
  const fat = roundTo((weight * percent) / 100, 1);
  return { fat, lean: roundTo(weight - fat, 1) };
}

/**
 * The largest waist, in centimetres, whose rounded result is under `percentLimit`.
 * It is searched in display units, so that typing the value shown gives the promised category.
 * Null when no waist larger than the neck is enough.
 */
export function findWaistBelowPercent(
  measurements: TapeMeasurements,
  percentLimit: number,
  unitSystem: UnitSystem,
): number | null {
  const unit = getMeasurementUnit('waistCm', unitSystem);
  let displayWaist = roundDown(convertFromMetric(measurements.waistCm, unit), 1);

  while (convertToMetric(displayWaist, unit) > measurements.neckCm) {
    const waistCm = convertToMetric(displayWaist, unit);
    const percent = roundTo(calculateNavyPercent({ ...measurements, waistCm }), 1);
    if (percent < percentLimit) return waistCm;
    displayWaist = roundTo(displayWaist - WAIST_SEARCH_STEP, 1);
  }
  return null;
}
