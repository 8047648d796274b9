import * as fc from 'fast-check';

import { BASES } from '@/domain/nutrients';
import { SUGGESTION_ORDERS } from '@/domain/suggestions/suggestionOrder';
import { createBasicFoodCatalog } from '@/services/basicFoods/catalog';

let catalog;
beforeAll(async () => {
  catalog = await createBasicFoodCatalog();
});

const findFood = (name) => catalog.searchFoods(name).find((food) => food.name === name);

function suggestNames(original, overrides = {}) {
  const request = { original, grams: 100, basis: 'kcal', order: 'closest', ...overrides };
  return catalog.suggestSwaps(request)?.map((food) => food.name) ?? null;
}

function createProduct(name, [kcal100, protein100, carbs100, fat100]) {
  return {
    name,
    usdaNumber: null,
    kcal100,
    protein100,
    carbs100,
    fat100,
    fibre100: null,
    sugar100: null,
  };
}

/** Calls `assertSwaps` with the swaps and their grams for generated requests. */
function assertForAllRequests(assertSwaps, orders = SUGGESTION_ORDERS) {
  const requestArbitrary = fc.record({
    original: fc.constantFrom(...catalog.everydayFoods),
    grams: fc.integer({ min: 1, max: 5000 }),
    basis: fc.constantFrom(...BASES),
    order: fc.constantFrom(...orders),
  });
  fc.assert(
    fc.property(requestArbitrary, (request) => {
      const field = `${request.basis}100`;
      const swaps = (catalog.suggestSwaps(request) ?? []).map((food) => ({
        food,
        grams: (request.grams * request.original[field]) / food[field],
      }));
      fc.pre(swaps.length > 0);
      assertSwaps(swaps, request);
    }),
  );
}

function expectAscending(values) {
  values.slice(1).forEach((value, index) => expect(value - values[index]).toBeGreaterThan(-1e-6));
}

describe('a basic food', () => {
  test.each([
    ['Butter, salted', /oil|spread|margarine|ghee|lard/i],
    ['White rice, cooked', /quinoa|couscous|potato|barley|bulgur|pasta/i],
    ['Chicken breast, skinless, raw', /turkey|tofu|pork tenderloin|cod|bass|tuna|tilapia|halibut/i],
    ['Salmon, farmed, raw', /mackerel|herring|trout|salmon|tuna|bass|cod|sole/i],
    ['Cheddar cheese', /cheese/],
    ['Lentils, boiled', /beans|peas/],
    ['Tilsit cheese', /cheese/],
    ['Walnut oil', /oil|butter|ghee/i],
  ])('%s gets five foods with its role', (name, expectedName) => {
    expect(suggestNames(findFood(name))).toEqual(
      Array(5).fill(expect.stringMatching(expectedName)),
    );
  });

  test('cooked rice gets quinoa, couscous and potato', () => {
    expect(suggestNames(findFood('White rice, cooked'))).toEqual(
      expect.arrayContaining(['Quinoa, cooked', 'Couscous, cooked', 'Potato, boiled']),
    );
  });

  test.each([
    ['Butter, salted', 'Butter, unsalted'],
    ['Spinach, frozen, chopped or leaf, boiled', 'Spinach, boiled'],
  ])('%s does not get its near-duplicate %s', (name, duplicateName) => {
    expect(suggestNames(findFood(name))).not.toContain(duplicateName);
  });

  test('whole milk gets its lighter variant, skim milk, for fewer kcal', () => {
    expect(
      suggestNames(findFood('Whole milk'), { basis: 'protein', order: 'fewerKcal' }),
    ).toContain('Skim milk');
  });

  test('couscous gets only one kind of rice', () => {
    const names = suggestNames(findFood('Couscous, cooked'));
    expect(names.filter((name) => /rice/i.test(name))).toHaveLength(1);
  });

  test('gets [] when its value for the basis is 0', () => {
    expect(suggestNames(findFood('Olive oil'), { basis: 'protein' })).toEqual([]);
  });

  test('gets null when it has no role', () => {
    expect(suggestNames(findFood('Baking powder'))).toBeNull();
  });
});

describe('every list of suggestions', () => {
  test('has at most five foods', () => {
    assertForAllRequests((swaps) => expect(swaps.length).toBeLessThanOrEqual(5));
  });

  test('omits the original', () => {
    assertForAllRequests((swaps, { original }) =>
      expect(swaps.map(({ food }) => food)).not.toContain(original),
    );
  });

  test('has amounts that round to 1-5,000 g', () => {
    assertForAllRequests((swaps) =>
      expect(swaps.filter(({ grams }) => grams < 0.5 || grams >= 5000.5)).toEqual([]),
    );
  });

  test('does not mix raw and cooked foods', () => {
    assertForAllRequests((swaps, { original }) => {
      const names = [original, ...swaps.map(({ food }) => food)].map((food) => food.name).join(' ');
      expect(
        /\b(raw|dry)\b/.test(names) && /\b(cooked|boiled|baked|grilled|fried)\b/.test(names),
      ).toBe(false);
    });
  });

  test('is in descending order of protein for moreProtein', () => {
    assertForAllRequests(
      (swaps) => expectAscending(swaps.map(({ food, grams }) => food.protein100 * grams).reverse()),
      ['moreProtein'],
    );
  });

  test('is in ascending order of energy for fewerKcal', () => {
    assertForAllRequests(
      (swaps) => expectAscending(swaps.map(({ food, grams }) => food.kcal100 * grams)),
      ['fewerKcal'],
    );
  });
});

describe('a manual or online product', () => {
  test.each([
    ['Basmati rice', [350, 8, 78, 1], 'Couscous, dry'],
    ['Basmati rice', [150, 3, 31, 1.5], 'Couscous, cooked'],
    ['Chicken breast fillets 500 g', [106, 24, 0, 1.1], 'Turkey breast, skinless, raw'],
    ['Irish butter', [740, 0.6, 0.6, 82], 'Olive oil'],
    ['Butter cookies', [500, 6, 65, 24], 'Shortbread'],
    ['Tuna in olive oil', [190, 25, 0, 10], 'Sardines, canned in oil, drained'],
  ])('%s with values %j gets %s', (name, values, expectedName) => {
    expect(suggestNames(createProduct(name, values))).toContain(expectedName);
  });

  test('matches when its carbohydrate excludes fibre', () => {
    expect(suggestNames(createProduct('Chia seeds', [450, 20, 3, 31]))).toContain('Hemp seeds');
  });

  test.each([
    ['the name is not a food', 'Product A', [350, 10, 70, 2]],
    ['the values do not fit the name', 'Rice', [20, 1, 3, 0]],
    ['the food is only a modifier', 'Honey loops', [380, 8, 75, 3]],
    ['the values contradict the stated preparation', 'Rice, cooked', [360, 7, 79, 1]],
  ])('gets null when %s', (_reason, name, values) => {
    expect(suggestNames(createProduct(name, values))).toBeNull();
  });
});
