import { isInRange } from './limits';
import type { Sex } from './profile';
import { roundTo } from './rounding';

export type WhrCategory = 'lowRisk' | 'highRisk';

export type WhrInput = { waistCm: number | null; hipCm: number | null; sex: Sex | null };

/** `category` is null while the sex is unknown. */
export type WhrEstimate = { ratio: number; category: WhrCategory | null };

export const WHR_SITES = ['waistCm', 'hipCm'] as const;

/** The risk is high strictly above this ratio. */
export const WHR_LIMITS: Record<Sex, number> = { female: 0.85, male: 0.9 };

// Mixing inches with centimetres changes the ratio by a factor of 2.54, which lands outside this.
const PLAUSIBLE_RATIOS = { min: 0.45, max: 1.7 };

/** Null when a measurement is missing or the ratio is implausible. */
export function estimateWhr({ waistCm, hipCm, sex }: WhrInput): WhrEstimate | null {
  if (waistCm === null || hipCm === null) return null;
  const ratio = roundTo(waistCm / hipCm, 2);
  if (!isInRange(ratio, PLAUSIBLE_RATIOS)) return null;
  if (sex === null) return { ratio, category: null };
  return { ratio, category: ratio > WHR_LIMITS[sex] ? 'highRisk' : 'lowRisk' };
}
