export const DATA_SOURCE_URLS = {
  online: 'https://world.openfoodfacts.org',
  basic: 'https://fdc.nal.usda.gov',
} as const;
