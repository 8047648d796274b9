import { matchColumns } from '@/domain/journalCsv/columnNames';
import { readDays } from '@/domain/journalCsv/readDays';
import { readTable } from '@/domain/journalCsv/readTable';

export const TODAY = '2026-06-30';

/** Runs the importer with the columns that it matches by name. */
export async function readCsv(text, answers = {}) {
  const { table, error } = readTable(text);
  if (error) return { status: 'failed', error };

  const { roles, isSettled } = matchColumns(table.columns);
  if (!isSettled) return { status: 'needsColumns', roles };
  return readDays(table, { roles, answers, today: TODAY });
}

/** Returns the imported days without their empty fields. */
export async function readValues(text, answers = {}) {
  const { days } = await readCsv(text, answers);
  return days.map((day) =>
    Object.fromEntries(Object.entries(day).filter(([, value]) => value !== null && value !== '')),
  );
}
