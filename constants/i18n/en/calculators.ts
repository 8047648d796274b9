import type { BodyCategory } from '@/constants/categoryTones';
import type { BodyValues } from '@/domain/bodyValues';
import type { DeficitRestriction } from '@/domain/calories';
import type { Goal, Sex } from '@/domain/profile';
import type { WhrCategory } from '@/domain/waistHipRatio';

import { formatList } from '../format';

export const SEX_GROUPS: Record<Sex, string> = { female: 'women', male: 'men' };

function describeFloor(kcal: number): string {
  return `${kcal} kcal is the floor: the least that is advised without medical supervision.`;
}

export const calculators = {
  subtitle: 'Your numbers, kept on this device.',
  profileBanner: 'Fill in your profile to pre-fill calculators',
  age: 'Age',
  ageUnit: 'years',
  fromProfile: 'from profile',
  fromToday: 'from today',
  fromDate: (date: string) => `from ${date}`,
  errorTitle: 'Check measurements',
  invalidPrompt: (inputNames: string[]) =>
    `Finish or check your ${formatList(inputNames)} to see the result.`,
  missingPrompt: (inputNames: string[]) => `Add your ${formatList(inputNames)} to see the result.`,
  inputNames: {
    sex: 'sex',
    ageYears: 'age',
    heightCm: 'height',
    weightKg: 'weight',
    neckCm: 'neck',
    waistCm: 'waist',
    hipCm: 'hips',
    activity: 'activity level',
    goal: 'goal',
  } satisfies Record<keyof BodyValues, string>,
  categories: {
    underweight: 'Underweight',
    normal: 'Normal',
    overweight: 'Overweight',
    obese: 'Obese',
    belowEssential: 'Below essential',
    essential: 'Essential',
    athletes: 'Athletes',
    fitness: 'Fitness',
    average: 'Average',
    low: 'Low',
    healthy: 'Healthy',
    high: 'High',
    veryHigh: 'Very high',
    lowRisk: 'Lower risk',
    highRisk: 'High risk',
  } satisfies Record<BodyCategory, string>,
  scale: {
    description: (title: string, value: string, bands: string[]) =>
      `${title}: you are at ${value}. ${bands.join(', ')}.`,
    bandFrom: (label: string, from: string) => `${label} from ${from}`,
    bandUnder: (label: string, limit: string) => `${label} under ${limit}`,
  },
  saveToJournal: {
    action: 'Save to journal',
    title: 'Save to today’s entry',
    message: 'Tick what you measured today.',
    measuredOn: (date: string) => `Measured on ${date}`,
  },
  bmi: {
    title: 'BMI',
    description: 'Your weight for your height',
    resultLabel: 'Body mass index',
    adultReference: 'WHO, adults',
    adolescentReference: (ageYears: number) => `WHO 2007, age ${ageYears}`,
    scaleTitle: 'Where you are',
    normalRange: 'Normal weight for your height',
    sexRequired: 'Under 18, the category depends on your sex. Add it to your profile to see it.',
    note: 'BMI cannot tell muscle from fat. If you train with weights, body fat is a better guide.',
  },
  calories: {
    title: 'Calories',
    description: 'How much to eat in a day',
    resultLabel: 'Daily target',
    unit: 'kcal',
    labels: { bmr: 'At rest (BMR)', tdee: 'Active (TDEE)' },
    shortLabels: { bmr: 'BMR', tdee: 'TDEE' },
    goals: { lose: 'To lose', maintain: 'To maintain', gain: 'To gain' } satisfies Record<
      Goal,
      string
    >,
    floorLabel: 'Safe minimum',
    explanation:
      'BMR is what your body uses at rest. TDEE adds your daily activity: eat that much and your weight holds steady.',
    dailyDeficit: 'Daily deficit',
    dailySurplus: 'Daily surplus',
    weeklyChange: 'Roughly, a week',
    weeklyChangeNote: 'A rough guide, at 7,700 kcal a kilogram. The pace slows over time.',
    floor: describeFloor,
    floorWithoutDeficit: (kcal: number) =>
      `${describeFloor(kcal)} It is not below what you use in a day, so it will not take weight off by itself.`,
    restrictions: {
      underweight:
        'Your BMI is already in the underweight range, so this target keeps your weight steady. If your weight is on your mind, a doctor can help.',
      minor:
        'You are still growing, so this target keeps your weight steady. Under 18, plan weight loss with a doctor.',
    } satisfies Record<DeficitRestriction, string>,
  },
  whr: {
    title: 'Waist-to-hip ratio',
    shortTitle: 'WHR',
    description: 'Your waist-to-hip ratio',
    shapes: { lowRisk: 'Gynoid (pear)', highRisk: 'Android (apple)' } satisfies Record<
      WhrCategory,
      string
    >,
    implausible: 'The two are too far apart. Are both in the same unit?',
    sexRequired: 'Choose your sex to see the risk',
    scaleTitle: 'Where you are',
    limit: (sex: Sex, ratio: string) => `For ${SEX_GROUPS[sex]}, the risk rises above ${ratio}`,
    explanations: {
      lowRisk:
        'You carry more around the hips than the waist, which is linked to a lower risk of heart disease and type 2 diabetes.',
      highRisk:
        'Fat around the waist is linked to heart disease and type 2 diabetes. Even a slightly smaller waist helps.',
    } satisfies Record<WhrCategory, string>,
  },
};
