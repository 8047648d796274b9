import { MAX_INGREDIENT_COUNT } from '@/domain/limits';

import { formatCount } from '../format';

export const recipes = {
  title: 'Recipes',
  search: 'Search recipes',
  newRecipe: 'New recipe',
  createFirst: 'Create your first recipe',
  servingCount: (count: number) => formatCount(count, 'serving'),
  ingredientCount: (count: number) => formatCount(count, 'ingredient'),
  perServingCaption: 'per serving',
  empty: {
    title: 'Your cookbook',
    message: 'Add ingredients and see the calories and macros of a serving as you type.',
  },
  noMatches: {
    title: 'No matches',
    message: 'No recipe has that name.',
    action: 'Show all recipes',
  },
  continueDraft: (name: string) => (name === '' ? 'Continue your draft' : `Continue “${name}”`),
  draftSummary: (rowCount: number) => `Not saved yet · ${formatCount(rowCount, 'ingredient')}`,
  editTitle: 'Recipe',
  name: 'Name',
  servings: 'Servings',
  fewerServings: 'One serving fewer',
  moreServings: 'One serving more',
  steps: 'Steps and notes',
  stepsPlaceholder: 'How you make it',
  ingredientsTitle: 'Ingredients',
  noIngredients: 'Pick from your products or the built-in basic foods.',
  addIngredient: 'Add ingredient',
  ingredientLimit: `A recipe holds up to ${MAX_INGREDIENT_COUNT} ingredients.`,
  amountOf: (name: string) => `Amount of ${name}`,
  swap: 'Swap',
  swapRow: (name: string) => `Swap ${name}`,
  removeRow: (name: string) => `Remove ${name}`,
  rowRemoved: 'Ingredient removed',
  rowStatuses: { removed: 'product removed', outdated: 'outdated values' },
  rowLeftOut: 'not counted',
  totals: {
    total: 'Total',
    perServing: 'Per serving',
    leftOut: (count: number) =>
      `${formatCount(count, 'row')} without a valid amount ${count === 1 ? 'is' : 'are'} left out`,
  },
  breakdown: {
    title: 'One serving',
    targetShare: (percent: number, targetKcal: number) =>
      `${percent}% of your daily target of ${targetKcal} kcal`,
  },
  cookedWeight: {
    label: 'Cooked weight',
    hint: 'Weigh the finished dish to get its values per 100 g.',
    per100g: 'Per 100 g',
    perServing: 'A serving weighs',
    outdated: 'The ingredients have changed since you weighed this dish.',
    confirm: 'Confirm cooked weight',
  },
  refresh: {
    notice: (count: number) =>
      `${formatCount(count, 'ingredient')} changed in your products since being added.`,
    action: 'Refresh values',
    title: 'Refresh these values?',
    message: 'This is what changes, per 100 g.',
    confirm: 'Refresh',
  },
  scale: {
    action: 'Scale',
    title: 'Scale the recipe',
    message: 'Every amount changes, so that a serving stays the same size.',
    servings: 'Servings after scaling',
    confirm: 'Scale recipe',
    done: (count: number) => `Scaled to ${formatCount(count, 'serving')}`,
    outOfRange: (name: string, grams: string, range: string) =>
      `${name} would be ${grams}. It must be from ${range}.`,
  },
  duplicate: 'Duplicate',
  duplicated: 'Copy saved',
  copySuffix: ' (copy)',
  save: 'Save recipe',
  saved: 'Recipe saved',
  delete: 'Delete recipe',
  deleted: 'Recipe deleted',
  deleteTitle: 'Delete this recipe?',
  deleteMessage: (name: string) => `“${name}” will be gone for good. Its products stay.`,
};
