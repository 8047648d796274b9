import { parseLabel } from '@/domain/labelValues';
import {
  createProductInput,
  createProductWithoutReview,
  listUnconfirmedValues,
  switchLabelBasis,
} from '@/domain/productInput';

import { buildProduct } from '../support/builders';

function parseTypedLabel(fields) {
  return parseLabel({ ...createProductInput(buildProduct()), ...fields });
}

function parseServingLabel(servingGrams, fields) {
  return parseTypedLabel({ labelBasis: 'perServing', servingGrams, ...fields });
}

describe('values per serving', () => {
  test('120 kcal in 30 g is stored as 400', () => {
    expect(parseServingLabel('30', { kcal: '120' }).nutrients.kcal100).toBe(400);
  });

  test('130 kcal in 14 g is near the limit and not saved as it is', () => {
    expect(parseServingLabel('14', { kcal: '130' })).toMatchObject({
      values: { kcal: { status: 'nearLimit', value: 928.57 } },
      nutrients: null,
    });
  });

  test('accepting the limit stores 900', () => {
    expect(
      parseServingLabel('14', { kcal: '130', cappedNutrients: ['kcal'] }).nutrients.kcal100,
    ).toBe(900);
  });

  test.each([
    ['94.5', 'valid'],
    ['94.6', 'aboveLimit'],
  ])('%s kcal in 10 g with the limit accepted is %s', (kcal, expected) => {
    expect(parseServingLabel('10', { kcal, cappedNutrients: ['kcal'] }).values.kcal.status).toBe(
      expected,
    );
  });

  test('nothing is converted without a serving size', () => {
    expect(parseServingLabel('', { kcal: '120' }).nutrients).toBeNull();
  });
});

describe('values per 100 g', () => {
  test.each([
    ['35', null],
    ['35.1', 105.1],
  ])('35 g + 35 g + %s g has the excess sum %p', (fat, expected) => {
    expect(parseTypedLabel({ protein: '35', carbs: '35', fat }).excessMacroSum).toBe(expected);
  });

  test.each([
    { kcal: '901' },
    { fat: '100.1' },
    { sugar: '-1' },
    { protein: '' },
    { kcal: '1,250' },
  ])('%j is rejected', (fields) => {
    expect(parseTypedLabel(fields).nutrients).toBeNull();
  });

  test('a blank fibre is unknown while a typed 0 is zero', () => {
    expect(parseTypedLabel({ fibre: '', sugar: '0' }).nutrients).toMatchObject({
      fibre100: null,
      sugar100: 0,
    });
  });
});

describe('online products', () => {
  const template = buildProduct({
    source: 'online',
    kcal100: 200,
    carbs100: 50,
    missingValues: [],
  });

  test('a complete product needs no review', () => {
    expect(createProductWithoutReview(template)).toMatchObject({ source: 'online', kcal100: 200 });
  });

  test.each([
    ['a missing value', { missingValues: ['fat'] }],
    ['no name', { name: '' }],
    ['an out-of-range value', { carbs100: 112 }],
    ['an impossible macro sum', { protein100: 90 }],
    ['more sugar than carbohydrate', { sugar100: 60 }],
    ['kilojoules given as kcal', { kcal100: 837 }],
  ])('a product with %s needs a review', (_description, overrides) => {
    expect(createProductWithoutReview({ ...template, ...overrides })).toBeNull();
  });

  test('a corrected value no longer needs confirming', () => {
    const incompleteTemplate = { ...template, missingValues: ['protein', 'fat'] };
    const input = { ...createProductInput(incompleteTemplate), protein: '4' };
    expect(listUnconfirmedValues(incompleteTemplate, input)).toEqual(['fat']);
  });
});

describe('switching to per serving', () => {
  const template = buildProduct({ kcal100: 77 });
  const input = { ...createProductInput(template), protein: '4' };

  test('clears a stored value and keeps a typed one', () => {
    expect(switchLabelBasis(template, input, 'perServing')).toMatchObject({
      kcal: '',
      protein: '4',
    });
  });

  test('and back restores the stored value', () => {
    expect(
      switchLabelBasis(template, switchLabelBasis(template, input, 'perServing'), 'per100g'),
    ).toEqual(input);
  });
});
