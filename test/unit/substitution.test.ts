import * as fc from 'fast-check';

import {
  calculateAllSubstitutions,
  calculateSubstitution,
  findBasisError,
  findMostPracticalSubstitution,
} from '@/domain/substitution';
import {
  compareFoods,
  findMainDifferences,
  hasFibreCountingConflict,
} from '@/domain/swapComparison';

import { buildProduct } from '../support/builders';

const BUTTER = { kcal100: 717, protein100: 0.85, carbs100: 0.06, fat100: 81.11 };
const YOGURT = { kcal100: 59, protein100: 10.19, carbs100: 3.6, fat100: 0.39 };
const OIL = { kcal100: 884, fat100: 100 };
const WATER = {};

function createPair(original, replacement) {
  return { original: buildProduct(original), replacement: buildProduct(replacement) };
}

function substituteByKcal(grams, originalKcal, replacementKcal) {
  return calculateSubstitution(
    createPair({ kcal100: originalKcal }, { kcal100: replacementKcal }),
    grams,
    'kcal',
  );
}

describe('replacement grams', () => {
  test.each([
    [100, 'kcal', 350, 70, 500],
    [150, 'protein', 22.5, 17.27, 195],
    [15, 'carbs', 4.1, 1, 62],
    [100, 'fat', 81.11, 0.39, 20797],
  ])(
    '%p g by %s at %p for %p is %p g',
    (grams, basis, originalValue, replacementValue, expected) => {
      const pair = createPair(
        { [`${basis}100`]: originalValue },
        { [`${basis}100`]: replacementValue },
      );
      expect(calculateSubstitution(pair, grams, basis).replacementGrams).toBe(expected);
    },
  );

  test('the same product gives the same grams on every basis', () => {
    const substitutions = calculateAllSubstitutions(createPair(BUTTER, BUTTER), 137);
    expect(substitutions.map(({ replacementGrams }) => replacementGrams)).toEqual([
      137, 137, 137, 137,
    ]);
  });

  test('a swap keeps its basis to within half a gram of the replacement', () => {
    const kcalArbitrary = fc.integer({ min: 1, max: 90_000 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 5000 }),
        kcalArbitrary,
        kcalArbitrary,
        (grams, originalKcal, replacementKcal) => {
          const { replacementGrams } = substituteByKcal(grams, originalKcal, replacementKcal);
          const kcalError = Math.abs(replacementGrams * replacementKcal - grams * originalKcal);
          expect(kcalError).toBeLessThanOrEqual(0.5 * replacementKcal + 1e-6);
        },
      ),
    );
  });
});

describe('unusable bases', () => {
  test.each([
    ['the replacement lacks it', BUTTER, OIL, 'protein', 'replacementLacksBasis'],
    ['both lack it', OIL, OIL, 'protein', 'replacementLacksBasis'],
    ['only the original lacks it', OIL, BUTTER, 'protein', 'originalLacksBasis'],
    ['the replacement is water', BUTTER, WATER, 'kcal', 'noUsableBasis'],
    ['the original is water', WATER, BUTTER, 'kcal', 'noUsableBasis'],
  ])('names the cause when %s', (_description, original, replacement, basis, expected) => {
    expect(findBasisError(createPair(original, replacement), basis)).toBe(expected);
  });

  test('an original without the basis gives no result rather than 0 g', () => {
    expect(calculateSubstitution(createPair(OIL, BUTTER), 100, 'protein')).toBeNull();
  });

  test('only the bases that both foods have are offered', () => {
    expect(
      calculateAllSubstitutions(createPair(BUTTER, OIL), 100).map(({ basis }) => basis),
    ).toEqual(['kcal', 'fat']);
  });
});

describe('impractical amounts', () => {
  test.each([
    [10, 25, 884, 'belowMinimum'],
    [1, 50, 100, 'inRange'],
    [5000, 100, 100, 'inRange'],
    [5000, 100.02, 100, 'aboveMaximum'],
  ])('%p g at %p kcal for %p kcal is %s', (grams, originalKcal, replacementKcal, expected) => {
    expect(substituteByKcal(grams, originalKcal, replacementKcal).rangeStatus).toBe(expected);
  });

  test.each([
    [300, 100, 'increase'],
    [299, 100, null],
    [100, 299, null],
    [100, 300, 'decrease'],
  ])('%p kcal for %p kcal has the bulk change %p', (originalKcal, replacementKcal, expected) => {
    expect(substituteByKcal(200, originalKcal, replacementKcal).bulkChange).toBe(expected);
  });

  test('butter for yogurt is most practical by kcal', () => {
    expect(findMostPracticalSubstitution(createPair(BUTTER, YOGURT), 100)).toMatchObject({
      basis: 'kcal',
      replacementGrams: 1215,
    });
  });
});

describe('comparison', () => {
  const findNutrient = (comparisons, name) => comparisons.find(({ nutrient }) => nutrient === name);

  test('differences come from the rounded grams', () => {
    // 81 g of oil is 716.04 kcal.
    expect(findNutrient(compareFoods(createPair(BUTTER, OIL), 100, 81), 'kcal')).toMatchObject({
      before: 717,
      after: 716,
      difference: -1,
    });
  });

  test('an unknown value has no difference', () => {
    const comparisons = compareFoods(createPair({ fibre100: 2 }, { fibre100: null }), 100, 100);
    expect(findNutrient(comparisons, 'fibre')).toMatchObject({
      before: 2,
      after: null,
      difference: null,
    });
  });

  test('main differences are ordered by share of a daily intake', () => {
    const comparisons = compareFoods(
      createPair({ carbs100: 20 }, { protein100: 10, fat100: 0.1 }),
      100,
      100,
    );
    expect(findMainDifferences(comparisons, 'kcal')).toEqual([
      { nutrient: 'protein', difference: 10 },
      { nutrient: 'carbs', difference: -20 },
    ]);
  });
});

describe('fibre counting', () => {
  const labelProduct = buildProduct({ carbs100: 50 });
  const createBasicFood = (fibre100) =>
    buildProduct({ usdaNumber: '16070', carbs100: 23, fibre100 });

  test.each([
    ['fibre is a tenth of the carbohydrate', createBasicFood(2.3), labelProduct, 'carbs', true],
    ['fibre is under a tenth', createBasicFood(2.2), labelProduct, 'carbs', false],
    ['the basis is not carbohydrate', createBasicFood(8), labelProduct, 'kcal', false],
    ['both foods are basic', createBasicFood(8), createBasicFood(8), 'carbs', false],
  ])('when %s', (_description, original, replacement, basis, expected) => {
    expect(hasFibreCountingConflict(original, replacement, basis)).toBe(expected);
  });
});
