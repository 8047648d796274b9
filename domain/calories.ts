import { estimateBmi, type BmiInput } from './bmi';
import { DAYS_PER_WEEK } from './dates';
import { ADULT_AGE_YEARS, type ActivityLevel, type Goal, type Sex } from './profile';
import { roundTo } from './rounding';

export type CalorieInput = BmiInput & { activity: ActivityLevel | null; goal: Goal | null };

export type DeficitRestriction = 'minor' | 'underweight';

export type CalorieEstimate = {
  bmrKcal: number;
  tdeeKcal: number;
  targetKcal: number;
  /** The goal that the target follows: "maintain" when none is set or a deficit is withheld. */
  appliedGoal: Goal;
  deficitRestriction: DeficitRestriction | null;
  isRaisedToFloor: boolean;
  /** Null unless the target moves the weight in the direction of `appliedGoal`. */
  weeklyChangeKg: number | null;
};

const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  1: 1.2,
  2: 1.375,
  3: 1.55,
  4: 1.725,
  5: 1.9,
};
const SEX_OFFSET_KCAL: Record<Sex, number> = { male: 5, female: -161 };
const GOAL_OFFSET_KCAL: Record<Goal, number> = { lose: -500, maintain: 0, gain: 300 };
const FLOOR_KCAL: Record<Sex, number> = { male: 1500, female: 1200 };
const KCAL_PER_KG = 7700;

function getDeficitRestriction(input: CalorieInput, ageYears: number): DeficitRestriction | null {
  if (input.goal !== 'lose') return null;
  if (ageYears < ADULT_AGE_YEARS) return 'minor';
  return estimateBmi(input)?.category === 'underweight' ? 'underweight' : null;
}

export function estimateCalories(input: CalorieInput): CalorieEstimate | null {
  const { sex, ageYears, heightCm, weightKg, activity, goal } = input;
  if (
    sex === null ||
    ageYears === null ||
    heightCm === null ||
    weightKg === null ||
    activity === null
  ) {
    return null;
  }

  // Mifflin-St Jeor equation.
  const exactBmrKcal = 10 * weightKg + 6.25 * heightCm - 5 * ageYears + SEX_OFFSET_KCAL[sex];
  const tdeeKcal = roundTo(exactBmrKcal * ACTIVITY_FACTORS[activity]);
  const deficitRestriction = getDeficitRestriction(input, ageYears);
  const appliedGoal = goal === null || deficitRestriction !== null ? 'maintain' : goal;
  const goalKcal = tdeeKcal + GOAL_OFFSET_KCAL[appliedGoal];
  const targetKcal = Math.max(goalKcal, FLOOR_KCAL[sex]);
  const balanceKcal = targetKcal - tdeeKcal;
  const movesTowardGoal = appliedGoal === 'gain' || balanceKcal < 0;

  return {
    bmrKcal: roundTo(exactBmrKcal),
    tdeeKcal,
    targetKcal,
    appliedGoal,
    deficitRestriction,
    isRaisedToFloor: targetKcal > goalKcal,
    weeklyChangeKg: movesTowardGoal ? (balanceKcal * DAYS_PER_WEEK) / KCAL_PER_KG : null,
  };
}
