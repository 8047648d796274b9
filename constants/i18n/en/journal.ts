import type { JournalMetric } from '@/domain/journalMetrics';
import type { ChartRange } from '@/domain/journalSeries';

import { formatCount, formatGrouped } from '../format';
import { measurements } from './measurements';

const metrics: Record<JournalMetric, string> = {
  ...measurements.labels,
  bmi: 'BMI',
  whr: 'WHR',
  bodyFat: 'Body fat',
};

export const journal = {
  title: 'Journal',
  metrics,
  newEntry: 'New entry',
  entryCount: (count: number) => formatCount(count, 'entry', 'entries'),
  deleteEntryOn: (date: string) => `Delete the entry for ${date}`,
  saved: 'Entry saved',
  deleted: 'Entry deleted',
  empty: {
    title: 'Start with today',
    message: 'Log your weight or a tape measurement, and watch the trend take shape.',
    importAction: 'Import from another app',
  },
  chart: {
    metric: 'Measurement',
    range: 'Period',
    ranges: { month: 'Month', threeMonths: '3 months', year: 'Year', all: 'All' } satisfies Record<
      ChartRange,
      string
    >,
    trend: (value: string) => `Trend ${value}`,
    weeklyChange: (change: string) => `${change} / week`,
    reading: (value: string, date: string) => `${value} on ${date}`,
    description: (label: string, count: number, first: string, last: string) =>
      `Chart of ${label.toLowerCase()}, ${formatCount(count, 'reading')}, from ${first} to ${last}`,
  },
  form: {
    editTitle: 'Edit entry',
    date: 'Date',
    invalidDate: 'Enter a full date, from 1900 to today',
    futureDate: 'Choose today or an earlier date, not one in the future',
    previousValue: (value: string) => `last ${value}`,
    note: 'Note',
    notePlaceholder: 'Anything worth remembering',
    measurementRequired: 'Enter at least one measurement.',
    save: 'Save entry',
    delete: 'Delete entry',
  },
  merge: {
    title: 'Merge into that day?',
    message: (date: string) =>
      `You already have an entry for ${date}. Anything you left blank keeps its value.`,
    noChanges: 'No measurement changes.',
    mergedNote: 'The note will read',
    noteTooLong: (maxLength: number) =>
      `Together the two notes pass ${formatGrouped(maxLength)} characters. Shorten yours to merge.`,
    confirm: 'Merge',
  },
  compare: {
    title: 'Compare',
    earlier: 'From',
    later: 'To',
    pickerTitle: 'Choose an entry',
    dayCount: (count: number) => `${formatCount(count, 'day')} between`,
    tapeBadge: 'Tape',
    selectTapeEntries: 'First and latest with tape',
    weightChange: (difference: number, unit: string) =>
      difference === 0
        ? 'The same weight'
        : `${Math.abs(difference)} ${unit} ${difference < 0 ? 'lighter' : 'heavier'}`,
    dateSpan: (earlier: string, later: string) => `${earlier} → ${later}`,
    measuredTitle: 'Measured',
    derivedTitle: 'Calculated',
    derivedHint: 'BMI and body fat need the height and sex in your profile.',
    towardGoal: 'Toward your goal',
    percentagePoints: 'pts',
    empty: {
      title: 'Add another entry to compare',
      message: 'With two entries you can see what changed between them.',
    },
  },
};
