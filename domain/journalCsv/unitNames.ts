import { UNIT_SYSTEMS, UNITS, type Dimension, type Unit } from '../units';
import { splitWords } from './cellText';
import type { CsvRow, UnitsByDimension } from './types';

export const DIMENSIONS: readonly Dimension[] = ['mass', 'length'];

const UNIT_NAME_PATTERNS: readonly [Unit, RegExp][] = [
  ['kg', /^(kgs?|kilos?|kilograms?)$/],
  ['lb', /^(lbs?|pounds?)$/],
  ['cm', /^(cms?|centimet(re|er)s?)$/],
  ['in', /^(ins?|inch|inches|")$/],
];

export function parseUnit(text: string): Unit | null {
  const name = splitWords(text).join(' ');
  return UNIT_NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
}

export function isUnitOf(dimension: Dimension, unit: Unit | null | undefined): unit is Unit {
  return UNIT_SYSTEMS.some((unitSystem) => UNITS[unitSystem][dimension] === unit);
}

function findUnitsInRow(row: CsvRow): Unit[] {
  const words = row.cells.flatMap(splitWords);
  const isUnitStatement = words.includes('unit') || words.includes('units');

  return words.flatMap((word, index) => {
    const unitSystem = UNIT_SYSTEMS.find((name) => name === word);
    if (unitSystem && isUnitStatement) return Object.values(UNITS[unitSystem]);

    // "Goal: 70 kg" and "Weigh-in" do not state the unit of the table.
    const followsNumber = /\d$/.test(words[index - 1] ?? '');
    const isPreposition = word === 'in' && !(isUnitStatement && index === words.length - 1);
    return followsNumber || isPreposition ? [] : (parseUnit(word) ?? []);
  });
}

/** Returns the unit of each dimension for which `rows` name exactly one. */
export function findStatedUnits(rows: readonly CsvRow[]): UnitsByDimension {
  const namedUnits = [...new Set(rows.flatMap(findUnitsInRow))];
  const statedUnits: UnitsByDimension = {};
  for (const dimension of DIMENSIONS) {
    const units = namedUnits.filter((unit) => isUnitOf(dimension, unit));
    if (units.length === 1) statedUnits[dimension] = units[0];
  }
  return statedUnits;
}
