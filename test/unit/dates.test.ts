import {
  fromEpochDay,
  getAgeYears,
  getToday,
  isIsoDate,
  toEpochDay,
  toIsoDate,
  toLocalDate,
} from '@/domain/dates';

afterEach(() => jest.useRealTimers());

describe.each([
  { timeZone: 'America/Los_Angeles', expectedToday: '2026-02-28', expectedAge: 29 },
  { timeZone: 'Pacific/Auckland', expectedToday: '2026-03-01', expectedAge: 30 },
])('in $timeZone at 03:00 UTC on 1 March 2026', ({ timeZone, expectedToday, expectedAge }) => {
  beforeEach(() => {
    setTimeZone(timeZone);
    jest.useFakeTimers({ now: new Date('2026-03-01T03:00:00Z') });
  });

  test('today is the local calendar day', () => {
    expect(getToday()).toBe(expectedToday);
  });

  test('the age changes on the local birthday', () => {
    expect(getAgeYears('1996-03-01', getToday())).toBe(expectedAge);
  });

  test('a date is unchanged by a round trip through Date', () => {
    expect(toIsoDate(toLocalDate('2026-03-01'))).toBe('2026-03-01');
  });

  test('a day count across a daylight saving change is an integer', () => {
    expect(toEpochDay('2026-05-01') - toEpochDay('2026-03-01')).toBe(61);
  });

  test.each([
    ['2027-02-28', 26],
    ['2027-03-01', 27],
    ['2028-02-28', 27],
    ['2028-02-29', 28],
  ])('on %s a person born on 29 February 2000 is %i', (onDate, expected) => {
    expect(getAgeYears('2000-02-29', onDate)).toBe(expected);
  });
});

test('epoch day 365 is 1 January 1971', () => {
  expect(fromEpochDay(365)).toBe('1971-01-01');
});

test.each(['2026-02-29', '2026-13-01', '2026-3-1', '2026-03-01T00:00', ''])(
  '%p is not an ISO date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);
