import { useState } from 'react';

import { strings } from '@/constants/i18n';
import { formatBackup, parseBackup, type Backup } from '@/domain/backup/backupFile';
import { getTimestamp, getToday } from '@/domain/dates';
import { formatJournalCsv } from '@/domain/journalCsv/formatJournalCsv';
import { fileTransfer } from '@/services/files/fileTransfer';
import { useAppStore } from '@/store/useAppStore';

import { useWriteFeedback } from '../useToast';
import { describeBackupError, describeFileError } from './errorMessages';
import { getUserData } from './getUserData';
import { useExclusiveTask } from './useExclusiveTask';

export type DataOverlay =
  | { kind: 'failure'; title: string; message: string }
  | { kind: 'restore'; backup: Backup }
  | { kind: 'backupConfirmation' }
  | { kind: 'erase' };

const { data } = strings;

async function shareBackup(): Promise<DataOverlay | null> {
  const text = formatBackup(getUserData(useAppStore.getState()), getTimestamp());
  const outcome = await fileTransfer.shareTextFile(data.backup.fileName(getToday()), 'json', text);
  if (outcome === 'unknown') return { kind: 'backupConfirmation' };

  await useAppStore.getState().recordBackup();
  return null;
}

async function shareJournal(): Promise<void> {
  const text = formatJournalCsv(Object.values(useAppStore.getState().entries));
  await fileTransfer.shareTextFile(data.export.fileName(getToday()), 'csv', text);
}

function createRestoreFailure(cause: string): DataOverlay {
  const message = `${cause} ${data.nothingChanged}`;
  return { kind: 'failure', title: data.restore.failedTitle, message };
}

async function pickBackup(): Promise<DataOverlay | null> {
  const file = await fileTransfer.pickTextFile();
  if (file.status === 'cancelled') return null;
  if (file.status === 'failed') {
    return createRestoreFailure(describeFileError(file.error, data.restore.notUtf8));
  }
  const { backup, error } = parseBackup(file.text);
  return error ? createRestoreFailure(describeBackupError(error)) : { kind: 'restore', backup };
}

/** The actions of the "Your data" card, and the overlay that the last one opened. */
export function useDataActions() {
  const [overlay, setOverlay] = useState<DataOverlay | null>(null);
  const runExclusively = useExclusiveTask();
  const acknowledgeWrite = useWriteFeedback();

  function showShareFailure() {
    setOverlay({ kind: 'failure', ...data.shareFailed });
  }

  function confirmBackup() {
    setOverlay(null);
    void useAppStore.getState().recordBackup();
  }

  function confirmErase() {
    setOverlay(null);
    fileTransfer.deleteTemporaryFiles();
    void acknowledgeWrite(useAppStore.getState().eraseAllData(), { message: data.erase.done });
  }

  return {
    overlay,
    closeOverlay: () => setOverlay(null),
    createBackup: () =>
      runExclusively(async () => setOverlay(await shareBackup())).catch(showShareFailure),
    confirmBackup,
    exportJournal: () => runExclusively(shareJournal).catch(showShareFailure),
    chooseBackup: () => runExclusively(async () => setOverlay(await pickBackup())),
    requestErase: () => setOverlay({ kind: 'erase' }),
    confirmErase,
  };
}
