import type { BackupSection } from '@/domain/backup/backupFile';
import type { MergeOutcome, Winner } from '@/domain/backup/mergeRecords';
import {
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  type ColumnRole,
  type DateOrder,
} from '@/domain/journalCsv/types';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import type { Unit } from '@/domain/units';

import { formatCount, formatGrouped } from '../format';
import { measurements } from './measurements';

const formatEntryCount = (count: number) => formatCount(count, 'entry', 'entries');

const restore = {
  title: 'Restore',
  hint: 'From a backup file',
  heading: (date: string) => `Backup from ${date}`,
  reassurance: 'Restoring deletes nothing on this device.',
  sections: {
    profile: 'Profile',
    entries: 'Journal entries',
    products: 'Products',
    recipes: 'Recipes',
    drafts: 'Unfinished recipes',
  } satisfies Record<BackupSection, string>,
  conflictTitle: (count: number) => formatCount(count, 'item differs', 'items differ'),
  moreConflicts: (count: number) => `${formatGrouped(count)} more`,
  untitledDraft: 'Untitled recipe',
  winnerLabel: 'Where they differ',
  winners: {
    current: 'Keep this device’s version',
    incoming: 'Use the backup’s version',
  } satisfies Record<Winner, string>,
  nothingNew: 'Everything in this backup is already on this device.',
  confirm: 'Restore backup',
  saving: 'Restoring your data',
  done: 'Backup restored',
  failedTitle: 'This file can’t be restored',
  errors: {
    empty: 'The file is empty.',
    foreign: 'It is not a Tapespoon backup. Look for a file named “tapespoon-backup” with a date.',
    truncated: 'The backup is cut off or damaged. Copy it again from where you saved it.',
    newerVersion: 'It was made by a newer version of Tapespoon. Update the app, then try again.',
    damaged: 'The backup is damaged: its date or version is unreadable.',
  },
  notUtf8: 'It is not a Tapespoon backup, or it is cut off or damaged.',
  invalidRecord: (section: string, recordNumber: number | null) =>
    `The backup is damaged in “${section}”${recordNumber ? `, at item ${recordNumber}` : ''}.`,
};

