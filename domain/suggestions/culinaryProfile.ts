/** What a food does in a dish. */
export const FOOD_ROLES = [
  'poultry',
  'redMeat',
  'groundMeat',
  'offal',
  'sausage',
  'deliMeat',
  'whiteFish',
  'oilyFish',
  'shellfish',
  'preservedFish',
  'tofu',
  'meatAlternative',
  'egg',
  'legume',
  'grain',
  'pasta',
  'potato',
  'cereal',
  'bread',
  'cracker',
  'flour',
  'starch',
  'saladLeaf',
  'cookingGreen',
  'saladVegetable',
  'vegetable',
  'rootVegetable',
  'onion',
  'tomatoBase',
  'fruit',
  'berry',
  'driedFruit',
  'acid',
  'milk',
  'yogurt',
  'cream',
  'hardCheese',
  'softCheese',
  'freshCheese',
  'solidFat',
  'oil',
  'dressing',
  'dip',
  'tableSauce',
  'seasoningSauce',
  'nut',
  'seed',
  'nutButter',
  'sweetener',
  'jam',
  'chocolate',
  'cookie',
  'cake',
  'breakfastPastry',
  'chilledDessert',
  'savorySnack',
  'freshHerb',
  'driedHerb',
  'sweetSpice',
  'savorySpice',
  'juice',
  'softDrink',
  'beerOrWine',
  'soup',
  'broth',
] as const;
export type FoodRole = (typeof FOOD_ROLES)[number];

/** A `ready` food, such as tofu or cheese, can replace a raw food or a cooked one. */
export type PreparationState = 'raw' | 'cooked' | 'ready';

export type CulinaryProfile = {
  role: FoodRole;
  state: PreparationState;
  /** Groups the variants of one ingredient, such as every rice. Null when it has no variants. */
  family: string | null;
};

/** The other roles whose foods can replace a food of the key's role. */
const RELATED_ROLES: Partial<Record<FoodRole, readonly FoodRole[]>> = {
  poultry: ['whiteFish', 'oilyFish', 'redMeat', 'tofu', 'meatAlternative'],
  redMeat: ['poultry', 'tofu', 'meatAlternative'],
  groundMeat: ['tofu', 'meatAlternative'],
  offal: ['redMeat', 'poultry'],
  whiteFish: ['shellfish', 'oilyFish'],
  oilyFish: ['whiteFish'],
  shellfish: ['whiteFish'],
  preservedFish: ['oilyFish', 'poultry'],
  tofu: ['meatAlternative', 'poultry', 'whiteFish'],
  meatAlternative: ['tofu', 'poultry', 'groundMeat'],
  egg: ['tofu'],
  grain: ['potato', 'pasta'],
  pasta: ['grain'],
  potato: ['grain', 'rootVegetable'],
  vegetable: ['cookingGreen'],
  fruit: ['berry'],
  berry: ['fruit'],
  yogurt: ['freshCheese'],
  hardCheese: ['softCheese'],
  softCheese: ['hardCheese'],
  freshCheese: ['yogurt'],
  solidFat: ['oil'],
  oil: ['solidFat'],
  nut: ['seed'],
  seed: ['nut'],
  savorySnack: ['cracker'],
  softDrink: ['juice'],
};

const WATER_ABSORBING_ROLES: readonly FoodRole[] = ['grain', 'pasta', 'legume'];

// White rice has 365 kcal per 100 g dry and 130 kcal cooked.
const COOKED_TO_DRY_WEIGHT_RATIO = 2.8;

export function canReplace(original: CulinaryProfile, replacement: CulinaryProfile): boolean {
  const roles = [original.role, ...(RELATED_ROLES[original.role] ?? [])];
  // A ready original takes raw foods, so that one list never mixes raw and cooked weights.
  const requiredState = original.state === 'ready' ? 'raw' : original.state;
  return roles.includes(replacement.role) && [requiredState, 'ready'].includes(replacement.state);
}

/** Grams on the plate per gram weighed. Makes dry rice comparable with raw potato. */
export function getYieldFactor({ role, state }: CulinaryProfile): number {
  return state === 'raw' && WATER_ABSORBING_ROLES.includes(role) ? COOKED_TO_DRY_WEIGHT_RATIO : 1;
}
