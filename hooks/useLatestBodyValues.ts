import { useMemo } from 'react';

import { getLatestBodyValues, type BodyValues } from '@/domain/bodyValues';
import { selectEntriesNewestFirst } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { useToday } from './useToday';

export function useLatestBodyValues(): BodyValues {
  const profile = useAppStore((state) => state.profile);
  const entries = useAppStore(selectEntriesNewestFirst);
  const today = useToday();
  return useMemo(() => getLatestBodyValues(profile, entries, today), [profile, entries, today]);
}
