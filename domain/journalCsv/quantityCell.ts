import { parseNumber, type NumberRule } from '../numberParsing';
import type { Unit } from '../units';
import { normalizeCell } from './cellText';
import { parseUnit } from './unitNames';

export type Quantity = { value: number; unit: Unit | null };

const QUANTITY_PATTERN = /^([+-]?[\d.,]+)(e[+-]?\d{1,2})?\s*(\D*)$/i;

// The range is checked after conversion. No body measurement reaches 1,000 in any unit.
const UNBOUNDED_RULE: NumberRule = {
  range: { min: -Infinity, max: Infinity },
  allowsThreeDecimals: true,
};

/** Parses a number with an optional unit, such as "80,4" or "176.4 lbs". */
export function parseQuantity(cell: string): Quantity | null {
  const match = QUANTITY_PATTERN.exec(normalizeCell(cell));
  if (!match) return null;

  const [, mantissaText = '', exponentText = '', unitText = ''] = match;
  const mantissa = parseNumber(mantissaText, UNBOUNDED_RULE).value;
  if (mantissa === null) return null;

  const value = Number(`${mantissa}${exponentText}`);
  if (unitText === '') return { value, unit: null };

  const unit = parseUnit(unitText);
  return unit && { value, unit };
}
