import type { BasicFood } from '@/domain/food';
import type {
  CulinaryProfile,
  FoodRole,
  PreparationState,
} from '@/domain/suggestions/culinaryProfile';

/**
 * How commonly a food is used. The first three tiers are the everyday foods. A specialty gets
 * suggestions but is never suggested.
 */
export const TIERS = { staple: 0, everyday: 1, specialty: 2, surveyed: 3, other: 4 } as const;
export type Tier = (typeof TIERS)[keyof typeof TIERS];

export type TableEntry = {
  food: BasicFood;
  tier: Tier;
  /** Null for a food with no clear role in a dish. */
  profile: CulinaryProfile | null;
  aliases: string[];
};

/** A line of table.generated.json. A tuple, because keys would double the size of the file. */
export type TableRow = [
  usdaNumber: string,
  name: string,
  kcal100: number,
  protein100: number,
  carbs100: number,
  fat100: number,
  fibre100: number | null,
  sugar100: number | null,
  portions: [label: string, grams: number][],
  tier: Tier,
  profile: [role: FoodRole, state: PreparationState, family: string | null] | null,
  ...aliases: string[],
];

export function encodeRow({ food, tier, profile, aliases }: TableEntry): TableRow {
  return [
    food.usdaNumber,
    food.name,
    food.kcal100,
    food.protein100,
    food.carbs100,
    food.fat100,
    food.fibre100,
    food.sugar100,
    food.portions.map(({ label, grams }) => [label, grams]),
    tier,
    profile && [profile.role, profile.state, profile.family],
    ...aliases,
  ];
}

export function decodeRow(row: TableRow): TableEntry {
  const [usdaNumber, name, kcal100, protein100, carbs100, fat100, fibre100, sugar100, ...details] =
    row;
  const [portionPairs, tier, profile, ...aliases] = details;
  const portions = portionPairs.map(([label, grams]) => ({ label, grams }));
  return {
    food: { usdaNumber, name, kcal100, protein100, carbs100, fat100, fibre100, sugar100, portions },
    tier,
    profile: profile && { role: profile[0], state: profile[1], family: profile[2] },
    aliases,
  };
}
