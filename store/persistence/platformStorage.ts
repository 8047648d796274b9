import type { StoredPair } from './parseRecords';

/** Receives null when the whole storage was cleared. */
export type ExternalWriteListener = (pairs: StoredPair[] | null) => void;

/** On iOS and Android only this process writes to the storage. */
export function subscribeToExternalWrites(_listener: ExternalWriteListener): () => void {
  return () => {};
}

/** iOS and Android never evict an app's storage. */
export function requestPersistentStorage(): void {}
