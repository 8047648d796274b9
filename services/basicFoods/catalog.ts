import memoizeOne from 'memoize-one';

import type { BasicFood, FoodSnapshot } from '@/domain/food';
import { selectSwaps, type SwapRequest } from '@/domain/suggestions/selectSwaps';
import { mapInSlices } from '@/domain/timeSlices';
import { createFoodIndex, type SearchDocument } from '@/services/foodSearch/foodIndex';

import { createEverydayEntry, findEverydayMatch, type EverydayEntry } from './everydayMatch';
import tableRows from './table.generated.json';
import { decodeRow, TIERS, type TableEntry, type TableRow, type Tier } from './tableRow';

export type BasicFoodCatalog = {
  foodCount: number;
  /** For browsing with an empty query, staples first. */
  everydayFoods: readonly BasicFood[];
  getFood(usdaNumber: string): BasicFood | undefined;
  /** All matching foods, best first. A blank query gives []. */
  searchFoods(query: string): readonly BasicFood[];
  /** Null when the original has no known role. Empty when no swap is practical on this basis. */
  suggestSwaps(request: SwapRequest): BasicFood[] | null;
};

type FoodDocument = SearchDocument & { food: BasicFood };

// An everyday "Chicken thigh" outranks an uncommon "Chicken, skin only" for the query "chicken".
const TIER_BOOSTS: Record<Tier, number> = {
  [TIERS.staple]: 3.6,
  [TIERS.everyday]: 3,
  [TIERS.specialty]: 3,
  [TIERS.surveyed]: 0.3,
  [TIERS.other]: 0,
};

// Small enough that it only resolves ties between everyday foods, in table order.
const BOOST_DECREMENT_PER_ROW = 1e-6;

/** Decodes and indexes the table in time slices. */
export async function createBasicFoodCatalog(): Promise<BasicFoodCatalog> {
  const entriesByNumber = new Map<string, TableEntry>();
  const everydayEntries: EverydayEntry[] = [];
  const documents: FoodDocument[] = [];

  await mapInSlices(tableRows as TableRow[], (row) => {
    const entry = decodeRow(row);
    const { food, tier, aliases } = entry;
    const boost = TIER_BOOSTS[tier] - everydayEntries.length * BOOST_DECREMENT_PER_ROW;
    entriesByNumber.set(food.usdaNumber, entry);
    documents.push({ id: food.usdaNumber, name: food.name, aliases, boost, food });
    if (tier <= TIERS.specialty) everydayEntries.push(createEverydayEntry(entry));
  });

  const index = createFoodIndex<FoodDocument>();
  await index.syncDocuments(documents);

  const candidates = everydayEntries.flatMap(({ food, profile, tier }) =>
    profile && tier !== TIERS.specialty ? { food, profile, isStaple: tier === TIERS.staple } : [],
  );

  function findEntry(food: FoodSnapshot): TableEntry | undefined {
    return food.usdaNumber === null
      ? findEverydayMatch(food, everydayEntries)
      : entriesByNumber.get(food.usdaNumber);
  }

  return {
    foodCount: entriesByNumber.size,
    everydayFoods: everydayEntries.map((entry) => entry.food),
    getFood: (usdaNumber) => entriesByNumber.get(usdaNumber)?.food,
    // A list and its count ask for the same query.
    searchFoods: memoizeOne((query: string) =>
      index.searchDocuments(query).map(({ food }) => food),
    ),
    suggestSwaps(request) {
      const profile = findEntry(request.original)?.profile;
      return profile ? selectSwaps(request, profile, candidates) : null;
    },
  };
}
