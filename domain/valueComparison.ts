import { roundTo } from './rounding';

/** Values are rounded for display. Null means unknown. */
export type ValueComparison = {
  before: number | null;
  after: number | null;
  difference: number | null;
};

/** Subtracts the rounded values, which keeps the three numbers on screen consistent. */
export function compareValues(
  exactBefore: number | null,
  exactAfter: number | null,
  decimalCount: number,
): ValueComparison {
  const before = exactBefore === null ? null : roundTo(exactBefore, decimalCount);
  const after = exactAfter === null ? null : roundTo(exactAfter, decimalCount);
  const isKnown = before !== null && after !== null;
  return { before, after, difference: isKnown ? roundTo(after - before, decimalCount) : null };
}
