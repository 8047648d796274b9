import { GROUP_CODES, type UsdaFood } from './usdaSource';

const EXCLUDED_GROUP_CODES: string[] = [
  GROUP_CODES.babyFood,
  GROUP_CODES.fastFood,
  GROUP_CODES.restaurant,
];

// SR28 writes most brands in capitals. These abbreviations are not brands.
const GENERIC_ABBREVIATIONS = /includes USDA|BBQ|NFS\b/g;

const EXCLUDED_PATTERNS = [
  /[A-Z]{3,}/,
  // Brands that are not in capitals.
  /Reddi Wip|Muscle Milk|Creamsicle|Propel|Powerade|Pockets|Ready Crust|\bhain\b|Cornnuts|Incaparina/i,
  /restaurant|fast.food|school|\binfant|babyfood|\bchild\b|Milk, human/i,
  // Not sold to home cooks.
  /industrial|^USDA Commodity|mechanically|Not manufactured|from item \d|ultraviolet|glucose reduced/i,
  /^Shortening(?!.*household)|^Milk, (filled|producer)|lauric acid|olestra/i,
  /(external|seam|intermuscular|subcutaneous) fat|carcass|manufacturing beef/i,
];

/** False for baby, restaurant, branded and industrial foods. */
export function isPlainFood({ groupCode, manufacturer, description }: UsdaFood): boolean {
  const text = description.replace(GENERIC_ABBREVIATIONS, '');
  return (
    !EXCLUDED_GROUP_CODES.includes(groupCode) &&
    manufacturer === '' &&
    !EXCLUDED_PATTERNS.some((pattern) => pattern.test(text))
  );
}
