/** Records in the Open Food Facts shape. All but the first are made up and use in-store codes. */
export const ONLINE_RECORDS = [
  {
    code: '3017620422003',
    product_name: 'Nutella',
    brands: 'Ferrero',
    nutriments: {
      'energy-kcal_100g': 539,
      proteins_100g: 6.3,
      carbohydrates_100g: 57.5,
      fat_100g: 30.9,
      fiber_100g: 0,
      sugars_100g: 56.3,
    },
  },
  {
    code: '2000000000015',
    product_name: 'Oat drink, barista',
    brands: 'Own brand',
    nutriments: { 'energy-kcal_100g': 59, proteins_100g: 1, carbohydrates_100g: 6.6, fat_100g: 3 },
  },
  {
    code: '2000000000022',
    product_name: 'Oat bran flakes',
    brands: 'Own brand',
    nutriments: {
      energy_100g: 1400,
      proteins_100g: 12,
      carbohydrates_100g: 52,
      fat_100g: 5,
      fiber_100g: 17,
    },
  },
  {
    code: '2000000000039',
    product_name: 'Oat and honey bar',
    nutriments: { 'energy-kcal_100g': 430, carbohydrates_100g: 64 },
  },
  {
    code: '2000000000046',
    product_name: 'Oatcakes',
    nutriments: {
      'energy-kcal_100g': 1820,
      proteins_100g: 10,
      carbohydrates_100g: 58,
      fat_100g: 17,
    },
  },
];
