import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, type IsoDate } from '@/domain/dates';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The local date. It is read again on each render and when the app returns to the foreground. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
