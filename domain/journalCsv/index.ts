// Load this module with import(), so that Papa Parse stays out of the initial web bundle.
export { matchColumns } from './columnNames';
export { formatJournalCsv } from './formatJournalCsv';
export { planImport } from './importPlan';
export { readDays } from './readDays';
export { readTable } from './readTable';
