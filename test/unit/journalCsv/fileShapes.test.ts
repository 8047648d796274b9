import { readTable } from '@/domain/journalCsv/readTable';

import { readCsv, readValues } from './readCsv';

const EXPECTED_DAYS = [
  { date: '2025-05-02', weightKg: 71.5, note: 'Run, then tea' },
  { date: '2025-05-20', weightKg: 70 },
];
const HEADER = 'Date,Weight (kg),Note';
const BODY = '2025-05-02,71.5,"Run, then tea"\n2025-05-20,70,\n';
const CLEAN_FILE = `${HEADER}\n${BODY}`;

describe.each([
  ['no irregularity', CLEAN_FILE],
  ['CRLF line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN_FILE.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_FILE.replace('\n', '\r\n')],
  ['decimal commas', 'Date;Weight (kg);Note\n2025-05-02;71,5;Run, then tea\n2025-05-20;70,0;'],
  ['tabs', 'Date\tWeight (kg)\tNote\n2025-05-02\t71.5\tRun, then tea\n2025-05-20\t70\t'],
  ['pipes', 'Date|Weight (kg)|Note\n2025-05-02|71.5|Run, then tea\n2025-05-20|70|'],
  ['spaces', 'Date, Weight (kg), Note\n2025-05-02, 71.5, "Run, then tea"\n 2025-05-20 , 70 , '],
  ['other header spellings', ` DATE ,body_weight_kg,REMARKS\n${BODY}`],
  ['a unit after "in"', `Date,Weight in kilograms,Comment\n${BODY}`],
  ['empty rows', `\n${HEADER}\n,,\n   \n${BODY},,\n`],
  ['a title', `Spring, 2025\nExported,2025-06-01\n\n${CLEAN_FILE}`],
  ['a unit above the header', `# Units: kg\n#date,weight,log\n${BODY}`],
  ['a row of units', `Date,Weight,Note\n,(kg),\n${BODY}`],
  ['units in cells', 'Date,Weight,Note\n2025-05-02,71.5kg,"Run, then tea"\n2025-05-20,70 KG,'],
  ['a unit column', 'Date,Unit,Weight,Note\n2025-05-02,kg,71.5,"Run, then tea"\n2025-05-20,kg,70,'],
  ['dates in a Time column', `Time,Weight (kg),Note\n${BODY}`],
  ['exponent notation', CLEAN_FILE.replace('71.5', '7.15E+01')],
  ['full-width digits', CLEAN_FILE.replace('71.5', '７１.５')],
  ['trailing delimiters', `${HEADER}\n${BODY.replaceAll('\n', ',\n')}`],
  ['a second table', `${CLEAN_FILE}\nWalks\nDate,Minutes\n2025-05-21,45\n`],
  ['a second table with other names', `${CLEAN_FILE}\nSleep\nStart Time,Score\n2025-05-21,85\n`],
  ['an earlier table', `Date,Minutes\n2025-05-21,45\n\n${CLEAN_FILE}`],
])('a file with %s', (_description, text) => {
  test('gives the clean result', async () => {
    expect(await readValues(text)).toEqual(EXPECTED_DAYS);
  });

  test('has no skipped line', async () => {
    expect((await readCsv(text)).skippedLines).toEqual([]);
  });
});

test('reports the line of a second header', () => {
  const { table } = readTable(`${CLEAN_FILE}\nWalks\nDate,Minutes\n2025-05-21,45`);
  expect(table.secondHeaderLineNumber).toBe(6);
});

test.each([
  ['only whitespace', ' \n', { code: 'empty' }],
  ['prose', 'Dear diary, today I ran.', { code: 'noTable' }],
  ['only a header', `${HEADER}\n`, { code: 'noRows' }],
  [
    'an unclosed quote',
    `${CLEAN_FILE}2025-05-21,70,"Oh\n`,
    { code: 'unmatchedQuote', lineNumber: 4 },
  ],
  ['over 100,000 rows', CLEAN_FILE + '\n'.repeat(100_000), { code: 'tableTooLarge' }],
  ['over 200 columns', `${HEADER}${','.repeat(200)}\n${BODY}`, { code: 'tableTooLarge' }],
])('rejects a file with %s', (_description, text, expectedError) => {
  expect(readTable(text).error).toEqual(expectedError);
});
