import * as fc from 'fast-check';

import { calculateNavyPercent, estimateBodyFat, splitBodyMass } from '@/domain/bodyFat';

const EMPTY_INPUT = { sex: null, heightCm: null, neckCm: null, waistCm: null, hipCm: null };

function estimateFromTape(sex, heightCm, neckCm, waistCm, hipCm = null) {
  return estimateBodyFat({ sex, heightCm, neckCm, waistCm, hipCm });
}

test.each([
  [['male', 180, 38, 85], 16.1],
  [['male', 180, 38, 87.5], 18],
  [['male', 180, 38, 93], 21.9],
  [['female', 165, 33, 80, 103], 33.3],
  [['female', 170, 32, 58, 82], 9.6],
  [['male', 72 * 2.54, 15.2 * 2.54, 40.2 * 2.54], 26.8],
])('%j gives %p percent', (tape, expected) => {
  expect(estimateFromTape(...tape).percent).toBe(expected);
});

// Hodgdon and Beckett 1984, NHRC report 84-11, appendix A: men with a 15 in neck.
test.each([
  [60, 30, 13],
  [60, 45, 40],
  [64.5, 35, 22],
  [67, 33, 17],
])('height %p in and waist %p in match the printed %p percent', (height, waist, expected) => {
  const tape = { sex: 'male', heightCm: height * 2.54, neckCm: 38.1, waistCm: waist * 2.54 };
  expect(calculateNavyPercent(tape)).toBeCloseTo(expected, 0);
});

test.each([
  [['male', 180, 40, 38], 'waistNotAboveNeck'],
  [['male', 180, 40, 40], 'waistNotAboveNeck'],
  [['female', 165, 40, 38, 140], 'waistNotAboveNeck'],
  [['male', 180, 40, 41], 'resultTooLow'],
  [['female', 170, 32, 52, 78], 'resultTooLow'],
  [['male', 180, 17, 50], 'neckTooSmall'],
  [['male', 180, 22.9, 85], 'neckTooSmall'],
  [['male', 180, 38 * 2.54, 85 * 2.54], 'neckTooLarge'],
  [['male', 150, 30, 250], 'resultTooHigh'],
])('%j is rejected as %s without a number', (tape, error) => {
  expect(estimateFromTape(...tape)).toEqual({ status: 'invalid', error });
});

/** Solves the spec's formula for the waist, at a height of 170 cm, neck 35 cm and hips 95 cm. */
function solveWaistForPercent(sex, percent) {
  const density = 495 / (percent + 450);
  return sex === 'male'
    ? 10 ** ((1.0324 + 0.15456 * Math.log10(170) - density) / 0.19077) + 35
    : 10 ** ((1.29579 + 0.221 * Math.log10(170) - density) / 0.35004) + 35 - 95;
}

test.each([
  ['male', 1.9, 'invalid'],
  ['male', 2, 'valid'],
  ['female', 4.9, 'invalid'],
  ['female', 5, 'valid'],
  ['female', 75, 'valid'],
  ['female', 75.1, 'invalid'],
])('a %s result of %p percent is %s', (sex, percent, expected) => {
  expect(estimateFromTape(sex, 170, 35, solveWaistForPercent(sex, percent), 95).status).toBe(
    expected,
  );
});

test('a neck of exactly 23 cm is accepted', () => {
  expect(estimateFromTape('male', 180, 23, 85).status).toBe('valid');
});

test('a waist under the neck is rejected before sex and height are set', () => {
  expect(estimateBodyFat({ ...EMPTY_INPUT, neckCm: 40, waistCm: 38 }).error).toBe(
    'waistNotAboveNeck',
  );
});

test('no sex is assumed', () => {
  expect(estimateFromTape(null, 180, 38, 85, 100).status).toBe('incomplete');
});

test('a woman needs a hip measurement', () => {
  expect(estimateFromTape('female', 165, 33, 80).status).toBe('incomplete');
});

test('a hip measurement does not affect a man', () => {
  expect(estimateFromTape('male', 180, 38, 85, 140).percent).toBe(16.1);
});

test('80 kg at 16.1 percent is 12.9 kg fat and 67.1 kg lean', () => {
  expect(splitBodyMass(80, 16.1)).toEqual({ fat: 12.9, lean: 67.1 });
});

describe('properties', () => {
  const createDecimal = (min, max) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
  const tapeArbitrary = fc.record({
    sex: fc.constantFrom('male', 'female'),
    heightCm: createDecimal(100, 250),
    neckCm: fc.oneof(createDecimal(10, 250), createDecimal(23, 55)),
    waistCm: createDecimal(10, 250),
    hipCm: createDecimal(10, 250),
  });

  test('an accepted result is a possible percentage', () => {
    fc.assert(
      fc.property(tapeArbitrary, (tape) => {
        const result = estimateBodyFat(tape);
        fc.pre(result.status === 'valid');
        expect(result.percent).toBeGreaterThanOrEqual(tape.sex === 'male' ? 2 : 5);
        expect(result.percent).toBeLessThanOrEqual(75);
      }),
    );
  });

  test('body fat rises with the waist', () => {
    fc.assert(
      fc.property(tapeArbitrary, createDecimal(1, 30), (tape, increaseCm) => {
        fc.pre(tape.waistCm > tape.neckCm);
        const largerTape = { ...tape, waistCm: tape.waistCm + increaseCm };
        expect(calculateNavyPercent(largerTape)).toBeGreaterThan(calculateNavyPercent(tape));
      }),
    );
  });
});
