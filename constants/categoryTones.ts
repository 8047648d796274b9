import type { BmiCategory } from '@/domain/bmi';
import type { AgeCategory, SexCategory } from '@/domain/bodyFatCategories';
import type { WhrCategory } from '@/domain/waistHipRatio';

import type { Tone } from './theme';

export type BodyCategory = BmiCategory | SexCategory | AgeCategory | WhrCategory;

export const CATEGORY_TONES: Record<BodyCategory, Tone> = {
  underweight: 'info',
  normal: 'good',
  overweight: 'caution',
  obese: 'danger',
  belowEssential: 'danger',
  essential: 'info',
  athletes: 'teal',
  fitness: 'good',
  average: 'accent',
  low: 'info',
  healthy: 'good',
  high: 'caution',
  veryHigh: 'danger',
  lowRisk: 'good',
  highRisk: 'danger',
};
