import { readUsdaFoods } from '@/scripts/basicFoods/usdaSource';
import { createBasicFoodCatalog } from '@/services/basicFoods/catalog';

import { LABELLED_QUERIES } from './labelledQueries';

const descriptionsByNumber = new Map(
  readUsdaFoods().map((source) => [source.usdaNumber, source.description]),
);

let catalog;
beforeAll(async () => {
  catalog = await createBasicFoodCatalog();
});

function calculateHitRate(resultCount) {
  const hits = LABELLED_QUERIES.filter(([query, expectedDescription]) =>
    catalog
      .searchFoods(query)
      .slice(0, resultCount)
      .some((food) => expectedDescription.test(descriptionsByNumber.get(food.usdaNumber))),
  );
  return hits.length / LABELLED_QUERIES.length;
}

describe('getFood', () => {
  test('returns the SR28 values and portions of a USDA number', () => {
    expect(catalog.getFood('04053')).toEqual({
      usdaNumber: '04053',
      name: 'Olive oil',
      kcal100: 884,
      protein100: 0,
      carbs100: 0,
      fat100: 100,
      fibre100: 0,
      sugar100: 0,
      portions: [
        { label: '1 tbsp', grams: 13.5 },
        { label: '1 cup', grams: 216 },
      ],
    });
  });

  test('returns undefined for an unknown number', () => {
    expect(catalog.getFood('99999')).toBeUndefined();
  });
});

test('everydayFoods lists a staple before a less common food', () => {
  const names = catalog.everydayFoods.map((food) => food.name);
  expect(names.filter((name) => ['Venison, raw', 'Honey'].includes(name))).toEqual([
    'Honey',
    'Venison, raw',
  ]);
});

describe('searchFoods', () => {
  test('ranks a correct food first for at least 90% of the labelled queries', () => {
    expect(calculateHitRate(1)).toBeGreaterThanOrEqual(0.9);
  });

  test('ranks a correct food in the top three for at least 97% of the labelled queries', () => {
    expect(calculateHitRate(3)).toBeGreaterThanOrEqual(0.97);
  });

  test('ranks each everyday food first for its full name', () => {
    const misses = catalog.everydayFoods.filter(
      (food) => catalog.searchFoods(food.name)[0] !== food,
    );
    expect(misses.map((food) => food.name)).toEqual([]);
  });

  test('returns no other food for one that the table lacks', () => {
    expect(catalog.searchFoods('oat milk')).toEqual([]);
  });
});
