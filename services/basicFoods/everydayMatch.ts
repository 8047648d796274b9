import type { FoodSnapshot } from '@/domain/food';
import type { PreparationState } from '@/domain/suggestions/culinaryProfile';
import { calculateValueDistance, MAX_VALUE_DISTANCE } from '@/domain/suggestions/nutrientDistance';
import { isDescriptor } from '@/services/foodSearch/descriptors';
import { getEquivalentTerms } from '@/services/foodSearch/termVariants';
import { getBaseName, tokenizeLabels, tokenizeText } from '@/services/foodSearch/tokenize';

import { parsePreparationState } from './preparationState';
import type { TableEntry } from './tableRow';

export type EverydayEntry = TableEntry & { labels: string[][] };

// The food in "Tuna in olive oil" is tuna.
const ACCOMPANIMENT_PATTERN = /\s(in|with)\s.*/i;

// Each matched term outweighs this much value distance, so "peanut butter" precedes "peanut".
const DISTANCE_PER_MATCHED_TERM = 0.15;

export function createEverydayEntry(entry: TableEntry): EverydayEntry {
  return { ...entry, labels: tokenizeLabels(entry.food.name, entry.aliases) };
}

/** The everyday food that both the name and the values of `product` match. */
export function findEverydayMatch(
  product: FoodSnapshot,
  entries: readonly EverydayEntry[],
): EverydayEntry | undefined {
  const mainName = product.name.replace(ACCOMPANIMENT_PATTERN, '');
  const nameTerms = new Set(tokenizeText(mainName).flatMap(getEquivalentTerms));
  const headTerms = getHeadTerms(mainName);
  const state = parsePreparationState(product.name);

  const matches = entries
    .filter((entry) => hasAnyTerm(entry, headTerms) && allowsState(entry, state))
    .flatMap((entry) => {
      const termCount = countMatchedTerms(entry, nameTerms);
      const valueDistance = calculateValueDistance(product, entry.food);
      if (termCount === 0 || valueDistance > MAX_VALUE_DISTANCE) return [];
      return { entry, distance: valueDistance - termCount * DISTANCE_PER_MATCHED_TERM };
    });
  return matches.sort((first, second) => first.distance - second.distance)[0]?.entry;
}

/**
 * The head noun with its equivalents. It comes last in English: "Orange soda" is a soda, although
 * it has the values of an orange.
 */
function getHeadTerms(name: string): string[] {
  return tokenizeText(getBaseName(name))
    .filter((term) => !isDescriptor(term) && !/^\d/.test(term))
    .slice(-1)
    .flatMap(getEquivalentTerms);
}

/** The length of the longest label whose terms are all in `nameTerms`, or 0. */
function countMatchedTerms({ labels }: EverydayEntry, nameTerms: Set<string>): number {
  const matchedLabels = labels.filter((label) => label.every((term) => nameTerms.has(term)));
  return Math.max(0, ...matchedLabels.map((label) => label.length));
}

function hasAnyTerm({ labels }: EverydayEntry, terms: string[]): boolean {
  return labels.some((label) => label.some((term) => terms.includes(term)));
}

function allowsState({ profile }: EverydayEntry, state: PreparationState | null): boolean {
  return state === null || profile === null || [state, 'ready'].includes(profile.state);
}
