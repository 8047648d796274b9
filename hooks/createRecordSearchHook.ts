import { useEffect, useMemo, useState } from 'react';

import { createFoodIndex, type SearchDocument } from '@/services/foodSearch/foodIndex';
import type { RecordsById } from '@/store/storedData';

/** Creates a hook that searches a store collection through one index shared by all its callers. */
export function createRecordSearchHook<RecordType extends SearchDocument>() {
  const index = createFoodIndex();

  return function useRecordSearch(records: RecordsById<RecordType>, query: string) {
    const [indexedRecords, setIndexedRecords] = useState<RecordsById<RecordType> | null>(null);

    useEffect(() => {
      void index.syncDocuments(Object.values(records)).then(() => setIndexedRecords(records));
    }, [records]);

    return useMemo(
      () => ({
        matches: index.searchIds(query).flatMap((id) => records[id] ?? []),
        isIndexed: indexedRecords === records,
      }),
      [records, indexedRecords, query],
    );
  };
}
