import { randomUUID } from 'node:crypto';

import { createSnapshot } from '@/domain/food';
import { EMPTY_MEASUREMENTS } from '@/domain/journalEntry';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

export function buildProfile(overrides = {}) {
  return {
    sex: null,
    birthDate: null,
    heightCm: null,
    activity: null,
    goal: null,
    unitSystem: 'metric',
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** A birth date half a year past the birthday, so that the age holds in every time zone. */
export function getBirthDateForAge(ageYears) {
  const date = new Date();
  date.setMonth(date.getMonth() - 12 * ageYears - 6);
  return date.toISOString().slice(0, 10);
}

export function buildEntry(date, overrides = {}) {
  return {
    id: randomUUID(),
    date,
    ...EMPTY_MEASUREMENTS,
    note: '',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildProduct(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Product',
    usdaNumber: null,
    kcal100: 0,
    protein100: 0,
    carbs100: 0,
    fat100: 0,
    fibre100: null,
    sugar100: null,
    barcode: null,
    brand: null,
    source: 'manual',
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildIngredient(product, grams) {
  return { productId: product.id, grams, snapshot: createSnapshot(product) };
}

export function buildRecipe(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Recipe',
    servings: 1,
    steps: '',
    ingredients: [],
    cookedWeightGrams: null,
    isCookedWeightConfirmed: true,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
