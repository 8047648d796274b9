import type { ExternalWriteListener } from './platformStorage';
import { isRecordKey } from './recordKeys';

// Collects the thousands of events of an import in another tab into a few updates.
const BATCH_INTERVAL_MS = 30;

/** Reports the writes of other browser tabs. */
export function subscribeToExternalWrites(listener: ExternalWriteListener): () => void {
  const changedKeys = new Set<string>();

  function flushChangedKeys() {
    listener([...changedKeys].map((key) => [key, localStorage.getItem(key)]));
    changedKeys.clear();
  }

  function handleStorageEvent({ key }: StorageEvent) {
    if (key === null) {
      listener(null);
    } else if (isRecordKey(key)) {
      if (changedKeys.size === 0) setTimeout(flushChangedKeys, BATCH_INTERVAL_MS);
      changedKeys.add(key);
    }
  }

  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}

let hasRequestedPersistence = false;

/** Asks the browser not to evict the data. `navigator.storage` exists only in secure contexts. */
export function requestPersistentStorage(): void {
  if (hasRequestedPersistence) return;
  hasRequestedPersistence = true;
  void navigator.storage?.persist();
}
