import * as fc from 'fast-check';

import { fromEpochDay } from '@/domain/dates';
import { CIRCUMFERENCE_KEYS } from '@/domain/measurements';

const SYNTAX_FRAGMENTS = [...'=+-@\'",;|\t\n :/.{}[]0 9é😀', 'e\u0301', 'null', '--', 'Date', 'kg'];

export const syntaxTextArbitrary = fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS) });

function createValueArbitrary(min, max) {
  return fc.double({ min, max, noNaN: true });
}

// Few distinct ids and dates, so that two generated journals often collide on both.
const entryArbitrary = fc.record({
  id: fc.integer({ min: 0, max: 9 }).map((digit) => `00000000-0000-4000-8000-00000000000${digit}`),
  date: fc.integer({ min: 20_000, max: 20_009 }).map(fromEpochDay),
  weightKg: createValueArbitrary(20, 400),
  ...Object.fromEntries(
    CIRCUMFERENCE_KEYS.map((key) => [key, fc.option(createValueArbitrary(10, 250), { freq: 2 })]),
  ),
  note: syntaxTextArbitrary,
  createdAt: fc.constant('2025-01-01T00:00:00.000Z'),
});

export const journalArbitrary = fc.uniqueArray(entryArbitrary, {
  minLength: 1,
  maxLength: 6,
  comparator: (first, second) => first.id === second.id || first.date === second.date,
});

/** Generates `text` with up to four ranges replaced by syntax characters. */
export function createDamagedTextArbitrary(text) {
  const editArbitrary = fc.tuple(fc.nat(text.length), fc.nat(8), syntaxTextArbitrary);
  return fc
    .array(editArbitrary, { minLength: 1, maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (result, [index, length, replacement]) =>
          result.slice(0, index) + replacement + result.slice(index + length),
        text,
      ),
    );
}
