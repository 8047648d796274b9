import type { IsoDate } from './dates';
import type { UnitSystem } from './units';

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export const ACTIVITY_LEVELS = [1, 2, 3, 4, 5] as const;
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

export const GOALS = ['lose', 'maintain', 'gain'] as const;
export type Goal = (typeof GOALS)[number];

export const ADULT_AGE_YEARS = 18;

/** A null field was not provided. No default is ever assumed for it. */
export type Profile = {
  sex: Sex | null;
  birthDate: IsoDate | null;
  heightCm: number | null;
  activity: ActivityLevel | null;
  goal: Goal | null;
  unitSystem: UnitSystem;
  updatedAt: string;
};
