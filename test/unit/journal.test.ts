import { formatLongDate } from '@/constants/i18n/format';
import { formatMetricDifference } from '@/constants/i18n/formatMetric';
import { compareMetric, createEntryPair, getFirstAndLatest } from '@/domain/entryComparison';
import { isMergedNoteTooLong, listMergeChanges, mergeEntries } from '@/domain/entryMerge';
import { createSeries, filterByRange, getDefaultRange } from '@/domain/journalSeries';
import { calculateTrend, calculateWeeklyChange } from '@/domain/trend';

import { buildEntry } from '../support/builders';

const CONTEXT = { sex: 'male', heightCm: 180, unitSystem: 'metric' };

function createReadings(valuesByDay) {
  return Object.entries(valuesByDay).map(([day, value]) => ({ epochDay: Number(day), value }));
}

describe('merging', () => {
  const existing = buildEntry('2026-03-01', { weightKg: 80, waistCm: 90, note: 'Morning' });
  const incoming = buildEntry('2026-03-01', { weightKg: 81, neckCm: 38, note: 'Evening' });

  test('filled fields win and blank ones keep the old value', () => {
    expect(mergeEntries(existing, incoming)).toMatchObject({
      id: existing.id,
      weightKg: 81,
      waistCm: 90,
      neckCm: 38,
    });
  });

  test.each([
    ['Evening', 'Morning\nEvening'],
    ['', 'Morning'],
    ['Morning', 'Morning'],
  ])('the incoming note %p gives %p', (note, expected) => {
    expect(mergeEntries(existing, { ...incoming, note }).note).toBe(expected);
  });

  test('the preview lists only what changes', () => {
    expect(listMergeChanges(existing, incoming)).toEqual([
      { key: 'weightKg', before: 80, after: 81 },
      { key: 'neckCm', before: null, after: 38 },
    ]);
  });

  test('notes that together pass the limit are detected', () => {
    expect(isMergedNoteTooLong(existing, { ...incoming, note: 'a'.repeat(2000) })).toBe(true);
  });
});

describe('trend', () => {
  test('six days at 80.0 and then 81.4 read as about 80.2', () => {
    expect(calculateTrend(createReadings([80, 80, 80, 80, 80, 80, 81.4])).at(-1).trend).toBeCloseTo(
      80.2,
      1,
    );
  });

  test('a gap of one time constant leaves 1/e of the difference', () => {
    expect(calculateTrend(createReadings({ 0: 80, 7: 70 })).at(-1).trend).toBeCloseTo(
      70 + 10 / Math.E,
    );
  });

  test('there is no weekly change under 14 days', () => {
    expect(calculateWeeklyChange(createReadings({ 0: 80, 13: 79 }))).toBeNull();
  });

  test('1 kg in 14 days is 0.5 kg a week', () => {
    expect(calculateWeeklyChange(createReadings({ 20000: 80, 20014: 79 }))).toBeCloseTo(-0.5);
  });
});

describe('series', () => {
  const entries = [
    buildEntry('2026-03-03', { neckCm: 38, waistCm: 85 }),
    buildEntry('2026-03-02', { weightKg: 79 }),
    buildEntry('2026-03-01', { weightKg: 80, waistCm: 86 }),
  ];

  test.each([
    ['weightKg', [80, 79]],
    ['waistCm', [86, 85]],
    ['bodyFat', [16.1]],
  ])('%s has a point only for entries that hold it', (metric, expected) => {
    expect(createSeries(entries, metric, CONTEXT).map(({ value }) => value)).toEqual(expected);
  });

  test('a month ends at the latest point', () => {
    expect(
      filterByRange(createReadings({ 0: 80, 69: 79, 100: 78 }), 'month').map(({ value }) => value),
    ).toEqual([79, 78]);
  });

  test('a sparse history opens on all of its points', () => {
    expect(getDefaultRange(createReadings({ 0: 80, 200: 78 }))).toBe('all');
  });
});

describe('comparing', () => {
  function describeChange(metric, earlierFields, laterFields, unitSystem = 'metric') {
    const pair = createEntryPair(
      buildEntry('2026-04-01', laterFields),
      buildEntry('2026-03-01', earlierFields),
    );
    return formatMetricDifference(
      metric,
      compareMetric(pair, metric, { ...CONTEXT, unitSystem }).difference,
      unitSystem,
    );
  }

  test.each([
    [80.1, 78.3, '−1.8 kg'],
    [80, 78, '−2 kg'],
    [78, 80, '+2 kg'],
    [80, null, '—'],
  ])('%p to %p runs from the earlier date and reads %p', (earlierKg, laterKg, expected) => {
    expect(describeChange('weightKg', { weightKg: earlierKg }, { weightKg: laterKg })).toBe(
      expected,
    );
  });

  test('a difference in pounds is between the pounds shown', () => {
    // 176.4 lb and 172.0 lb.
    expect(describeChange('weightKg', { weightKg: 80 }, { weightKg: 78 }, 'imperial')).toBe(
      '−4.4 lb',
    );
  });

  test('WHR is compared to two decimals', () => {
    expect(describeChange('whr', { waistCm: 90, hipCm: 100 }, { waistCm: 87, hipCm: 100 })).toBe(
      '−0.03',
    );
  });

  test('one entry makes no pair', () => {
    expect(getFirstAndLatest([buildEntry('2026-03-01')])).toBeNull();
  });
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  '1 March reads as 1 March in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    expect(formatLongDate('2026-03-01')).toBe('1 March 2026');
  },
);
