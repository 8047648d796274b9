import type { FoodRole } from '@/domain/suggestions/culinaryProfile';
import { TIERS, type Tier } from '@/services/basicFoods/tableRow';
import { getBaseName } from '@/services/foodSearch/tokenize';

import { DAIRY_AND_EGGS } from './dairyAndEggs';
import { DRINKS } from './drinks';
import { FATS_AND_SAUCES } from './fatsAndSauces';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { LEGUMES_AND_NUTS } from './legumesAndNuts';
import { MEAT } from './meat';
import { SEAFOOD } from './seafood';
import { SEASONINGS } from './seasonings';
import { SWEETS_AND_SNACKS } from './sweetsAndSnacks';
import { getEverydayTier, STAPLE_NAMES } from './tiers';
import { VEGETABLES } from './vegetables';

export type EverydayFood = {
  usdaNumber: string;
  name: string;
  role: FoodRole | null;
  family: string;
  aliases: string[];
  tier: Tier;
};

const GROUPS = [
  MEAT,
  SEAFOOD,
  DAIRY_AND_EGGS,
  GRAINS,
  VEGETABLES,
  FRUIT,
  LEGUMES_AND_NUTS,
  FATS_AND_SAUCES,
  SEASONINGS,
  SWEETS_AND_SNACKS,
  DRINKS,
].flat();

/** Every everyday food, staples first. */
export function listEverydayFoods(): EverydayFood[] {
  const foods = GROUPS.flatMap(({ role, foods: rows }) =>
    rows.map(([usdaNumber, name, family, aliases = []]) => ({
      usdaNumber,
      name,
      role,
      family,
      aliases,
      tier: getEverydayTier(name),
    })),
  );
  return foods
    .map((food) => inheritAliases(food, foods))
    .sort((first, second) => getSortIndex(first) - getSortIndex(second));
}

function inheritAliases(food: EverydayFood, foods: EverydayFood[]): EverydayFood {
  const baseName = getBaseName(food.name);
  const firstVariant = foods.find(({ name }) => getBaseName(name) === baseName) ?? food;
  return { ...food, aliases: [...new Set([...firstVariant.aliases, ...food.aliases])] };
}

function getSortIndex(food: EverydayFood): number {
  return food.tier === TIERS.staple ? STAPLE_NAMES.indexOf(food.name) : STAPLE_NAMES.length;
}
