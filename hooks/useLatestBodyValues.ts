import { useMemo } from 'react';

import { getLatestBodyValues, type BodyValues } from '@/domain/bodyValues';
import { getToday } from '@/domain/dates';
import { selectEntriesNewestFirst } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

export function useLatestBodyValues(): BodyValues {
  const profile = useAppStore((state) => state.profile);
  const entries = useAppStore(selectEntriesNewestFirst);
  const today = getToday();
  return useMemo(() => getLatestBodyValues(profile, entries, today), [profile, entries, today]);
}
