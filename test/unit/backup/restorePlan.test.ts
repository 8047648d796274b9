import * as fc from 'fast-check';

import { planRestore } from '@/domain/backup/restorePlan';
import { createId } from '@/services/ids';
import fixture from '@/test/fixtures/backup-v1.json';

import { journalArbitrary } from './arbitraries';

const EMPTY_DATA = { profile: null, entries: [], products: [], recipes: [], drafts: [] };
const { profile, entries, products, recipes, drafts } = fixture;
const FULL_DATA = { profile, entries, products, recipes, drafts };
const [entry] = entries;

function createPlan(current, backup, winner = 'current') {
  return planRestore({ ...EMPTY_DATA, ...current }, { ...EMPTY_DATA, ...backup }, winner, createId);
}

/** Upserts the first `writeCount` planned entries by id, as the store does. */
function restoreEntries(current, backup, winner, writeCount = Infinity) {
  const { writes } = createPlan({ entries: current }, { entries: backup }, winner);
  const upserted = [...current, ...writes.entries.slice(0, writeCount)];
  return [...new Map(upserted.map((record) => [record.id, record])).values()];
}

function indexValuesByDate(journal) {
  return Object.fromEntries(journal.map(({ id, ...values }) => [values.date, values]));
}

test('restores every record unchanged into an empty app', () => {
  expect(createPlan({}, FULL_DATA).writes).toEqual(FULL_DATA);
});

test.each(['current', 'incoming'])('equal data needs no write when %s wins', (winner) => {
  expect(createPlan(FULL_DATA, FULL_DATA, winner)).toMatchObject({
    writeCount: 0,
    conflictCount: 0,
  });
});

test('a different timestamp alone is not a conflict', () => {
  const current = { products: [{ ...products[0], updatedAt: '2026-05-01T00:00:00.000Z' }] };
  expect(createPlan(current, { products }).sections.products.counts.unchanged).toBe(1);
});

test.each([
  ['current', []],
  ['incoming', recipes],
])('resolves a recipe with other ingredients when %s wins', (winner, expectedWrites) => {
  const plan = createPlan({ recipes: [{ ...recipes[0], ingredients: [] }] }, { recipes }, winner);
  expect(plan).toMatchObject({ conflictCount: 1, writes: { recipes: expectedWrites } });
});

test.each([
  ['current', 75],
  ['incoming', 80],
])('merges entries of one date field by field when %s wins', (winner, expectedWeightKg) => {
  const currentEntry = { ...entry, id: createId(), weightKg: 75, waistCm: null };
  const backupEntry = { ...entry, hipCm: null, note: '' };
  const { writes } = createPlan({ entries: [currentEntry] }, { entries: [backupEntry] }, winner);
  expect(writes.entries).toEqual([{ ...currentEntry, weightKg: expectedWeightKg, waistCm: 90 }]);
});

test('keeps both days when an entry was moved to another date after the backup', () => {
  const journal = restoreEntries([{ ...entry, date: '2026-03-05' }], [entry], 'incoming');
  expect(journal.map(({ date }) => date)).toEqual(['2026-03-05', '2026-03-01']);
});

test('fills the empty fields of a profile without a conflict', () => {
  const plan = createPlan({ profile: { ...profile, heightCm: null } }, { profile });
  expect(plan).toMatchObject({ conflictCount: 0, writes: { profile } });
});

test('omits a draft of a recipe that was saved later', () => {
  const savedRecipe = { ...recipes[0], id: drafts[0].id, updatedAt: '2026-05-01T00:00:00.000Z' };
  expect(createPlan({ recipes: [savedRecipe] }, { drafts }).writes.drafts).toEqual([]);
});

describe('for any two journals', () => {
  function checkProperty(predicate) {
    const winnerArbitrary = fc.constantFrom('current', 'incoming');
    fc.assert(
      fc.property(journalArbitrary, journalArbitrary, winnerArbitrary, fc.nat(5), predicate),
    );
  }

  test('each date of either side ends with exactly one entry', () => {
    checkProperty((current, backup, winner) => {
      const expectedDates = new Set([...current, ...backup].map(({ date }) => date));
      const dates = restoreEntries(current, backup, winner).map(({ date }) => date);
      expect(dates.sort()).toEqual([...expectedDates].sort());
    });
  });

  test('restoring twice writes nothing more', () => {
    checkProperty((current, backup, winner) => {
      const restored = restoreEntries(current, backup, winner);
      expect(createPlan({ entries: restored }, { entries: backup }, winner).writeCount).toBe(0);
    });
  });

  test('restoring again after an interruption gives the uninterrupted result', () => {
    checkProperty((current, backup, winner, writeCount) => {
      const interrupted = restoreEntries(current, backup, winner, writeCount);
      expect(indexValuesByDate(restoreEntries(interrupted, backup, winner))).toEqual(
        indexValuesByDate(restoreEntries(current, backup, winner)),
      );
    });
  });
});
