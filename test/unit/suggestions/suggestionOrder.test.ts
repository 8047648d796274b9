import { getSuggestionOrders } from '@/domain/suggestions/suggestionOrder';

test.each([
  ['kcal', ['closest', 'moreProtein']],
  ['protein', ['closest', 'fewerKcal']],
  ['carbs', ['closest', 'moreProtein', 'fewerKcal']],
  ['fat', ['closest', 'moreProtein', 'fewerKcal']],
])('the %s basis has the orders %j', (basis, expectedOrders) => {
  expect(getSuggestionOrders(basis)).toEqual(expectedOrders);
});
