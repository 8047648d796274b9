import { isInRange } from './limits';
import {
  getMeasurementUnit,
  getMetricRange,
  roundMeasurement,
  type MeasurementKey,
} from './measurements';
import {
  createNumberError,
  parseNumber,
  type NumberRule,
  type ParsedNumber,
} from './numberParsing';
import {
  convertFromMetric,
  convertToMetric,
  INCHES_PER_FOOT,
  splitFeetAndInches,
  type UnitSystem,
} from './units';

/** The form state of one body measurement. */
export type MeasurementInput = {
  key: MeasurementKey;
  unitSystem: UnitSystem;
  /** The value in display units, or the feet of an imperial height. */
  text: string;
  /** The inches of an imperial height. Otherwise empty. */
  inchesText: string;
  /** The exact metric value until the text is edited, so that display rounding causes no drift. */
  uneditedValue: number | null;
};

const NON_NEGATIVE_RULE: NumberRule = {
  range: { min: 0, max: Infinity },
  allowsThreeDecimals: true,
};

export function usesFeetAndInches(key: MeasurementKey, unitSystem: UnitSystem): boolean {
  return key === 'heightCm' && unitSystem === 'imperial';
}

export function createMeasurementInput(
  key: MeasurementKey,
  metricValue: number | null,
  unitSystem: UnitSystem,
): MeasurementInput {
  const input = { key, unitSystem, text: '', inchesText: '', uneditedValue: metricValue };
  if (metricValue === null) return input;

  const unit = getMeasurementUnit(key, unitSystem);
  const displayValue = roundMeasurement(convertFromMetric(metricValue, unit));
  if (!usesFeetAndInches(key, unitSystem)) return { ...input, text: String(displayValue) };

  const { feet, inches } = splitFeetAndInches(displayValue);
  return { ...input, text: String(feet), inchesText: String(inches) };
}

export function editMeasurementInput(
  input: MeasurementInput,
  edit: { text: string } | { inchesText: string },
): MeasurementInput {
  return { ...input, ...edit, uneditedValue: null };
}

function parseTotalInches(feetText: string, inchesText: string): ParsedNumber {
  // "5.9" feet could mean 5 ft 9 in or 5 ft 10.8 in, so feet must be an integer.
  const feet = parseNumber(feetText, { ...NON_NEGATIVE_RULE, isInteger: true });
  const inches = parseNumber(inchesText, NON_NEGATIVE_RULE);
  if (feet.error === 'empty') return inches;
  if (feet.error !== null) return feet;
  if (inches.error !== null && inches.error !== 'empty') return inches;

  const extraInches = inches.value ?? 0;
  if (feet.value > 0 && extraInches >= INCHES_PER_FOOT) return createNumberError('outOfRange');
  return { value: feet.value * INCHES_PER_FOOT + extraInches, error: null };
}

/** Returns the metric value. */
export function parseMeasurementInput(input: MeasurementInput): ParsedNumber {
  const { key, unitSystem, text, inchesText, uneditedValue } = input;
  if (uneditedValue !== null) return { value: uneditedValue, error: null };

  const parsed = usesFeetAndInches(key, unitSystem)
    ? parseTotalInches(text, inchesText)
    : parseNumber(text, NON_NEGATIVE_RULE);
  if (parsed.error !== null) return parsed;

  const metricValue = convertToMetric(parsed.value, getMeasurementUnit(key, unitSystem));
  if (!isInRange(metricValue, getMetricRange(key))) return createNumberError('outOfRange');
  return { value: metricValue, error: null };
}

/** Converts a valid value. Invalid text is kept as typed. */
export function changeInputUnitSystem(
  input: MeasurementInput,
  unitSystem: UnitSystem,
): MeasurementInput {
  const { value } = parseMeasurementInput(input);
  if (value === null) return { ...input, unitSystem };
  return createMeasurementInput(input.key, value, unitSystem);
}
