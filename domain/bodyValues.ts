import { getAgeYears, type IsoDate } from './dates';
import { findLatestEntryWith, type JournalEntry } from './journalEntry';
import type { ActivityLevel, Goal, Profile, Sex } from './profile';

export type CalculatorTapeKey = 'neckCm' | 'waistCm' | 'hipCm';
export type CalculatorMeasurementKey = 'weightKg' | CalculatorTapeKey;

type ProfileValues = {
  sex: Sex | null;
  ageYears: number | null;
  heightCm: number | null;
  activity: ActivityLevel | null;
  goal: Goal | null;
};

/** The input of every calculator. Null means missing or invalid. */
export type BodyValues = ProfileValues & Record<CalculatorMeasurementKey, number | null>;

function getProfileValues(profile: Profile | null, onDate: IsoDate): ProfileValues {
  return {
    sex: profile?.sex ?? null,
    ageYears: profile?.birthDate ? getAgeYears(profile.birthDate, onDate) : null,
    heightCm: profile?.heightCm ?? null,
    activity: profile?.activity ?? null,
    goal: profile?.goal ?? null,
  };
}

/** Takes each measurement from the latest entry that has it. */
export function getLatestBodyValues(
  profile: Profile | null,
  entriesNewestFirst: readonly JournalEntry[],
  today: IsoDate,
): BodyValues {
  const getLatestValue = (key: CalculatorMeasurementKey) =>
    findLatestEntryWith(key, entriesNewestFirst)?.[key] ?? null;
  return {
    ...getProfileValues(profile, today),
    weightKg: getLatestValue('weightKg'),
    neckCm: getLatestValue('neckCm'),
    waistCm: getLatestValue('waistCm'),
    hipCm: getLatestValue('hipCm'),
  };
}
