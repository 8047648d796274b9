import type { Macro, Nutrient } from '@/domain/nutrients';

const labels: Record<Nutrient, string> = {
  kcal: 'Energy',
  protein: 'Protein',
  carbs: 'Carbohydrate',
  fat: 'Fat',
  fibre: 'Fibre',
  sugar: 'Sugar',
};

export const nutrients = {
  labels,
  shortLabels: { ...labels, carbs: 'Carbs' },
  initials: { protein: 'P', carbs: 'C', fat: 'F' } satisfies Record<Macro, string>,
  /** For use inside a sentence. */
  names: {
    kcal: 'kcal',
    protein: 'protein',
    carbs: 'carbohydrate',
    fat: 'fat',
    fibre: 'fibre',
    sugar: 'sugar',
  } satisfies Record<Nutrient, string>,
  kcalUnit: 'kcal',
  gramUnit: 'g',
  per100g: 'per 100 g',
  energyShare: (percent: string) => `${percent}% of energy`,
};
