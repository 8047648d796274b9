import { findBand, type Bands } from './bands';
import type { Range } from './limits';
import { ADULT_AGE_YEARS, type Sex } from './profile';
import { roundTo, roundUp } from './rounding';
import { convertFromMetric, type Unit } from './units';

export type BmiCategory = 'underweight' | 'normal' | 'overweight' | 'obese';

export type BmiInput = {
  weightKg: number | null;
  heightCm: number | null;
  sex: Sex | null;
  ageYears: number | null;
};

export type BmiBands = ReturnType<typeof createBands>;

/** `bands` and `category` are null for an adolescent whose sex is unknown. */
export type BmiEstimate = {
  bmi: number;
  heightCm: number;
  /** Null when the adult cut-offs apply. */
  adolescentAgeYears: number | null;
  bands: BmiBands | null;
  category: BmiCategory | null;
};

/** Where normal, overweight and obese begin. */
type Cutoffs = readonly [number, number, number];

const ADULT_CUTOFFS: Cutoffs = [18.5, 25, 30];

// WHO 2007 BMI-for-age at the middle of each year. `from` is an age.
const ADOLESCENT_CUTOFFS = [
  { from: 15, male: [16.3, 23.1, 27.4], female: [16.0, 23.8, 28.6] },
  { from: 16, male: [16.7, 23.9, 28.3], female: [16.3, 24.3, 29.1] },
  { from: 17, male: [17.1, 24.6, 29.0], female: [16.4, 24.6, 29.4] },
] as const;

const DISPLAY_STEP = 0.1;

function createBands([normalFrom, overweightFrom, obeseFrom]: Cutoffs) {
  return [
    { category: 'underweight', from: 0 },
    { category: 'normal', from: normalFrom },
    { category: 'overweight', from: overweightFrom },
    { category: 'obese', from: obeseFrom },
  ] as const satisfies Bands<BmiCategory>;
}

function getBmiBands(sex: Sex | null, adolescentAgeYears: number | null): BmiBands | null {
  if (adolescentAgeYears === null) return createBands(ADULT_CUTOFFS);
  return sex && createBands(findBand(adolescentAgeYears, ADOLESCENT_CUTOFFS)[sex]);
}

function getSquaredHeightMetres(heightCm: number): number {
  return (heightCm / 100) ** 2;
}

export function estimateBmi({ weightKg, heightCm, sex, ageYears }: BmiInput): BmiEstimate | null {
  if (weightKg === null || heightCm === null) return null;

  const bmi = roundTo(weightKg / getSquaredHeightMetres(heightCm), 1);
  const adolescentAgeYears = ageYears !== null && ageYears < ADULT_AGE_YEARS ? ageYears : null;
  const bands = getBmiBands(sex, adolescentAgeYears);
  return {
    bmi,
    heightCm,
    adolescentAgeYears,
    bands,
    category: bands && findBand(bmi, bands).category,
  };
}

/** The weights in `unit`, to one decimal, whose rounded BMI is normal. */
export function getNormalWeightRange(heightCm: number, bands: BmiBands, unit: Unit): Range {
  const [, normalBand, overweightBand] = bands;
  function getLowestWeight(roundedBmi: number): number {
    const weightKg = (roundedBmi - DISPLAY_STEP / 2) * getSquaredHeightMetres(heightCm);
    return roundUp(convertFromMetric(weightKg, unit), 1);
  }
  return {
    min: getLowestWeight(normalBand.from),
    max: roundTo(getLowestWeight(overweightBand.from) - DISPLAY_STEP, 1),
  };
}
