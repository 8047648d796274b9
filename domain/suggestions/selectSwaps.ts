import type { BasicFood, FoodSnapshot } from '../food';
import { isInRange, LIMITS, type Range } from '../limits';
import { calculateAmounts, type Basis, type NutrientAmounts } from '../nutrients';
import { roundTo } from '../rounding';
import { calculateEquivalentGrams } from '../substitution';
import { canReplace, getYieldFactor, type CulinaryProfile } from './culinaryProfile';
import { calculateShareDistance } from './nutrientDistance';
import type { SuggestionOrder } from './suggestionOrder';

export type SwapRequest = {
  original: FoodSnapshot;
  grams: number;
  basis: Basis;
  order: SuggestionOrder;
};

export type SwapCandidate = { food: BasicFood; profile: CulinaryProfile; isStaple: boolean };

/** A candidate at its equivalent amount. A lower `distance` is a closer match. */
type Swap = SwapCandidate & { amounts: NutrientAmounts; distance: number };

const SUGGESTION_COUNT = 5;
// Every order selects among the closest swaps, so an extreme value alone cannot promote a food.
const SHORTLIST_LENGTH = 10;

/** The replacement's weight on the plate, relative to the original's. */
const PRACTICAL_WEIGHT_RATIO: Range = { min: 0.4, max: 2.5 };
// A swap may double the energy. The allowance exempts low-energy foods such as salad leaves.
const MAX_KCAL_RATIO = 2;
const KCAL_ALLOWANCE_PER_100G = 15;

// Within a family, skim milk is a real swap for whole milk, but unsalted butter for butter is not.
const MIN_VARIANT_DIFFERENCE = { fraction: 0.25, kcal100: 15 };

/** Added to the share distance, which ranges from 0 to 1. */
const PENALTIES = { weightDoubling: 0.12, relatedRole: 0.2, nonStaple: 0.1, repeatedRole: 0.06 };

const COMPARATORS: Record<SuggestionOrder, (first: Swap, second: Swap) => number> = {
  closest: (first, second) => first.distance - second.distance,
  moreProtein: (first, second) => second.amounts.protein - first.amounts.protein,
  fewerKcal: (first, second) => first.amounts.kcal - second.amounts.kcal,
};

/** Up to five candidates that can replace `request.original`, whose profile is `profile`. */
export function selectSwaps(
  request: SwapRequest,
  profile: CulinaryProfile,
  candidates: readonly SwapCandidate[],
): BasicFood[] {
  const swaps = candidates
    .filter((candidate) => canReplace(profile, candidate.profile))
    .filter((candidate) => !isNearDuplicate(request.original, profile, candidate))
    .flatMap((candidate) => createPracticalSwap(request, profile, candidate) ?? [])
    .sort(COMPARATORS[request.order]);
  // The order selects the member of each family: skim milk for fewer kcal, 2% milk for closest.
  const distinctSwaps = keepFirstOfEachFamily(swaps).sort(COMPARATORS.closest);

  return penalizeRepeatedRoles(distinctSwaps)
    .sort(COMPARATORS.closest)
    .slice(0, SHORTLIST_LENGTH)
    .sort(COMPARATORS[request.order])
    .slice(0, SUGGESTION_COUNT)
    .map((swap) => swap.food);
}

function isSameFamily(first: CulinaryProfile, second: CulinaryProfile): boolean {
  return first.family !== null && first.family === second.family;
}

function isNearDuplicate(
  original: FoodSnapshot,
  profile: CulinaryProfile,
  candidate: SwapCandidate,
): boolean {
  if (candidate.food.usdaNumber === original.usdaNumber) return true;
  if (!isSameFamily(profile, candidate.profile)) return false;
  const higherKcal = Math.max(original.kcal100, candidate.food.kcal100);
  const minDifference = Math.max(
    higherKcal * MIN_VARIANT_DIFFERENCE.fraction,
    MIN_VARIANT_DIFFERENCE.kcal100,
  );
  return Math.abs(original.kcal100 - candidate.food.kcal100) < minDifference;
}

/** Null when the candidate has no equivalent amount, or an impractical one. */
function createPracticalSwap(
  { original, grams, basis }: SwapRequest,
  profile: CulinaryProfile,
  candidate: SwapCandidate,
): Swap | null {
  const swapGrams = calculateEquivalentGrams(original, grams, candidate.food, basis);
  if (swapGrams === null || !isInRange(roundTo(swapGrams), LIMITS.grams)) return null;

  const weightRatio =
    (swapGrams * getYieldFactor(candidate.profile)) / (grams * getYieldFactor(profile));
  if (!isInRange(weightRatio, PRACTICAL_WEIGHT_RATIO)) return null;

  const amounts = calculateAmounts(candidate.food, swapGrams);
  const maxKcal = ((original.kcal100 * MAX_KCAL_RATIO + KCAL_ALLOWANCE_PER_100G) * grams) / 100;
  if (amounts.kcal > maxKcal) return null;

  const distance =
    calculateShareDistance(original, candidate.food) +
    PENALTIES.weightDoubling * Math.abs(Math.log2(weightRatio)) +
    (candidate.profile.role === profile.role ? 0 : PENALTIES.relatedRole) +
    (candidate.isStaple ? 0 : PENALTIES.nonStaple);
  return { ...candidate, amounts, distance };
}

function keepFirstOfEachFamily(swaps: Swap[]): Swap[] {
  return swaps.filter(
    (swap, index) =>
      !swaps.slice(0, index).some((previous) => isSameFamily(previous.profile, swap.profile)),
  );
}

/** Varies the list, so that rice gets a potato before it gets a fifth grain. */
function penalizeRepeatedRoles(swaps: Swap[]): Swap[] {
  return swaps.map((swap, index) => {
    const repeatCount = swaps
      .slice(0, index)
      .filter((previous) => previous.profile.role === swap.profile.role).length;
    return { ...swap, distance: swap.distance + repeatCount * PENALTIES.repeatedRole };
  });
}
