import type { Range } from '@/domain/limits';
import type { ActivityLevel, Goal, Sex } from '@/domain/profile';
import type { UnitSystem } from '@/domain/units';

export const profile = {
  title: 'Profile',
  subtitle: 'Fill in as much as you like. It stays on this device.',
  sex: 'Sex',
  sexes: { female: 'Female', male: 'Male' } satisfies Record<Sex, string>,
  birthDate: 'Date of birth',
  age: (ageYears: number) => `${ageYears} years old`,
  birthDateError: ({ min, max }: Range) => `Enter a full date, for an age from ${min} to ${max}`,
  units: 'Units',
  unitSystems: { metric: 'Metric', imperial: 'Imperial' } satisfies Record<UnitSystem, string>,
  unitHints: {
    metric: 'Kilograms and centimetres',
    imperial: 'Pounds, feet and inches. Food stays in grams.',
  } satisfies Record<UnitSystem, string>,
  activity: 'Activity level',
  activityLevels: {
    1: 'Sedentary',
    2: 'Lightly active',
    3: 'Moderately active',
    4: 'Very active',
    5: 'Extra active',
  } satisfies Record<ActivityLevel, string>,
  activityDescriptions: {
    1: 'Mostly sitting, little exercise',
    2: 'Walks or exercise 1–3 days a week',
    3: 'Exercise 3–5 days a week',
    4: 'Hard exercise most days',
    5: 'A physical job and daily training',
  } satisfies Record<ActivityLevel, string>,
  goal: 'Goal',
  goals: { lose: 'Lose', maintain: 'Maintain', gain: 'Gain' } satisfies Record<Goal, string>,
  save: 'Save profile',
  saved: 'Profile saved',
  unsaved: 'You have unsaved changes',
  about: 'About Tapespoon',
  aboutHint: 'Methods, sources and privacy',
};
