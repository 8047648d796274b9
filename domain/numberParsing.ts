import { isInRange, type Range } from './limits';

export type NumberError = 'empty' | 'malformed' | 'ambiguous' | 'notInteger' | 'outOfRange';

export type ParsedNumber = { value: number; error: null } | { value: null; error: NumberError };

export type NumberRule = {
  range: Range;
  isInteger?: boolean;
  /** Reads "80.400" as 80.4. Set it only where a value in the thousands is implausible. */
  allowsThreeDecimals?: boolean;
};

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SPACE_GROUPED_PATTERN = /^([1-9]\d{0,2})\s(\d{3}(?:[.,]\d*)?)$/;

export function createNumberError(error: NumberError): ParsedNumber {
  return { value: null, error };
}

/** Parses typed text. The decimal separator is a point or a comma. */
export function parseNumber(text: string, rule: NumberRule): ParsedNumber {
  const numberText = text.trim().replace(SPACE_GROUPED_PATTERN, '$1$2');
  if (numberText === '') return createNumberError('empty');
  if (!DECIMAL_PATTERN.test(numberText)) return createNumberError('malformed');
  if (!rule.allowsThreeDecimals && THOUSANDS_PATTERN.test(numberText)) {
    return createNumberError('ambiguous');
  }

  const value = Number(numberText.replace(',', '.'));
  if (rule.isInteger && !Number.isInteger(value)) return createNumberError('notInteger');
  if (!isInRange(value, rule.range)) return createNumberError('outOfRange');
  return { value, error: null };
}
