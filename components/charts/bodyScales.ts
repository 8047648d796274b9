import type { BodyCategory } from '@/constants/categoryTones';
import type { Bands } from '@/domain/bands';
import type { BmiEstimate } from '@/domain/bmi';
import type { BodyFatEstimate } from '@/domain/bodyFat';
import { classifyByAge, classifyBySex, getAgeBands, SEX_BANDS } from '@/domain/bodyFatCategories';
import type { Range } from '@/domain/limits';
import type { Sex } from '@/domain/profile';
import { WHR_LIMITS, type WhrEstimate } from '@/domain/waistHipRatio';

/** `range` is where the drawing ends. The outer bands continue beyond it. */
export type Scale = {
  bands: Bands<BodyCategory>;
  range: Range;
  value: number;
  category: BodyCategory;
};

const BMI_RANGE = { min: 12, max: 40 };
const WHR_RANGE = { min: 0.6, max: 1.15 };
const MAX_BODY_FAT_PERCENT: Record<Sex, number> = { male: 40, female: 50 };

export function createBmiScale({ bmi, bands, category }: BmiEstimate): Scale | null {
  return bands && category && { bands, range: BMI_RANGE, value: bmi, category };
}

export function createWhrScale({ ratio, category }: WhrEstimate, sex: Sex | null): Scale | null {
  if (sex === null || category === null) return null;
  const bands: Scale['bands'] = [
    { category: 'lowRisk', from: 0 },
    { category: 'highRisk', from: WHR_LIMITS[sex] },
  ];
  return { bands, range: WHR_RANGE, value: ratio, category };
}

export function createSexScale({ percent, measurements: { sex } }: BodyFatEstimate): Scale {
  const bands = SEX_BANDS[sex];
  const range = { min: bands[0].from, max: MAX_BODY_FAT_PERCENT[sex] };
  return { bands, range, value: percent, category: classifyBySex(percent, sex) };
}

export function createAgeScale(
  { percent, measurements: { sex } }: BodyFatEstimate,
  ageYears: number,
): Scale {
  const range = { min: 0, max: MAX_BODY_FAT_PERCENT[sex] };
  return {
    bands: getAgeBands(sex, ageYears),
    range,
    value: percent,
    category: classifyByAge(percent, sex, ageYears),
  };
}
