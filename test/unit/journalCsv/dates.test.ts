import { readCsv, readValues } from './readCsv';

function createFile(...dates) {
  return ['Date;Weight (kg)', ...dates.map((date) => `${date};70`)].join('\n');
}

async function readDates(text, answers = {}) {
  return (await readValues(text, answers)).map((day) => day.date);
}

test.each([
  '2025-09-21',
  '2025/9/21',
  '2025.09.21.',
  '20250921',
  '21.09.2025',
  '21/09/25',
  '9/21/2025',
  '21-09-2025',
  '21 Sep 2025',
  '21-Sept-25',
  'Sunday, September 21st, 2025',
  'Sep 21, 2025 at 7:05\u202fAM',
  '2025-09-21T07:05:00.000',
  '21.09.2025, 07:05',
  'Sun Sep 21 07:05:00 GMT+02:00 2025',
  String(Date.UTC(2025, 8, 21, 7)),
  String(Date.UTC(2025, 8, 21, 7) / 1000),
])('reads the date %s', async (date) => {
  expect(await readDates(createFile(date))).toEqual(['2025-09-21']);
});

test('asks for the order when every date is valid both ways', async () => {
  expect((await readCsv(createFile('05/05/2025', '02/05/2025'))).questions).toEqual([
    {
      kind: 'dateOrder',
      sample: '02/05/2025',
      options: [
        { order: 'dayFirst', sampleDate: '2025-05-02' },
        { order: 'monthFirst', sampleDate: '2025-02-05' },
      ],
    },
  ]);
});

test.each([
  ['the dates contradict each other', ['13/05/2025', '05/14/2025']],
  ['a two-digit year could be first', ['25-05-20']],
])('asks for the order when %s', async (_description, dates) => {
  expect((await readCsv(createFile(...dates))).questions).toMatchObject([{ kind: 'dateOrder' }]);
});

test('applies the answered order', async () => {
  const dates = await readDates(createFile('02/05/2025'), { dateOrder: 'monthFirst' });
  expect(dates).toEqual(['2025-02-05']);
});

test('one unambiguous date settles the order of the others', async () => {
  const dates = await readDates(createFile('02/05/2025', '20/05/2025'));
  expect(dates).toEqual(['2025-05-02', '2025-05-20']);
});

test.each([
  ['Asia/Tokyo', '2025-05-02T16:00:00Z', '2025-05-03'],
  ['America/Los_Angeles', '2025-05-02T06:00:00+02:00', '2025-05-01'],
  ['UTC', '2025-05-02 22:00 -0330', '2025-05-03'],
  ['Asia/Tokyo', '2025-05-02 23:59', '2025-05-02'],
  ['America/Los_Angeles', '2025-05-02', '2025-05-02'],
])('in %s, %s is on %s', async (timeZone, text, expectedDate) => {
  setTimeZone(timeZone);
  expect(await readDates(createFile(text))).toEqual([expectedDate]);
});

test('the earliest reading of a day wins', async () => {
  const text = 'Date,Weight (kg)\n2025-05-02 21:00,72\n2025-05-02 07:00,71\n2025-05-02 12:00,73';
  expect(await readValues(text)).toEqual([{ date: '2025-05-02', weightKg: 71 }]);
});

test('orders readings by a 12-hour time column', async () => {
  const text =
    'Date,Time,Weight (kg)\n2025-05-02,1:00 PM,72\n2025-05-02,8:00 AM,73\n2025-05-02,12:10 AM,71';
  expect(await readValues(text)).toEqual([{ date: '2025-05-02', weightKg: 71 }]);
});

test('without times, the first line of a day wins', async () => {
  const text = 'Date,Weight (kg)\n2025-05-02,72\n2025-05-02,71';
  expect(await readValues(text)).toEqual([{ date: '2025-05-02', weightKg: 72 }]);
});

test('a later reading supplies a measurement that the earliest lacks', async () => {
  const text = 'Date,Weight (kg),Waist (cm)\n2025-05-02 07:00,71,\n2025-05-02 21:00,72,84';
  expect(await readValues(text)).toEqual([{ date: '2025-05-02', weightKg: 71, waistCm: 84 }]);
});
