import { LIMITS } from './limits';
import { BASES, type Basis, type NutrientsPer100g } from './nutrients';
import { roundTo } from './rounding';

export type FoodPair = { original: NutrientsPer100g; replacement: NutrientsPer100g };

export type BasisError = 'noUsableBasis' | 'replacementLacksBasis' | 'originalLacksBasis';

export type Substitution = {
  basis: Basis;
  /** Rounded to the nearest gram. */
  replacementGrams: number;
  rangeStatus: 'belowMinimum' | 'inRange' | 'aboveMaximum';
  bulkChange: 'increase' | 'decrease' | null;
};

// At three times or a third of the weight, a dish no longer cooks or portions the same way.
const BULK_CHANGE_FACTOR = 3;

/** Returns unrounded grams, or null when either food's value for `basis` is 0. */
export function calculateEquivalentGrams(
  original: NutrientsPer100g,
  grams: number,
  replacement: NutrientsPer100g,
  basis: Basis,
): number | null {
  if (!isBasisUsable({ original, replacement }, basis)) return null;
  return (grams * original[`${basis}100`]) / replacement[`${basis}100`];
}

function isBasisUsable({ original, replacement }: FoodPair, basis: Basis): boolean {
  return original[`${basis}100`] > 0 && replacement[`${basis}100`] > 0;
}

export function findBasisError(pair: FoodPair, basis: Basis): BasisError | null {
  if (isBasisUsable(pair, basis)) return null;
  if (!BASES.some((otherBasis) => isBasisUsable(pair, otherBasis))) return 'noUsableBasis';
  return pair.replacement[`${basis}100`] === 0 ? 'replacementLacksBasis' : 'originalLacksBasis';
}

function getRangeStatus(grams: number): Substitution['rangeStatus'] {
  if (grams < LIMITS.grams.min) return 'belowMinimum';
  return grams > LIMITS.grams.max ? 'aboveMaximum' : 'inRange';
}

function getBulkChange(originalGrams: number, exactGrams: number): Substitution['bulkChange'] {
  if (roundTo(exactGrams / originalGrams, 6) >= BULK_CHANGE_FACTOR) return 'increase';
  return roundTo(originalGrams / exactGrams, 6) >= BULK_CHANGE_FACTOR ? 'decrease' : null;
}

/** Returns null when `findBasisError` reports an error. */
export function calculateSubstitution(
  pair: FoodPair,
  grams: number,
  basis: Basis,
): Substitution | null {
  const exactGrams = calculateEquivalentGrams(pair.original, grams, pair.replacement, basis);
  if (exactGrams === null) return null;

  const replacementGrams = roundTo(exactGrams);
  return {
    basis,
    replacementGrams,
    rangeStatus: getRangeStatus(replacementGrams),
    bulkChange: getBulkChange(grams, exactGrams),
  };
}

/** One substitution for each usable basis. */
export function calculateAllSubstitutions(pair: FoodPair, grams: number): Substitution[] {
  return BASES.flatMap((basis) => calculateSubstitution(pair, grams, basis) ?? []);
}

/** The in-range substitution whose weight is nearest to `grams` by ratio, or null. */
export function findMostPracticalSubstitution(pair: FoodPair, grams: number): Substitution | null {
  const getDistance = ({ replacementGrams }: Substitution) =>
    Math.abs(Math.log(replacementGrams / grams));
  const candidates = calculateAllSubstitutions(pair, grams)
    .filter(({ rangeStatus }) => rangeStatus === 'inRange')
    .sort((first, second) => getDistance(first) - getDistance(second));
  return candidates[0] ?? null;
}
