import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { formatJournalCsv } from '@/domain/journalCsv/formatJournalCsv';
import { EMPTY_MEASUREMENTS } from '@/domain/journalEntry';

import { journalArbitrary } from '../backup/arbitraries';
import { readCsv } from './readCsv';

function createEntry(values) {
  return { ...EMPTY_MEASUREMENTS, date: '2025-05-02', weightKg: 71.5, note: '', ...values };
}

test('exports oldest first, with a byte order mark and CRLF line ends', () => {
  const entries = [createEntry({ date: '2025-05-20', waistCm: 84 }), createEntry({ note: 'a, b' })];
  expect(formatJournalCsv(entries)).toBe(
    '\uFEFFDate,Weight (kg),Neck (cm),Chest (cm),Arm (cm),Waist (cm),Hips (cm),Thigh (cm),Calf (cm),Note\r\n' +
      '2025-05-02,71.5,,,,,,,,"a, b"\r\n' +
      '2025-05-20,71.5,,,,84,,,,\r\n',
  );
});

test.each(['=1+1', '+1', '-2 kg', '@home', '\t=1', ' =1', '=1\n+2'])(
  'exports the note %j as text',
  (note) => {
    const [, row] = parse(formatJournalCsv([createEntry({ note })])).data;
    expect(row.at(-1)).toBe(`'${note}`);
  },
);

test.each(['=1+1', "'=1+1", "'tis done", "'", '0', 'null', ' padded '])(
  'the note %j imports back unchanged',
  async (note) => {
    const { days } = await readCsv(formatJournalCsv([createEntry({ note })]));
    expect(days[0].note).toBe(note);
  },
);

test('any journal imports back unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(journalArbitrary, async (entries) => {
      const expectedDays = entries
        .map(({ id, createdAt, ...day }) => day)
        .sort((first, second) => first.date.localeCompare(second.date));
      expect(await readCsv(formatJournalCsv(entries))).toEqual({
        status: 'complete',
        days: expectedDays,
        skippedLines: [],
      });
    }),
  );
});
