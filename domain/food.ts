import type { NutrientsPer100g } from './nutrients';

export const PRODUCT_SOURCES = ['manual', 'online', 'basic'] as const;
export type ProductSource = (typeof PRODUCT_SOURCES)[number];

/** The values of a food at one point in time. */
export type FoodSnapshot = NutrientsPer100g & {
  name: string;
  /** The five-digit USDA SR28 number. Null for a manual or online product. */
  usdaNumber: string | null;
};

export type Product = FoodSnapshot & {
  id: string;
  barcode: string | null;
  brand: string | null;
  source: ProductSource;
  updatedAt: string;
};

export type Portion = { label: string; grams: number };

/** A row of the built-in USDA table. */
export type BasicFood = FoodSnapshot & { usdaNumber: string; portions: Portion[] };

/** A food chosen for a substitution or a recipe. */
export type FoodSelection = {
  /** Null for a basic food that is not saved as a product. */
  productId: string | null;
  snapshot: FoodSnapshot;
};

export function createSnapshot(food: FoodSnapshot): FoodSnapshot {
  const { name, usdaNumber, kcal100, protein100, carbs100, fat100, fibre100, sugar100 } = food;
  return { name, usdaNumber, kcal100, protein100, carbs100, fat100, fibre100, sugar100 };
}

export function createSelection(food: Product | BasicFood): FoodSelection {
  return { productId: 'id' in food ? food.id : null, snapshot: createSnapshot(food) };
}

/** A deterministic version 8 UUID, so that a basic food is one product on every device. */
export function getBasicProductId(usdaNumber: string): string {
  return `00000000-0000-8000-8000-${usdaNumber.padStart(12, '0')}`;
}
