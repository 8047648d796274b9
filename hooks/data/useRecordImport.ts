import { useState } from 'react';

import type { ImportedRecords } from '@/store/slices/transferSlice';
import { useAppStore } from '@/store/useAppStore';

/** `savedFraction` is from 0 to 1 while `saveRecords` runs, and null otherwise. */
export function useRecordImport() {
  const importRecords = useAppStore((state) => state.importRecords);
  const [savedFraction, setSavedFraction] = useState<number | null>(null);

  async function saveRecords(records: ImportedRecords): Promise<boolean> {
    setSavedFraction(0);
    const isSaved = await importRecords(records, (writtenCount, totalCount) =>
      setSavedFraction(writtenCount / totalCount),
    );
    setSavedFraction(null);
    return isSaved;
  }

  return { savedFraction, saveRecords };
}
