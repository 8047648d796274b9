import { findBand, type Bands } from './bands';
import type { Sex } from './profile';
import { roundTo } from './rounding';

export type WhrCategory = 'lowRisk' | 'highRisk';

export type WhrInput = { waistCm: number | null; hipCm: number | null; sex: Sex | null };

/** `category` is null while the sex is unknown. */
export type WhrEstimate = { ratio: number; category: WhrCategory | null };

export const WHR_SITES = ['waistCm', 'hipCm'] as const;

/** The risk is high strictly above this ratio. */
export const WHR_LIMITS: Record<Sex, number> = { female: 0.85, male: 0.9 };

const DISPLAY_STEP = 0.01;

export function getWhrBands(sex: Sex): Bands<WhrCategory> {
  return [
    { category: 'lowRisk', from: 0 },
    { category: 'highRisk', from: roundTo(WHR_LIMITS[sex] + DISPLAY_STEP, 2) },
  ];
}

export function estimateWhr({ waistCm, hipCm, sex }: WhrInput): WhrEstimate | null {
  if (waistCm === null || hipCm === null) return null;
  const ratio = roundTo(waistCm / hipCm, 2);
  return { ratio, category: sex && findBand(ratio, getWhrBands(sex)).category };
}