const journalImport = {
  title: 'Import history',
  hint: 'Weights from another app',
  chooseFile: 'Choose file',
  start: {
    title: 'Bring your history',
    message: 'Choose a CSV file from your scale, another app or a spreadsheet.',
    tips: [
      'Brings in weights, tape measurements and notes.',
      'You see a preview before anything is saved.',
      'What is already in your journal is kept.',
    ],
  },
  fileSummary: (rowCount: number) => formatCount(rowCount, 'row'),
  columns: {
    title: 'Which column is which?',
    message: 'Choose the date and at least one measurement.',
    change: 'Change columns',
    confirm: 'Continue',
    unnamed: (columnNumber: number) => `Column ${columnNumber}`,
    question: (name: string) => `What is in “${name}”?`,
    example: (sample: string) => (sample === '' ? 'Empty' : `For example ${sample}`),
    leftOut: (names: string) => `Left out: ${names}`,
    roles: {
      ...measurements.labels,
      date: 'Date',
      time: 'Time',
      unit: 'Unit',
      note: 'Note',
      none: 'Leave out',
    } satisfies Record<ColumnRole | 'none', string>,
  },
  questions: {
    dateOrder: 'Is the day or the month first?',
    mass: 'Which unit are the weights in?',
    length: 'Which unit are the tape measurements in?',
  },
  questionHint: (sample: string) => `The file doesn’t say. One of them is ${sample}.`,
  dateOrders: {
    dayFirst: 'Day first',
    monthFirst: 'Month first',
    yearFirst: 'Year first',
  } satisfies Record<DateOrder, string>,
  units: {
    kg: 'Kilograms (kg)',
    lb: 'Pounds (lb)',
    cm: 'Centimetres (cm)',
    in: 'Inches (in)',
  } satisfies Record<Unit, string>,
  answersNeeded: 'Answer every question to see a preview',
  reading: 'Reading your file',
  preview: {
    title: 'Preview',
    dateRange: (first: string, last: string) => (first === last ? first : `${first} to ${last}`),
    added: 'New days',
    existing: 'Already here',
    moreDays: (count: number) => `and ${formatCount(count, 'earlier day')}`,
    completed: (count: number) =>
      `Fills in blanks on ${formatCount(count, 'day')} you already have.`,
    conflicting: (count: number) =>
      `The file has other values for ${formatCount(count, 'day')}. Yours are kept.`,
    nothingNew: 'Nothing new to import. Your journal already has these days.',
    nothingReadable: 'No line of this file can be imported. The reasons are below.',
    secondTable: (lineNumber: number) =>
      `Another table starts on line ${lineNumber}. It is left out.`,
  },
  skipped: {
    title: (count: number) => `${formatCount(count, 'line')} skipped`,
    line: (lineNumber: number) => `Line ${lineNumber}`,
    reminder: (count: number) => `${formatCount(count, 'line')} will be left out`,
    showMore: 'Show more',
    extraCells: 'It has more values than there are columns. Look for a stray comma.',
    missingDate: 'It has no date.',
    noValues: 'It has no measurement.',
    laterReading: 'An earlier reading from the same day is used.',
    noteTooLong: `Its note has over ${MAX_TEXT_LENGTH.note} characters.`,
    invalidDate: (text: string) => `“${text}” is not a date we can read.`,
    serialDate: (text: string) =>
      `“${text}” is a number. Format the column as dates and save again.`,
    futureDate: (text: string) => `“${text}” is in the future.`,
    invalidNumber: (label: string, text: string, units: readonly string[]) =>
      `${label} “${text}” is not a number in ${units.join(' or ')}.`,
    outOfRange: (label: string, quantity: string, range: string) =>
      `${label} ${quantity} is outside ${range}.`,
  },
  confirm: (count: number) => (count === 0 ? 'Import' : `Import ${formatEntryCount(count)}`),
  saving: 'Saving to your journal',
  doneTitle: 'Your history is in',
  doneMessage: (count: number) => `${formatEntryCount(count)} imported into your journal.`,
  notSavedTitle: 'Not everything is saved yet',
  notSavedMessage: 'Free some space and retry, or import the same file again later.',
  openJournal: 'Open journal',
  failedTitle: 'This file can’t be imported',
  errors: {
    empty: 'The file is empty. Export it again.',
    noTable: 'It has no table of dates and measurements. Choose a file saved as CSV UTF-8.',
    noRows: 'It has column names but no rows below them.',
    tableTooLarge: `It has over ${MAX_ROW_COUNT / 1000} thousand rows or ${MAX_COLUMN_COUNT} columns. Split it into smaller files.`,
  },
  unmatchedQuote: (lineNumber: number) =>
    `Line ${lineNumber} has a stray quotation mark. Remove it, then choose the file again.`,
  notUtf8: 'Its text can’t be read. Open it in a spreadsheet and save it as “CSV UTF-8”.',
};

export const data = {
  title: 'Your data',
  subtitle: 'It lives only on this device, so keep a backup.',
  backup: {
    title: 'Back up',
    never: 'No backup yet',
    lastBackup: (date: string) => `Last backup ${date}`,
    fileName: (date: string) => `tapespoon-backup-${date}`,
    confirmation: {
      title: 'Did you save the backup?',
      message: 'It is safest somewhere other than this phone.',
      confirmLabel: 'Yes, I saved it',
      cancelLabel: 'Not this time',
    },
  },
  export: {
    title: 'Export journal',
    hint: 'A CSV file for spreadsheets',
    emptyHint: 'No entries to export yet',
    fileName: (date: string) => `tapespoon-journal-${date}`,
  },
  shareFailed: {
    title: 'The file could not be made',
    message: 'Check that this device has free space, then try again.',
  },
  erase: {
    title: 'Erase all data',
    hint: 'Start again from empty',
    question: 'Erase all your data?',
    message: 'Your profile, journal, products and recipes will be removed from this device.',
    backUpFirst: 'Back up first if you may want it again.',
    checkBackup: 'Check that you still have that file.',
    acknowledgement: 'I know this can’t be undone',
    confirm: 'Erase everything',
    done: 'All data erased',
  },
  outcomes: {
    added: 'new',
    completed: 'to fill in',
    conflicting: 'different',
    unchanged: 'already here',
  } satisfies Record<MergeOutcome, string>,
  fileTooLarge: (megabytes: number) => `The file is too large. The limit is ${megabytes} MB.`,
  fileUnreadable: 'The file could not be opened. Save a copy on this device and choose that.',
  saving: { label: 'Saved so far', message: 'Keep the app open for a moment.' },
  nothingChanged: 'Nothing was changed.',
  restore,
  import: journalImport,
};
