import type {
  CulinaryProfile,
  FoodRole,
  PreparationState,
} from '@/domain/suggestions/culinaryProfile';
import { parsePreparationState } from '@/services/basicFoods/preparationState';

import type { EverydayFood } from './everydayFoods';
import { inferRole } from './roleRules';
import type { UsdaFood } from './usdaSource';

/** Roles whose foods are weighed either raw or cooked. */
const STATE_REQUIRED_ROLES: FoodRole[] = [
  'poultry',
  'redMeat',
  'groundMeat',
  'offal',
  'whiteFish',
  'oilyFish',
  'shellfish',
  'preservedFish',
  'egg',
  'legume',
  'grain',
  'pasta',
  'potato',
  'cookingGreen',
  'vegetable',
  'rootVegetable',
];

/** Roles that distinguish raw from cooked, with the state of a food whose name gives none. */
const DEFAULT_STATES: Partial<Record<FoodRole, PreparationState>> = {
  fruit: 'raw',
  berry: 'raw',
  cereal: 'raw',
  sausage: 'cooked',
  tofu: 'ready',
  meatAlternative: 'ready',
};

/** Null when `role` is null, or requires a state that `name` does not give. */
export function createProfile(
  name: string,
  role: FoodRole | null,
  family: string | null,
): CulinaryProfile | null {
  if (role === null) return null;
  const state = getState(name, role);
  return state === null ? null : { role, state, family };
}

export function inferProfile(
  source: UsdaFood,
  name: string,
  everydayFoods: readonly EverydayFood[],
): CulinaryProfile | null {
  const role = inferRole(source);
  // The longest family is the most specific: "sweet potato" before "potato".
  const [family = null] = everydayFoods
    .filter((food) => food.role === role && name.toLowerCase().includes(food.family))
    .map((food) => food.family)
    .sort((first, second) => second.length - first.length);
  return createProfile(name, role, family);
}

function getState(name: string, role: FoodRole): PreparationState | null {
  if (STATE_REQUIRED_ROLES.includes(role)) return parsePreparationState(name);
  const defaultState = DEFAULT_STATES[role];
  return defaultState ? (parsePreparationState(name) ?? defaultState) : 'ready';
}
