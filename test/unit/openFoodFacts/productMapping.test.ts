import * as fc from 'fast-check';

import { mapProductRecord } from '@/services/openFoodFacts/productMapping';

import { ONLINE_RECORDS } from '../../support/onlineRecords';

function mapFields(fields) {
  return mapProductRecord({ code: '2000000000015', ...fields });
}

test("maps the spec's example record", () => {
  expect(mapProductRecord(ONLINE_RECORDS[0])).toEqual({
    barcode: '3017620422003',
    name: 'Nutella',
    brand: 'Ferrero',
    kcal100: 539,
    protein100: 6.3,
    carbs100: 57.5,
    fat100: 30.9,
    fibre100: 0,
    sugar100: 56.3,
    missingValues: [],
  });
});

test.each([
  [{ 'energy-kj_100g': 1400 }, 335],
  [{ energy_100g: 1400 }, 335],
  [{ 'energy-kcal_100g': 330, energy_100g: 1400 }, 330],
  [{ 'energy-kcal_100g': '41.999999' }, 42],
  [{ 'energy-kcal_100g': 5250 }, 5250],
])('the energy of %j is %p kcal', (nutriments, expected) => {
  expect(mapFields({ nutriments }).kcal100).toBe(expected);
});

test.each([
  ['absent', undefined],
  ['not an object', 'none'],
  ['per serving', { 'energy-kcal_serving': 136, fat_serving: 1, fat: 1 }],
  ['as prepared', { 'energy-kcal_prepared_100g': 72, fat_prepared_100g: 1.8 }],
  ['not numbers', { 'energy-kcal_100g': '', fat_100g: 'traces', fiber_100g: null }],
])('nutriments that are %s count as missing', (_description, nutriments) => {
  expect(mapFields({ nutriments })).toMatchObject({
    kcal100: 0,
    fat100: 0,
    fibre100: null,
    sugar100: null,
    missingValues: ['kcal', 'protein', 'carbs', 'fat'],
  });
});

test('a true zero is not missing', () => {
  const nutriments = { 'energy-kcal_100g': 0, proteins_100g: 0, carbohydrates_100g: '0' };
  expect(mapFields({ nutriments }).missingValues).toEqual(['fat']);
});

test.each([
  [{ product_name: '  Mince  &lt;5% &quot;lean&quot; ' }, 'Mince <5% "lean"'],
  [{ product_name: '', product_name_de: 'Quark' }, 'Quark'],
  [{ product_name: 42 }, ''],
  [{ product_name: 'a'.repeat(81) }, `${'a'.repeat(79)}…`],
])('the name of %j is %p', (fields, expected) => {
  expect(mapFields(fields).name).toBe(expected);
});

test('the brand is the first of a comma list', () => {
  expect(mapFields({ brands: 'Own brand, Parent company' }).brand).toBe('Own brand');
});

test('arbitrary field values give a finite energy', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const product = mapFields({
        product_name: value,
        brands: value,
        nutriments: { energy_100g: value },
      });
      expect(Number.isFinite(product.kcal100)).toBe(true);
    }),
    { examples: [[Number.MAX_VALUE]] },
  );
});
