import { LIMITS } from './limits';
import type { NumberRule } from './numberParsing';

/** Parsing rules for numbers that do not depend on the unit system. */
export const NUMBER_RULES = {
  ageYears: { range: LIMITS.ageYears, isInteger: true },
  grams: { range: LIMITS.grams },
  servings: { range: LIMITS.servings, isInteger: true },
} as const satisfies Record<string, NumberRule>;
