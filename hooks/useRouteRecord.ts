import { useMemo } from 'react';

import type { CollectionName } from '@/store/persistence/recordKeys';
import { findRecord, type RecordsById, type StoredData } from '@/store/storedData';
import { useAppStore } from '@/store/useAppStore';

import { useRouteParam } from './useRouteParam';

/**
 * The record with the route's id, as it was when the screen opened.
 * It does not follow the store, so a deletion cannot replace the closing form with "not found".
 */
export function useRouteRecord<Name extends CollectionName>(collectionName: Name) {
  const id = useRouteParam('id');
  return useMemo(() => {
    const records = useAppStore.getState()[collectionName] as RecordsById<StoredData[Name][string]>;
    return findRecord(records, id);
  }, [collectionName, id]);
}
