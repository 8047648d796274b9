import * as v from 'valibot';

import { isIsoDate } from './dates';
import { PRODUCT_SOURCES, type FoodSnapshot, type Product } from './food';
import type { JournalEntry } from './journalEntry';
import { LIMITS, MAX_INGREDIENT_COUNT, MAX_TEXT_LENGTH, type Range } from './limits';
import { ACTIVITY_LEVELS, GOALS, SEXES, type Profile } from './profile';
import type { Recipe, RecipeDraft } from './recipe';
import { UNIT_SYSTEMS } from './units';

function createRangeSchema({ min, max }: Range) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createTextSchema(maxLength: number) {
  return v.pipe(v.string(), v.maxLength(maxLength));
}

export const idSchema = v.pipe(v.string(), v.uuid());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const dateSchema = v.pipe(v.string(), v.check(isIsoDate));
const nameSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TEXT_LENGTH.name));
const circumferenceSchema = v.nullable(createRangeSchema(LIMITS.circumferenceCm));
const nutrientSchema = createRangeSchema(LIMITS.nutrientPer100g);

export const profileSchema = v.object({
  sex: v.nullable(v.picklist(SEXES)),
  birthDate: v.nullable(dateSchema),
  heightCm: v.nullable(createRangeSchema(LIMITS.heightCm)),
  activity: v.nullable(v.picklist(ACTIVITY_LEVELS)),
  goal: v.nullable(v.picklist(GOALS)),
  unitSystem: v.picklist(UNIT_SYSTEMS),
  updatedAt: timestampSchema,
}) satisfies v.GenericSchema<Profile>;

export const journalEntrySchema = v.object({
  id: idSchema,
  date: dateSchema,
  weightKg: v.nullable(createRangeSchema(LIMITS.weightKg)),
  neckCm: circumferenceSchema,
  chestCm: circumferenceSchema,
  armCm: circumferenceSchema,
  waistCm: circumferenceSchema,
  hipCm: circumferenceSchema,
  thighCm: circumferenceSchema,
  calfCm: circumferenceSchema,
  note: createTextSchema(MAX_TEXT_LENGTH.note),
  createdAt: timestampSchema,
}) satisfies v.GenericSchema<JournalEntry>;

const snapshotSchema = v.object({
  name: nameSchema,
  usdaNumber: v.nullable(v.pipe(v.string(), v.regex(/^\d{5}$/))),
  kcal100: createRangeSchema(LIMITS.kcalPer100g),
  protein100: nutrientSchema,
  carbs100: nutrientSchema,
  fat100: nutrientSchema,
  fibre100: v.nullable(nutrientSchema),
  sugar100: v.nullable(nutrientSchema),
}) satisfies v.GenericSchema<FoodSnapshot>;

export const productSchema = v.object({
  id: idSchema,
  ...snapshotSchema.entries,
  barcode: v.nullable(v.pipe(v.string(), v.regex(/^\d{1,40}$/))),
  brand: v.nullable(createTextSchema(MAX_TEXT_LENGTH.brand)),
  source: v.picklist(PRODUCT_SOURCES),
  updatedAt: timestampSchema,
}) satisfies v.GenericSchema<Product>;

const ingredientSchema = v.object({
  productId: idSchema,
  grams: createRangeSchema(LIMITS.grams),
  snapshot: snapshotSchema,
});

export const recipeSchema = v.object({
  id: idSchema,
  name: nameSchema,
  servings: v.pipe(createRangeSchema(LIMITS.servings), v.integer()),
  steps: createTextSchema(MAX_TEXT_LENGTH.steps),
  ingredients: v.pipe(v.array(ingredientSchema), v.maxLength(MAX_INGREDIENT_COUNT)),
  cookedWeightGrams: v.nullable(createRangeSchema(LIMITS.cookedWeightGrams)),
  isCookedWeightConfirmed: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}) satisfies v.GenericSchema<Recipe>;

const draftRowSchema = v.object({
  rowId: v.string(),
  productId: v.nullable(idSchema),
  gramsText: v.string(),
  snapshot: snapshotSchema,
});

// A draft holds text that is not validated yet, so its strings are unconstrained.
export const recipeDraftSchema = v.object({
  id: idSchema,
  name: v.string(),
  servingsText: v.string(),
  steps: v.string(),
  rows: v.array(draftRowSchema),
  cookedWeightText: v.string(),
  isCookedWeightConfirmed: v.boolean(),
  updatedAt: timestampSchema,
}) satisfies v.GenericSchema<RecipeDraft>;
