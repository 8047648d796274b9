import { useState } from 'react';

import { strings } from '@/constants/i18n';
import type { JournalEntry } from '@/domain/journalEntry';
import { matchColumns } from '@/domain/journalCsv/columnNames';
import type { CsvFile } from '@/hooks/data/useCsvFile';
import { useRecordImport } from '@/hooks/data/useRecordImport';
import { playLightHaptic } from '@/services/haptics';

import { ImportColumns } from './ImportColumns';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';
import { SavingProgress } from './SavingProgress';

type ImportStepsProps = { file: CsvFile; onChooseFile: () => void };

/** Takes one file through the steps: columns, review, saving and result. */
export function ImportSteps({ file, onChooseFile }: ImportStepsProps) {
  const { columns } = file.table;
  const [{ roles, isSettled }, setColumnMatch] = useState(() => matchColumns(columns));
  const [importedCount, setImportedCount] = useState<number | null>(null);
  const { savedFraction, saveRecords } = useRecordImport();

  async function importEntries(entries: JournalEntry[]) {
    setImportedCount(entries.length);
    if (await saveRecords({ entries })) await playLightHaptic();
  }

  if (savedFraction !== null) {
    return <SavingProgress title={strings.data.import.saving} fraction={savedFraction} />;
  }
  if (importedCount !== null) return <ImportResult entryCount={importedCount} />;
  if (!isSettled) {
    return (
      <ImportColumns
        columns={columns}
        roles={roles}
        onChange={(nextRoles) => setColumnMatch({ roles: nextRoles, isSettled: false })}
        onConfirm={() => setColumnMatch({ roles, isSettled: true })}
        onChooseFile={onChooseFile}
      />
    );
  }
  return (
    <ImportReview
      file={file}
      roles={roles}
      onChangeColumns={() => setColumnMatch({ roles, isSettled: false })}
      onChooseFile={onChooseFile}
      onImport={importEntries}
    />
  );
}
