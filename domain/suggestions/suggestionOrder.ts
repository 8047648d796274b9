import type { Basis } from '../nutrients';

export const SUGGESTION_ORDERS = ['closest', 'moreProtein', 'fewerKcal'] as const;
export type SuggestionOrder = (typeof SUGGESTION_ORDERS)[number];

const SORTED_NUTRIENTS: Record<SuggestionOrder, Basis | null> = {
  closest: null,
  moreProtein: 'protein',
  fewerKcal: 'kcal',
};

/** Omits the order whose nutrient `basis` holds equal. */
export function getSuggestionOrders(basis: Basis): SuggestionOrder[] {
  return SUGGESTION_ORDERS.filter((order) => SORTED_NUTRIENTS[order] !== basis);
}
