import { roundDown, roundTo, roundUp } from '@/domain/rounding';

test.each([
  [15 * 4.1, 0, 62],
  [1.005, 2, 1.01],
  [61.4999, 0, 61],
  [78.3 - 80.1, 1, -1.8],
  [-2.5, 0, -3],
  [-0.04, 1, 0],
])('roundTo(%p, %p) is %p', (value, decimalCount, expected) => {
  expect(roundTo(value, decimalCount)).toBe(expected);
});

test('roundDown ignores floating-point error below a step', () => {
  expect(roundDown(0.7 + 0.1, 1)).toBe(0.8);
});

test('roundUp ignores floating-point error above a step', () => {
  expect(roundUp(0.1 + 0.2, 1)).toBe(0.3);
});
