import { readCsv, readValues } from './readCsv';

const HEADER = 'Date,Weight (kg),Note';

test.each([
  [',70,', { code: 'missingDate' }],
  ['bad date,heavy,', { code: 'invalidDate', text: 'bad date' }],
  ['2025-02-29,70,', { code: 'invalidDate', text: '2025-02-29' }],
  ['1899-12-30,70,', { code: 'invalidDate', text: '1899-12-30' }],
  ['45779,70,', { code: 'serialDate', text: '45779' }],
  ['2026-07-01,70,', { code: 'futureDate', text: '2026-07-01' }],
  ['9999-12-31T23:00-05:00,70,', { code: 'futureDate', text: '9999-12-31T23:00-05:00' }],
  ['2025-05-03,about 70,', { code: 'invalidNumber', key: 'weightKg', text: 'about 70' }],
  ['2025-05-03,70 cm,', { code: 'invalidNumber', key: 'weightKg', text: '70 cm' }],
  ['2025-05-03,21 st,', { code: 'invalidNumber', key: 'weightKg', text: '21 st' }],
  ['2025-05-03,400.1,', { code: 'outOfRange', key: 'weightKg', value: 400.1, unit: 'kg' }],
  ['2025-05-03,44 lb,', { code: 'outOfRange', key: 'weightKg', value: 44, unit: 'lb' }],
  ['2025-05-03,70,tea,cake', { code: 'extraCells' }],
  ['2025-05-03,70,4,', { code: 'extraCells' }],
  ['2025-05-03,--,only a note', { code: 'noValues' }],
  ['2025-05-02,72,', { code: 'laterReading' }],
])('skips only the line "%s"', async (line, expectedReason) => {
  expect(await readCsv(`${HEADER}\n2025-05-02,71,\n${line}`)).toMatchObject({
    days: [{ date: '2025-05-02', weightKg: 71 }],
    skippedLines: [{ lineNumber: 3, reason: expectedReason }],
  });
});

test('skips a line whose note has over 2,000 characters', async () => {
  const { skippedLines } = await readCsv(`${HEADER}\n2025-05-02,71,${'a'.repeat(2001)}`);
  expect(skippedLines).toEqual([{ lineNumber: 2, reason: { code: 'noteTooLong' } }]);
});

test('skips a note of millions of quotes without overflowing the stack', async () => {
  const { skippedLines } = await readCsv(`${HEADER}\n2025-05-02,71,${'"'.repeat(19_000_000)}`);
  expect(skippedLines).toEqual([{ lineNumber: 2, reason: { code: 'noteTooLong' } }]);
});

test('line numbers count titles, empty rows and line breaks in notes', async () => {
  const { skippedLines } = await readCsv(`Title\n\n${HEADER}\n2025-05-02,71,"a\nb"\n\nTotal,71,`);
  expect(skippedLines).toMatchObject([{ lineNumber: 7 }]);
});

test.each(['', '0', '0.0', 'null', 'NULL', '--', 'n/a'])(
  '"%s" is a missing value',
  async (cell) => {
    const values = await readValues(`Date,Weight (kg),Waist (cm)\n2025-05-02,${cell},84`);
    expect(values).toEqual([{ date: '2025-05-02', waistCm: 84 }]);
  },
);
