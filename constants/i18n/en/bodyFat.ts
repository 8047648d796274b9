import type { BodyFatError } from '@/domain/bodyFat';
import type { BodyFatCaution, BodyFatNote } from '@/domain/bodyFatCategories';
import type { Sex } from '@/domain/profile';
import type { UnitSystem } from '@/domain/units';

import { SEX_GROUPS } from './calculators';

const LENGTH_UNIT_NAMES: Record<UnitSystem, string> = { metric: 'centimetres', imperial: 'inches' };

export const bodyFat = {
  title: 'Body fat',
  description: 'From a tape, by the US Navy method',
  errors: {
    waistNotAboveNeck: () => 'The waist must be larger than the neck. Are the two swapped?',
    neckTooSmall: (unitSystem) =>
      unitSystem === 'metric'
        ? 'That neck is very small. Did you type inches instead of centimetres?'
        : 'That neck is very small. Measure all the way around it.',
    neckTooLarge: (unitSystem) =>
      `That neck is very large. Check that it is in ${LENGTH_UNIT_NAMES[unitSystem]}.`,
    resultTooLow: (unitSystem) =>
      `These give less fat than a body can have. Check the tape positions, and that each is in ${LENGTH_UNIT_NAMES[unitSystem]}.`,
    resultTooHigh: (unitSystem) =>
      `These give more fat than a body can have. Look for a typing slip, and check that each is in ${LENGTH_UNIT_NAMES[unitSystem]}.`,
  } satisfies Record<BodyFatError, (unitSystem: UnitSystem) => string>,
  forSex: (sex: Sex) => `For ${SEX_GROUPS[sex]}`,
  forAge: (ageYears: number) => `For age ${ageYears}`,
  forUnknownAge: 'For age',
  addAge: 'Add age',
  sexScaleSource: 'Fitness ranges, American Council on Exercise',
  ageScaleTitle: (sex: Sex, ageYears: number) => `For ${SEX_GROUPS[sex]} aged ${ageYears}`,
  adultScaleSource: 'Health ranges, Gallagher et al. 2000',
  adolescentScaleSource: 'Health ranges, McCarthy et al. 2006',
  ageInvitation: 'Add your age to see the healthy range for it.',
  notes: {
    obeseButHealthy:
      'The two differ because the first scale is a fitness standard that ignores age, while the second allows for the fat that healthy people of your age carry.',
    fitButLow:
      'The two differ because trained people often carry less fat than the health range, which is drawn from the general population.',
    adolescent: 'The formula was made on adults, so it is less certain under 18.',
    nearestAgeBand: 'These ranges cover ages 20 to 79, so the nearest band is used.',
    ageAbove40: 'Body fat rises naturally with age, so over 40 a little more is normal.',
  } satisfies Record<BodyFatNote, string>,
  cautions: {
    belowEssential:
      'This is less fat than the body needs to work well. Measure again, and if it holds, please talk to a doctor.',
    essential:
      'This is close to the least fat the body needs, and staying here can harm your health. Consider talking to a doctor.',
    aboveReliableRange:
      'A tape is unreliable at this level. Measure again, and ask a doctor for a better reading.',
  } satisfies Record<BodyFatCaution, string>,
  detailsTitle: 'In detail',
  fatMass: 'Fat mass',
  leanMass: 'Lean mass',
  weightInvitation: 'Add your weight to see fat and lean mass.',
  typicalError: (points: number) =>
    `The method’s typical error is ${points} percentage points either way, so trust the change over time more than one reading.`,
  healthyWaist: (waist: string) =>
    `At a waist of ${waist}, with your other measurements the same, you would be inside your healthy range.`,
  healthyWaistUnrealistic:
    'A smaller waist alone would not reach your healthy range. Waist and hips usually come down together.',
};
