import { useEffect, useState } from 'react';

import { createFoodIndex, type SearchDocument } from '@/services/foodSearch/foodIndex';
import type { RecordsById } from '@/store/storedData';

/** Creates a hook that searches a store collection through one index shared by all its callers. */
export function createRecordSearchHook<RecordType extends SearchDocument>() {
  const index = createFoodIndex<RecordType>();

  return function useRecordSearch(records: RecordsById<RecordType>, query: string) {
    // The index is mutable, so each finished sync wraps it in a new object to repeat the search.
    const [sync, setSync] = useState({ index, records: {} });

    useEffect(() => {
      void index
        .syncDocuments(Object.values(records))
        .then(() => setSync({ index: { ...index }, records }));
    }, [records]);

    const isIndexed = sync.records === records;
    const documents = sync.index.searchDocuments(query);
    // Until the sync ends, the index may hold records that were since edited or deleted.
    const matches = isIndexed ? documents : documents.flatMap(({ id }) => records[id] ?? []);
    return { matches, isIndexed };
  };
}
