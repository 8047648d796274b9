import { estimateBmi, getNormalWeightRange } from '@/domain/bmi';
import { getLatestBodyValues } from '@/domain/bodyValues';
import { estimateCalories } from '@/domain/calories';
import { estimateWhr } from '@/domain/waistHipRatio';

import { buildEntry } from '../support/builders';

describe('BMI', () => {
  // At 200 cm the weight is four times the BMI.
  const classifyBmi = (bmi, sex = null, ageYears = null) =>
    estimateBmi({ weightKg: bmi * 4, heightCm: 200, sex, ageYears }).category;

  test.each([
    [65, 170, 22.5, 'normal'],
    [72.2, 170, 25, 'overweight'],
    [64, 160, 25, 'overweight'],
  ])('%p kg at %p cm is %p, %s', (weightKg, heightCm, bmi, category) => {
    expect(estimateBmi({ weightKg, heightCm, sex: null, ageYears: null })).toMatchObject({
      bmi,
      category,
    });
  });

  describe.each([
    [null, null, [18.5, 25, 30]],
    ['male', 18, [18.5, 25, 30]],
    ['male', 15, [16.3, 23.1, 27.4]],
    ['male', 16, [16.7, 23.9, 28.3]],
    ['male', 17, [17.1, 24.6, 29.0]],
    ['female', 15, [16.0, 23.8, 28.6]],
    ['female', 16, [16.3, 24.3, 29.1]],
    ['female', 17, [16.4, 24.6, 29.4]],
  ])('for sex %p and age %p', (sex, ageYears, cutoffs) => {
    test('each category begins at its cut-off', () => {
      expect(cutoffs.map((bmi) => classifyBmi(bmi, sex, ageYears))).toEqual([
        'normal',
        'overweight',
        'obese',
      ]);
    });

    test('a tenth under each cut-off is the lower category', () => {
      expect(cutoffs.map((bmi) => classifyBmi(bmi - 0.1, sex, ageYears))).toEqual([
        'underweight',
        'normal',
        'overweight',
      ]);
    });
  });

  test('an adolescent of unknown sex has no category', () => {
    expect(classifyBmi(24, null, 16)).toBeNull();
  });

  test('the normal range at 170 cm is the weights that show as 18.5 to 24.9', () => {
    const { bands } = estimateBmi({ weightKg: 65, heightCm: 170, sex: null, ageYears: null });
    // 18.45 * 2.89 = 53.32 and 24.95 * 2.89 = 72.11.
    expect(getNormalWeightRange(170, bands, 'kg')).toEqual({ min: 53.4, max: 72.1 });
  });
});

describe('WHR', () => {
  test.each([
    ['male', 95, 100, 0.95, 'highRisk'],
    ['male', 90.4, 100, 0.9, 'lowRisk'],
    ['male', 90.5, 100, 0.91, 'highRisk'],
    ['female', 71.4, 84, 0.85, 'lowRisk'],
    ['female', 86, 100, 0.86, 'highRisk'],
    [null, 86, 100, 0.86, null],
  ])('sex %p with %p / %p is %p, %p', (sex, waistCm, hipCm, ratio, category) => {
    expect(estimateWhr({ sex, waistCm, hipCm })).toEqual({ ratio, category });
  });

  test.each([
    [34, 100],
    [86, 40],
  ])('%p / %p mixes units and has no result', (waistCm, hipCm) => {
    expect(estimateWhr({ sex: 'male', waistCm, hipCm })).toBeNull();
  });
});

describe('calories', () => {
  const woman = {
    sex: 'female',
    ageYears: 30,
    heightCm: 165,
    weightKg: 60,
    activity: 3,
    goal: 'lose',
  };
  const smallOlderWoman = { ...woman, ageYears: 70, heightCm: 150, weightKg: 45, activity: 1 };

  test('the worked example gives BMR 1320, TDEE 2046 and target 1546', () => {
    expect(estimateCalories(woman)).toMatchObject({
      bmrKcal: 1320,
      tdeeKcal: 2046,
      targetKcal: 1546,
    });
  });

  // BMR is 800 + 1125 - 150 + 5 = 1780.
  test.each([
    [1, 2136],
    [2, 2448],
    [3, 2759],
    [4, 3071],
    [5, 3382],
  ])('activity level %i gives a man a TDEE of %i', (activity, expected) => {
    expect(
      estimateCalories({ ...woman, sex: 'male', heightCm: 180, weightKg: 80, activity }).tdeeKcal,
    ).toBe(expected);
  });

  test.each([
    ['gain', 2346],
    ['maintain', 2046],
    [null, 2046],
  ])('the goal %p gives a target of %i', (goal, expected) => {
    expect(estimateCalories({ ...woman, goal }).targetKcal).toBe(expected);
  });

  test('a 500 kcal deficit is 3,500 / 7,700 kg a week', () => {
    expect(estimateCalories(woman).weeklyChangeKg).toBeCloseTo(-0.4545, 4);
  });

  test('a floor above the TDEE promises no loss', () => {
    expect(estimateCalories(smallOlderWoman)).toMatchObject({
      tdeeKcal: 1052,
      targetKcal: 1200,
      isRaisedToFloor: true,
      weeklyChangeKg: null,
    });
  });

  test.each(['lose', 'maintain', 'gain'])('the floor for men applies to the goal %s', (goal) => {
    expect(
      estimateCalories({ ...smallOlderWoman, sex: 'male', ageYears: 95, goal }).targetKcal,
    ).toBe(1500);
  });

  test('an underweight person gets maintenance instead of a deficit', () => {
    const input = { ...woman, ageYears: 25, heightCm: 170, weightKg: 48, activity: 2 };
    expect(estimateCalories(input)).toMatchObject({
      targetKcal: 1728,
      deficitRestriction: 'underweight',
    });
  });

  test.each([
    [17, 0],
    [18, 500],
  ])('at age %i the deficit is %i', (ageYears, expected) => {
    const { tdeeKcal, targetKcal } = estimateCalories({ ...woman, ageYears });
    expect(tdeeKcal - targetKcal).toBe(expected);
  });

  test.each(['sex', 'ageYears', 'heightCm', 'weightKg', 'activity'])(
    'there is no result without %s',
    (key) => {
      expect(estimateCalories({ ...woman, [key]: null })).toBeNull();
    },
  );
});

test('a weight-only entry does not blank an earlier waist', () => {
  const entries = [
    buildEntry('2026-03-08', { weightKg: 79 }),
    buildEntry('2026-03-01', { weightKg: 80, waistCm: 90 }),
  ];
  expect(getLatestBodyValues(null, entries, '2026-03-08')).toMatchObject({
    weightKg: 79,
    waistCm: 90,
  });
});
