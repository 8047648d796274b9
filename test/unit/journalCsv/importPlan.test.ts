import * as fc from 'fast-check';
import * as v from 'valibot';

import { fromEpochDay } from '@/domain/dates';
import { planImport } from '@/domain/journalCsv/importPlan';
import { readDays } from '@/domain/journalCsv/readDays';
import { readTable } from '@/domain/journalCsv/readTable';
import { journalEntrySchema } from '@/domain/recordSchemas';
import { createId } from '@/services/ids';

import { createDamagedTextArbitrary } from '../backup/arbitraries';
import { readCsv, TODAY } from './readCsv';

const FILE = 'Date,Weight (kg),Waist (cm)\n2025-05-02,71,84\n2025-05-20,70,83';

async function planFile(currentEntries, text) {
  return planImport(currentEntries, (await readCsv(text)).days, createId);
}

test('keeps the values of an existing entry and fills its empty fields', async () => {
  const [entry] = (await planFile([], 'Date,Weight (kg)\n2025-05-02,75')).writes;
  const { writes } = await planFile([entry], FILE);
  expect(writes[0]).toEqual({ ...entry, weightKg: 75, waistCm: 84 });
});

test('a second import changes nothing', async () => {
  const { writes } = await planFile([], FILE);
  expect(await planFile(writes, FILE)).toEqual({
    writes: [],
    conflicts: [],
    counts: { added: 0, completed: 0, conflicting: 0, unchanged: 2 },
  });
});

test('importing again after an interruption adds only the remaining days', async () => {
  const [savedEntry] = (await planFile([], FILE)).writes;
  expect((await planFile([savedEntry], FILE)).writes).toMatchObject([{ date: '2025-05-20' }]);
});

test('timers run and see progress while 10,000 rows are read', async () => {
  const lines = Array.from({ length: 10_000 }, (_, index) => `${fromEpochDay(index)},70`);
  const { table } = readTable(['Date,Weight (kg)', ...lines].join('\n'));
  // A clock that advances on each call makes the number of time slices deterministic.
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 0.02));
  const fractions = [];
  const onProgress = (fraction) => setTimeout(() => fractions.push(fraction));

  const options = { roles: ['date', 'weightKg'], answers: {}, today: TODAY, onProgress };
  const { days } = await readDays(table, options);

  expect(days).toHaveLength(10_000);
  expect(new Set(fractions).size).toBeGreaterThan(20);
});

test('a damaged file gives an error, a question or valid entries', async () => {
  const text =
    'Units: lb\nDate;Time;Weight;Waist (cm);Note\n02/05/2025;7:00 AM;157,5;84;"a; b"\n' +
    '2025-05-20T23:30:00Z;;70 kg;0;\n3 Jun 25;;155;--;c\n\nDate;Steps\n2025-05-21;40\n';
  const answers = { dateOrder: 'dayFirst', mass: 'lb', length: 'cm' };

  await fc.assert(
    fc.asyncProperty(createDamagedTextArbitrary(text), async (damagedText) => {
      const { status, days = [] } = await readCsv(damagedText, answers);
      const { writes } = planImport([], days, createId);
      expect(['failed', 'needsColumns', 'complete']).toContain(status);
      expect(writes.filter((entry) => !v.is(journalEntrySchema, entry))).toEqual([]);
    }),
  );
});
