import { useAppStore } from '@/store/useAppStore';

import { storedItems } from './fakeAsyncStorage';

/** Empties the memory, as after a kill, and adds `items` to the storage. */
export function resetStore(items) {
  for (const [key, value] of Object.entries(items)) storedItems.set(key, value);
  useAppStore.setState(useAppStore.getInitialState(), true);
}
