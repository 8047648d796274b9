import { estimateBodyFat } from '@/domain/bodyFat';
import {
  classifyByAge,
  classifyBySex,
  findHealthyWaist,
  getBodyFatCaution,
  getBodyFatNotes,
} from '@/domain/bodyFatCategories';

/** Both sides of every edge: [percent, expected category]. */
function createEdgeCases(edges, categories) {
  return edges.flatMap((edge, index) => [
    [(edge * 10 - 1) / 10, categories[index]],
    [edge, categories[index + 1]],
  ]);
}

describe.each([
  ['male', [2, 6, 14, 18, 25]],
  ['female', [10, 14, 21, 25, 32]],
])('the category for a %s', (sex, edges) => {
  const categories = ['belowEssential', 'essential', 'athletes', 'fitness', 'average', 'obese'];

  test.each(createEdgeCases(edges, categories))('at %p is %s', (percent, expected) => {
    expect(classifyBySex(percent, sex)).toBe(expected);
  });
});

describe.each([
  ['male', 15, [10, 21, 25]],
  ['male', 16, [10, 20, 24]],
  ['male', 17, [10, 20, 24]],
  ['male', 18, [8, 20, 25]],
  ['male', 39, [8, 20, 25]],
  ['male', 40, [11, 22, 28]],
  ['male', 59, [11, 22, 28]],
  ['male', 60, [13, 25, 30]],
  ['male', 100, [13, 25, 30]],
  ['female', 15, [16, 30, 34]],
  ['female', 16, [16, 30, 34]],
  ['female', 17, [15, 30, 34]],
  ['female', 18, [21, 33, 39]],
  ['female', 39, [21, 33, 39]],
  ['female', 40, [23, 34, 40]],
  ['female', 59, [23, 34, 40]],
  ['female', 60, [24, 36, 42]],
  ['female', 100, [24, 36, 42]],
])('the category for a %s aged %i', (sex, ageYears, edges) => {
  test.each(createEdgeCases(edges, ['low', 'healthy', 'high', 'veryHigh']))(
    'at %p is %s',
    (percent, expected) => {
      expect(classifyByAge(percent, sex, ageYears)).toBe(expected);
    },
  );
});

test.each([
  [39, 'high'],
  [40, 'healthy'],
])('21.9 percent for a man aged %i is %s', (ageYears, expected) => {
  expect(classifyByAge(21.9, 'male', ageYears)).toBe(expected);
});

test.each([
  [21.9, 'male', 40, []],
  [21.9, 'male', 41, ['ageAbove40']],
  [33.3, 'female', 65, ['obeseButHealthy', 'ageAbove40']],
  [18, 'female', 30, ['fitButLow']],
  [22, 'female', 40, ['fitButLow']],
  [16, 'male', 17, ['adolescent']],
  [16, 'male', 18, ['nearestAgeBand']],
  [16, 'male', 19, ['nearestAgeBand']],
  [16, 'male', 20, []],
  [16, 'male', 79, ['ageAbove40']],
  [16, 'male', 80, ['nearestAgeBand', 'ageAbove40']],
])('%p percent for a %s aged %i has the notes %j', (percent, sex, ageYears, expected) => {
  expect(getBodyFatNotes(percent, sex, ageYears)).toEqual(expected);
});

test.each([
  [9.6, 'female', 'belowEssential'],
  [13.9, 'female', 'essential'],
  [14, 'female', null],
  [5.9, 'male', 'essential'],
  [60, 'male', null],
  [60.1, 'male', 'aboveReliableRange'],
])('%p percent for a %s has the caution %p', (percent, sex, expected) => {
  expect(getBodyFatCaution(percent, sex)).toBe(expected);
});

describe('findHealthyWaist', () => {
  const highEstimate = estimateBodyFat({ sex: 'male', heightCm: 180, neckCm: 38, waistCm: 93 });
  // The formula solved for 19.95 percent, the lowest value that shows as 20.0.
  const limitWaistCm = 10 ** ((1.0324 + 0.15456 * Math.log10(180) - 495 / 469.95) / 0.19077) + 38;

  test('returns the last tenth of a centimetre inside the healthy range', () => {
    expect(findHealthyWaist(highEstimate, 30, 'metric')).toBe(Math.floor(limitWaistCm * 10) / 10);
  });

  test('returns the last tenth of an inch inside the healthy range', () => {
    const expectedInches = Math.floor((limitWaistCm / 2.54) * 10) / 10;
    expect(findHealthyWaist(highEstimate, 30, 'imperial') / 2.54).toBeCloseTo(expectedInches, 6);
  });

  test.each([
    ['an adolescent', 17],
    ['an unknown age', null],
    ['an age at which the result is healthy', 40],
  ])('returns null for %s', (_description, ageYears) => {
    expect(findHealthyWaist(highEstimate, ageYears, 'metric')).toBeNull();
  });

  test('does not propose an unhealthily small waist for wide hips', () => {
    const estimate = estimateBodyFat({
      sex: 'female',
      heightCm: 160,
      neckCm: 34,
      waistCm: 110,
      hipCm: 135,
    });
    expect(findHealthyWaist(estimate, 30, 'metric')).toBe('unrealistic');
  });
});
