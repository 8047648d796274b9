import type { Basis, NutrientsPer100g } from './nutrients';

/** An unsaved record of the online database. Its name may be empty and its values out of range. */
export type OnlineProduct = NutrientsPer100g & {
  barcode: string;
  name: string;
  brand: string | null;
  /** Values that the record lacks. Each is set to 0 until the user confirms or corrects it. */
  missingValues: Basis[];
};
