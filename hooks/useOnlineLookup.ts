import { createContext, useContext } from 'react';

import type { OnlineLookup } from '@/services/onlineLookup';

export const OnlineLookupContext = createContext<OnlineLookup | null>(null);

export function useOnlineLookup(): OnlineLookup {
  const lookup = useContext(OnlineLookupContext);
  if (lookup === null) throw new Error('useOnlineLookup requires an OnlineLookupContext provider.');
  return lookup;
}
