import type { FoodSnapshot } from '@/domain/food';
import type { PreparationState } from '@/domain/suggestions/culinaryProfile';
import { calculateValueDistance, hasSimilarValues } from '@/domain/suggestions/nutrientDistance';
import { getEquivalentTerms } from '@/services/foodSearch/termVariants';
import { tokenizeLabels, tokenizeText } from '@/services/foodSearch/tokenize';

import { parsePreparationState } from './preparationState';
import type { TableEntry } from './tableRow';

export type EverydayEntry = TableEntry & { labels: string[][] };

// Each makes a different food of an ingredient: orange soda has the values of an orange.
const PRODUCT_TYPE_TERMS = [
  'bar',
  'cake',
  'candy',
  'cookie',
  'curry',
  'dressing',
  'drink',
  'flour',
  'juice',
  'nectar',
  'pie',
  'pizza',
  'powder',
  'pudding',
  'salad',
  'sandwich',
  'sauce',
  'shake',
  'smoothie',
  'soda',
  'sorbet',
  'soup',
  'tea',
  'vinegar',
  'water',
  'yogurt',
];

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
  const typeTerms = PRODUCT_TYPE_TERMS.filter((term) => nameTerms.has(term));
  const state = parsePreparationState(product.name);

  const matches = entries.flatMap((entry) => {
    const termCount = countMatchedTerms(entry, nameTerms);
    const isMatch =
      termCount > 0 &&
      typeTerms.every((term) => hasTerm(entry, term)) &&
      allowsState(entry, state) &&
      hasSimilarValues(product, entry.food);
    if (!isMatch) return [];
    const valueDistance = calculateValueDistance(product, entry.food);
    return { entry, distance: valueDistance - termCount * DISTANCE_PER_MATCHED_TERM };
  });
  return matches.sort((first, second) => first.distance - second.distance)[0]?.entry;
}

/** The length of the longest label whose terms are all in `nameTerms`, or 0. */
function countMatchedTerms({ labels }: EverydayEntry, nameTerms: Set<string>): number {
  const matchedLabels = labels.filter((label) => label.every((term) => nameTerms.has(term)));
  return Math.max(0, ...matchedLabels.map((label) => label.length));
}

function hasTerm({ labels }: EverydayEntry, term: string): boolean {
  return labels.flat().flatMap(getEquivalentTerms).includes(term);
}

function allowsState({ profile }: EverydayEntry, state: PreparationState | null): boolean {
  return state === null || profile === null || [state, 'ready'].includes(profile.state);
}
