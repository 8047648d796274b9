import { strings } from '@/constants/i18n';
import type { BackupError } from '@/domain/backup/backupFile';
import type { TableError } from '@/domain/journalCsv/types';
import { MAX_FILE_MEGABYTES, type FileError } from '@/services/files/textFile';

const { data } = strings;

/** `notUtf8Message` differs by file kind: only a CSV file can be saved again as UTF-8. */
export function describeFileError(error: FileError, notUtf8Message: string): string {
  if (error === 'tooLarge') return data.fileTooLarge(MAX_FILE_MEGABYTES);
  return error === 'notUtf8' ? notUtf8Message : data.fileUnreadable;
}

export function describeBackupError(error: BackupError): string {
  if (error.code !== 'invalidRecord') return data.restore.errors[error.code];
  return data.restore.invalidRecord(data.restore.sections[error.section], error.recordNumber);
}

export function describeTableError(error: TableError): string {
  if (error.code === 'unmatchedQuote') return data.import.unmatchedQuote(error.lineNumber);
  return data.import.errors[error.code];
}
