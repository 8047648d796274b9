import type { FoodRole } from '@/domain/suggestions/culinaryProfile';

/**
 * A model-labelled everyday food. An uncommon food of the same role joins `family` when its name
 * contains that text. The first food with a given base name shares its aliases with the others.
 */
type EverydayRow = [usdaNumber: string, name: string, family: string, aliases?: string[]];

/** Foods with a null `role` neither get nor appear in suggestions. */
export type EverydayGroup = { role: FoodRole | null; foods: EverydayRow[] };
