import { useState } from 'react';

import { strings } from '@/constants/i18n';
import { readTable } from '@/domain/journalCsv/readTable';
import type { CsvTable } from '@/domain/journalCsv/types';
import { fileTransfer } from '@/services/files/fileTransfer';
import { createId } from '@/services/ids';

import { describeFileError, describeTableError } from './errorMessages';
import { useExclusiveTask } from './useExclusiveTask';

/** `id` is new each time a file is chosen. */
export type CsvFile = { id: string; name: string; table: CsvTable };

type CsvFileState = { file?: CsvFile; errorMessage?: string };

function openCsvFile(name: string, text: string): CsvFileState {
  const { table, error } = readTable(text);
  if (error) return { errorMessage: describeTableError(error) };
  return { file: { id: createId(), name, table } };
}

/** Cancelling the picker keeps the current state. */
export function useCsvFile() {
  const [state, setState] = useState<CsvFileState>({});
  const runExclusively = useExclusiveTask();

  async function pickFile() {
    const result = await fileTransfer.pickTextFile();
    if (result.status === 'picked') setState(openCsvFile(result.name, result.text));
    if (result.status === 'failed') {
      setState({ errorMessage: describeFileError(result.error, strings.data.import.notUtf8) });
    }
  }

  return { ...state, chooseFile: () => runExclusively(pickFile) };
}
