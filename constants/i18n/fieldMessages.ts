import { MAX_TEXT_LENGTH } from '@/domain/limits';
import {
  parseMeasurementInput,
  usesFeetAndInches,
  type MeasurementInput,
} from '@/domain/measurementInput';
import { getDisplayRange, getMeasurementUnit, type CircumferenceKey } from '@/domain/measurements';
import { parseNumber, type NumberRule } from '@/domain/numberParsing';
import type { Sex } from '@/domain/profile';
import { splitFeetAndInches } from '@/domain/units';

import { measurements } from './en/measurements';
import { validation } from './en/validation';

export function getNumberError(text: string, rule: NumberRule, unit?: string): string | undefined {
  const { error } = parseNumber(text, rule);
  return error === null ? undefined : validation.number[error](validation.range(rule.range, unit));
}

export function getOptionalNumberError(
  text: string,
  rule: NumberRule,
  unit?: string,
): string | undefined {
  return text.trim() === '' ? undefined : getNumberError(text, rule, unit);
}

/** An empty input is not an error: no single measurement is required by any form. */
export function getMeasurementError(input: MeasurementInput): string | undefined {
  const { error } = parseMeasurementInput(input);
  if (error === null || error === 'empty') return undefined;

  const range = getDisplayRange(input.key, input.unitSystem);
  if (usesFeetAndInches(input.key, input.unitSystem)) {
    const formatHeight = (inches: number) => measurements.feetAndInches(splitFeetAndInches(inches));
    return measurements.feetAndInchesError(formatHeight(range.min), formatHeight(range.max));
  }
  const unit = getMeasurementUnit(input.key, input.unitSystem);
  return validation.number[error](validation.range(range, unit));
}

export function getLengthError(text: string, maxLength: number): string | undefined {
  const { length } = text.trim();
  return length > maxLength ? validation.textTooLong(length, maxLength) : undefined;
}

export function getNameError(name: string): string | undefined {
  if (name.trim() === '') return validation.nameRequired(MAX_TEXT_LENGTH.name);
  return getLengthError(name, MAX_TEXT_LENGTH.name);
}

export function getMeasurementSite(key: CircumferenceKey, sex: Sex | null): string {
  return key === 'waistCm' && sex !== null ? measurements.waistSites[sex] : measurements.sites[key];
}
