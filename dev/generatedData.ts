import type { Product } from '@/domain/food';
import { createBasicProduct } from '@/domain/productInput';
import type { BasicFoodCatalog } from '@/services/basicFoods/catalog';

import {
  createSampleEntries,
  createSampleId,
  createSampleRecipe,
  SAMPLE_PROFILE,
} from './sampleData';

export type DataSize = { entryCount: number; productCount: number; recipeCount: number };

export const DATA_SIZES = {
  usual: { entryCount: 365, productCount: 500, recipeCount: 50 },
  large: { entryCount: 3650, productCount: 5000, recipeCount: 500 },
} satisfies Record<string, DataSize>;

/** The first recipe has 50 rows and long steps. The others have 8 rows. */
export const LONG_RECIPE_ID = createSampleId('recipe', 0);

const NAME_SUFFIXES = [
  'family pack, reduced salt',
  'organic',
  'value range',
  'premium',
  'market',
  'classic',
  'light',
  'select',
  'farm',
];

export function generateData(catalog: BasicFoodCatalog, size: DataSize) {
  const products = NAME_SUFFIXES.flatMap((suffix) =>
    catalog.everydayFoods.map((food) => ({ ...food, name: `${food.name}, ${suffix}` })),
  )
    .slice(0, size.productCount)
    .map((food, index): Product => ({
      ...createBasicProduct(food, food.usdaNumber),
      id: createSampleId('product', index),
      usdaNumber: null,
      source: 'manual',
    }));

  const recipes = Array.from({ length: size.recipeCount }, (_, index) => {
    const isLong = index === 0;
    const rows = products
      .slice(index * 8, index * 8 + (isLong ? 50 : 8))
      .map((product, rowIndex) => ({ product, grams: 20 + 15 * rowIndex }));
    const recipe = createSampleRecipe(
      index,
      `${rows[0]?.product.name.split(',')[0]} bake`,
      4,
      rows,
    );
    return isLong ? { ...recipe, steps: `${recipe.steps}\n`.repeat(60) } : recipe;
  });

  return {
    profile: SAMPLE_PROFILE,
    entries: createSampleEntries(size.entryCount),
    products,
    recipes,
  };
}
