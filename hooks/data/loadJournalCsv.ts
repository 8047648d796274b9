export type JournalCsvModule = typeof import('@/domain/journalCsv');

/** The only import of this module, so that it and Papa Parse form one lazy chunk on the web. */
export function loadJournalCsv(): Promise<JournalCsvModule> {
  return import('@/domain/journalCsv');
}
