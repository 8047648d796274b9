import { fromEpochDay, getTimestamp, getToday, toEpochDay } from '@/domain/dates';
import { createSnapshot, type Product } from '@/domain/food';
import { createEmptyEntry, type JournalEntry } from '@/domain/journalEntry';
import { createBasicProduct } from '@/domain/productInput';
import type { Profile } from '@/domain/profile';
import type { Recipe } from '@/domain/recipe';
import { roundTo } from '@/domain/rounding';
import type { BasicFoodCatalog } from '@/services/basicFoods/catalog';

export const SAMPLE_PROFILE: Profile = {
  sex: 'female',
  birthDate: '1991-05-14',
  heightCm: 168,
  activity: 3,
  goal: 'lose',
  unitSystem: 'metric',
  updatedAt: getTimestamp(),
};

// Grams by search query.
const SAMPLE_DISHES: { name: string; servings: number; grams: Record<string, number> }[] = [
  {
    name: 'Lemon chicken with rice',
    servings: 4,
    grams: {
      'chicken breast': 600,
      'white rice raw': 280,
      broccoli: 400,
      butter: 40,
      'lemon juice': 45,
    },
  },
  {
    name: 'Overnight oats',
    servings: 2,
    grams: { oats: 100, 'greek yogurt': 250, blueberries: 120, honey: 20 },
  },
  {
    name: 'Red lentil soup',
    servings: 6,
    grams: { 'red lentils': 400, carrot: 250, onion: 150, 'olive oil': 30 },
  },
  {
    name: 'Salmon traybake',
    servings: 2,
    grams: { salmon: 280, potato: 450, asparagus: 200, 'olive oil': 15 },
  },
];

const ID_GROUPS = { entry: 1, product: 2, recipe: 3 };

export function createSampleId(kind: keyof typeof ID_GROUPS, index: number): string {
  return `0000000${ID_GROUPS[kind]}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Daily weights that end today, with tape measurements every second week. */
export function createSampleEntries(dayCount: number): JournalEntry[] {
  const today = toEpochDay(getToday());
  return Array.from({ length: dayCount }, (_, daysAgo) => {
    const excessKg = 3.5 * Math.sin(daysAgo / 75) + daysAgo / 450;
    const waterKg = 0.35 * Math.sin(daysAgo * 2.1) + 0.25 * Math.sin(daysAgo * 0.9);
    const entry = createEmptyEntry(createSampleId('entry', daysAgo), fromEpochDay(today - daysAgo));
    entry.weightKg = roundTo(66.4 + excessKg + waterKg, 1);
    if (daysAgo % 14 !== 1) return entry;

    const getCircumference = (baseCm: number) => roundTo(baseCm * (1 + excessKg / 70), 1);
    return {
      ...entry,
      neckCm: getCircumference(32.5),
      chestCm: getCircumference(90),
      waistCm: getCircumference(74),
      hipCm: getCircumference(98),
      thighCm: getCircumference(56),
      note: 'Measured before breakfast',
    };
  });
}

export function createSampleRecipe(
  index: number,
  name: string,
  servings: number,
  rows: { product: Product; grams: number }[],
): Recipe {
  const timestamp = new Date(Date.now() - index * 60_000).toISOString();
  return {
    id: createSampleId('recipe', index),
    name,
    servings,
    steps: 'Prepare everything first. Cook gently, taste, and season at the end.',
    ingredients: rows.map(({ product, grams }) => ({
      productId: product.id,
      grams,
      snapshot: createSnapshot(product),
    })),
    cookedWeightGrams: null,
    isCookedWeightConfirmed: true,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function createSampleData(catalog: BasicFoodCatalog) {
  const products: Product[] = [];

  function addProduct(query: string): Product {
    const [food] = catalog.searchFoods(query);
    if (!food) throw new Error(`No basic food matches the query "${query}".`);
    const product = createBasicProduct(food, food.usdaNumber);
    products.push(product);
    return product;
  }

  const recipes = SAMPLE_DISHES.map((dish, index) => {
    const rows = Object.entries(dish.grams).map(([query, grams]) => ({
      product: addProduct(query),
      grams,
    }));
    return createSampleRecipe(index, dish.name, dish.servings, rows);
  });
  return { profile: SAMPLE_PROFILE, entries: createSampleEntries(86), products, recipes };
}
