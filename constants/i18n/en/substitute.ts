import type { SwapError } from '@/domain/draftEdits';
import { LIMITS } from '@/domain/limits';
import type { Basis } from '@/domain/nutrients';
import type { BasisError } from '@/domain/substitution';
import type { SuggestionOrder } from '@/domain/suggestions/suggestionOrder';
import type { NutrientDifference } from '@/domain/swapComparison';

import { formatGrams, formatList } from '../format';
import { nutrients } from './nutrients';
import { recipes } from './recipes';
import { validation } from './validation';

const BASIS_NOUNS: Record<Basis, string> = { ...nutrients.names, kcal: 'calories' };

function describeDifference({ nutrient, difference }: NutrientDifference): string {
  const amount = Math.abs(difference);
  if (nutrient === 'kcal') return `${amount} ${difference > 0 ? 'more' : 'fewer'} kcal`;
  return `${amount} g ${difference > 0 ? 'more' : 'less'} ${nutrients.names[nutrient]}`;
}

export const substitute = {
  title: 'Substitute',
  sides: { original: 'Original', replacement: 'Replacement' },
  pickerTitles: { original: 'Food to replace', replacement: 'Replace it with' },
  insteadOf: (name: string) => `instead of ${name}`,
  chooseFood: 'Choose a food',
  amount: 'Amount',
  rowAmount: (grams: number) => `${formatGrams(grams)} in the recipe. Swap all of it, or part.`,
  aboveRowAmount: (grams: number) => `The recipe holds only ${formatGrams(grams)} of this`,
  reverse: 'Reverse the swap',
  basis: 'Keep the same',
  bases: { ...nutrients.labels, kcal: 'kcal' } satisfies Record<Basis, string>,
  prompts: {
    original: 'Choose a food to replace. Saved and basic foods both work.',
    replacement: 'Choose a replacement to see how much to use.',
    amount: 'Enter an amount to see the swap.',
  },
  productDeleted: 'A product you chose has been deleted. Choose another food.',
  belowOneGram: 'Less than 1 g',
  belowOneGramShort: '< 1 g',
  sameBasis: (basis: Basis) => `Same ${basis === 'carbs' ? 'carbs' : BASIS_NOUNS[basis]}`,
  pastLimit: (maxGrams: number) => `Past the ${formatGrams(maxGrams)} limit`,
  basisErrors: {
    replacementLacksBasis: (basis) =>
      `Replacement has no ${nutrients.names[basis]}; choose another basis`,
    originalLacksBasis: (basis) =>
      `Original has no ${nutrients.names[basis]}; choose another basis`,
    noUsableBasis: () => 'No basis works for these two foods',
  } satisfies Record<BasisError, (basis: Basis) => string>,
  noUsableBasisHint:
    'They have no calories, protein, carbohydrate or fat in common, so there is nothing to match. Choose another food.',
  usableBasesHint: 'These work for both foods:',
  impracticalHint: 'That amount is not practical in a kitchen.',
  switchBasis: (basis: Basis, grams: string) => `Match ${nutrients.names[basis]}: ${grams}`,
  bulkChanges: {
    increase: 'That is three times the weight or more, so the dish’s bulk will change.',
    decrease: 'That is a third of the weight or less, so the dish’s bulk will change.',
  },
  fibreCaveat:
    'Labels count fibre differently. Basic foods include it in carbohydrate, while UK and EU labels leave it out, so this match is approximate.',
  comparisonTitle: 'What changes',
  tradeOff: (basis: Basis, differences: NutrientDifference[]) =>
    differences.length === 0
      ? `For the same ${BASIS_NOUNS[basis]}, the other known values barely change.`
      : `For the same ${BASIS_NOUNS[basis]}, you get ${formatList(differences.map(describeDifference))}.`,
  mainDifference: (difference: NutrientDifference | undefined) =>
    difference ? describeDifference(difference) : 'Nearly the same',
  suggestionsTitle: 'Suggested swaps',
  noSuggestions:
    'No everyday swap is practical this way. Match something else, or choose any food above.',
  suggestionsSource: 'Everyday foods, with USDA values',
  showSuggestions: 'Try another swap',
  startersTitle: 'Start with one of these',
  orderGroup: 'Order',
  orders: {
    closest: 'Closest',
    moreProtein: 'More protein',
    fewerKcal: 'Fewer calories',
  } satisfies Record<SuggestionOrder, string>,
  recipeImpactTitle: 'The recipe, per serving',
  apply: 'Apply to recipe',
  applied: 'Swap applied',
  swapErrors: {
    replacementOutOfRange: () =>
      `A recipe amount must be from ${validation.range(LIMITS.grams, 'g')}.`,
    remainderTooSmall: () =>
      `That would leave under ${formatGrams(LIMITS.grams.min)}. Swap all of it, or a little less.`,
    tooManyRows: () => recipes.ingredientLimit,
  } satisfies Record<SwapError, () => string>,
};
