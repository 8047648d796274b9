import type { BasicFood } from '@/domain/food';
import { LIMITS, MAX_TEXT_LENGTH } from '@/domain/limits';
import { encodeRow, TIERS, type TableEntry } from '@/services/basicFoods/tableRow';
import { tokenizeText } from '@/services/foodSearch/tokenize';

import { listEverydayFoods, type EverydayFood } from './everydayFoods';
import { formatName } from './names/formatName';
import { isPlainFood } from './plainFoods';
import { formatPortions } from './portions';
import { createProfile, inferProfile } from './profiles';
import type { UsdaFood } from './usdaSource';

/** The everyday foods in browsing order, then the other plain foods by USDA number. */
export function createTable(sources: readonly UsdaFood[]): TableEntry[] {
  const everydayFoods = listEverydayFoods();
  const usedNameKeys = new Set<string>();

  const everydayEntries: TableEntry[] = [];
  for (const everydayFood of everydayFoods) {
    const source = sources.find(({ usdaNumber }) => usdaNumber === everydayFood.usdaNumber);
    if (!source) throw new Error(`SR28 has no food with USDA number ${everydayFood.usdaNumber}.`);
    usedNameKeys.add(getNameKey(everydayFood.name));
    usedNameKeys.add(getNameKey(formatName(source.description)));
    everydayEntries.push(createEverydayTableEntry(source, everydayFood));
  }

  // Records that differ only in a detail that names omit, such as the beef grade, become one food.
  const otherEntries: TableEntry[] = [];
  for (const source of sources.filter(isPlainFood).sort(compareByPreference)) {
    const name = formatName(source.description);
    const nameKey = getNameKey(name);
    if (usedNameKeys.has(nameKey) || name.length > MAX_TEXT_LENGTH.name) continue;
    usedNameKeys.add(nameKey);
    otherEntries.push({
      food: createFood(source, name),
      tier: source.isSurveyed ? TIERS.surveyed : TIERS.other,
      profile: inferProfile(source, name, everydayFoods),
      aliases: [],
    });
  }
  otherEntries.sort(
    (first, second) => Number(first.food.usdaNumber) - Number(second.food.usdaNumber),
  );

  return [...everydayEntries, ...otherEntries];
}

/** JSON with one food per line, so that a diff shows which foods changed. */
export function serializeTable(entries: readonly TableEntry[]): string {
  return `[\n${entries.map((entry) => JSON.stringify(encodeRow(entry))).join(',\n')}\n]\n`;
}

function createEverydayTableEntry(source: UsdaFood, everydayFood: EverydayFood): TableEntry {
  const { name, role, family, aliases, tier } = everydayFood;
  return {
    food: createFood(source, name),
    tier,
    profile: createProfile(name, role, family),
    aliases,
  };
}

function createFood({ usdaNumber, nutrients, portions }: UsdaFood, name: string): BasicFood {
  // SR28 lists 902 kcal for pure animal fats, which is above the limit for a product.
  const kcal100 = Math.min(nutrients.kcal100, LIMITS.kcalPer100g.max);
  return { usdaNumber, name, ...nutrients, kcal100, portions: formatPortions(portions) };
}

/** Equal for names that differ only in case, punctuation or word order. */
function getNameKey(name: string): string {
  return tokenizeText(name).sort().join(' ');
}

/** Puts the most representative record first: an average of all grades, then a surveyed food. */
function compareByPreference(first: UsdaFood, second: UsdaFood): number {
  const isAverage = (source: UsdaFood) => source.description.includes('all grades');
  return (
    Number(isAverage(second)) - Number(isAverage(first)) ||
    Number(second.isSurveyed) - Number(first.isSurveyed)
  );
}
