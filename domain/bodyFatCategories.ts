import { findBand, type Bands } from './bands';
import { findWaistBelowPercent, type BodyFatEstimate } from './bodyFat';
import { isInRange } from './limits';
import { ADULT_AGE_YEARS, type Sex } from './profile';
import type { UnitSystem } from './units';

export type SexCategory =
  'belowEssential' | 'essential' | 'athletes' | 'fitness' | 'average' | 'obese';
export type AgeCategory = 'low' | 'healthy' | 'high' | 'veryHigh';

export type BodyFatCaution = 'belowEssential' | 'essential' | 'aboveReliableRange';
export type BodyFatNote =
  'obeseButHealthy' | 'fitButLow' | 'adolescent' | 'nearestAgeBand' | 'ageAbove40';

// American Council on Exercise.
export const SEX_BANDS: Record<Sex, Bands<SexCategory>> = {
  male: [
    { category: 'essential', from: 2 },
    { category: 'athletes', from: 6 },
    { category: 'fitness', from: 14 },
    { category: 'average', from: 18 },
    { category: 'obese', from: 25 },
  ],
  female: [
    { category: 'essential', from: 10 },
    { category: 'athletes', from: 14 },
    { category: 'fitness', from: 21 },
    { category: 'average', from: 25 },
    { category: 'obese', from: 32 },
  ],
};

// `from` is an age. The percentages are where healthy, high and very high begin.
// Ages 15 to 17: McCarthy et al. 2006, rounded. Adults: Gallagher et al. 2000.
const AGE_GROUPS = [
  { from: 15, male: [10, 21, 25], female: [16, 30, 34] },
  { from: 16, male: [10, 20, 24], female: [16, 30, 34] },
  { from: 17, male: [10, 20, 24], female: [15, 30, 34] },
  { from: 18, male: [8, 20, 25], female: [21, 33, 39] },
  { from: 40, male: [11, 22, 28], female: [23, 34, 40] },
  { from: 60, male: [13, 25, 30], female: [24, 36, 42] },
] as const;

const GALLAGHER_AGE_RANGE = { min: 20, max: 79 };
const AGE_NOTE_THRESHOLD_YEARS = 40;
const MAX_RELIABLE_PERCENT = 60;
// With wide hips the formula can ask for a waist that no healthy adult has.
const MIN_TARGET_WAIST_TO_HEIGHT_RATIO = 0.37;

export function getAgeBands(sex: Sex, ageYears: number) {
  const [healthyFrom, highFrom, veryHighFrom] = findBand(ageYears, AGE_GROUPS)[sex];
  return [
    { category: 'low', from: 0 },
    { category: 'healthy', from: healthyFrom },
    { category: 'high', from: highFrom },
    { category: 'veryHigh', from: veryHighFrom },
  ] as const satisfies Bands<AgeCategory>;
}

export function classifyBySex(percent: number, sex: Sex): SexCategory {
  const bands = SEX_BANDS[sex];
  return percent < bands[0].from ? 'belowEssential' : findBand(percent, bands).category;
}

export function classifyByAge(percent: number, sex: Sex, ageYears: number): AgeCategory {
  return findBand(percent, getAgeBands(sex, ageYears)).category;
}

export function getBodyFatCaution(percent: number, sex: Sex): BodyFatCaution | null {
  if (percent > MAX_RELIABLE_PERCENT) return 'aboveReliableRange';
  const category = classifyBySex(percent, sex);
  return category === 'belowEssential' || category === 'essential' ? category : null;
}

export function getBodyFatNotes(percent: number, sex: Sex, ageYears: number): BodyFatNote[] {
  const sexCategory = classifyBySex(percent, sex);
  const ageCategory = classifyByAge(percent, sex, ageYears);
  const isFit = sexCategory === 'athletes' || sexCategory === 'fitness';
  const notes: BodyFatNote[] = [];

  if (sexCategory === 'obese' && ageCategory === 'healthy') notes.push('obeseButHealthy');
  if (isFit && ageCategory === 'low') notes.push('fitButLow');
  if (ageYears < ADULT_AGE_YEARS) notes.push('adolescent');
  else if (!isInRange(ageYears, GALLAGHER_AGE_RANGE)) notes.push('nearestAgeBand');
  if (ageYears > AGE_NOTE_THRESHOLD_YEARS) notes.push('ageAbove40');
  return notes;
}

/**
 * The waist, in centimetres, at which an adult above the healthy range would be inside it.
 * "unrealistic" when the waist alone cannot get there. Null for everyone else.
 */
export function findHealthyWaist(
  { percent, measurements }: BodyFatEstimate,
  ageYears: number | null,
  unitSystem: UnitSystem,
): number | 'unrealistic' | null {
  if (ageYears === null || ageYears < ADULT_AGE_YEARS) return null;
  const [, , highBand] = getAgeBands(measurements.sex, ageYears);
  if (percent < highBand.from) return null;

  const waistCm = findWaistBelowPercent(measurements, highBand.from, unitSystem);
  const minWaistCm = measurements.heightCm * MIN_TARGET_WAIST_TO_HEIGHT_RATIO;
  return waistCm !== null && waistCm >= minWaistCm ? waistCm : 'unrealistic';
}
