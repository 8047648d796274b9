import { useEffect, useState } from 'react';

import type { OnlineProduct } from '@/domain/onlineProduct';
import { toSearchTerm, type SearchResult } from '@/services/onlineLookup';

import { useOnlineLookup } from './useOnlineLookup';

export type OnlineSearch = ReturnType<typeof useOnlineSearch>;

/** `manualCount` is the number of times the user asked for `term`. */
type SearchState = { term: string | null; manualCount: number; result: SearchResult | null };

const DEBOUNCE_MS = 400;
const NO_PRODUCTS: OnlineProduct[] = [];

/** Searches after a pause in typing when `isAutomatic`, and otherwise only on `requestSearch`. */
export function useOnlineSearch(query: string, isAutomatic: boolean) {
  const lookup = useOnlineLookup();
  const term = toSearchTerm(query);
  const [state, setState] = useState<SearchState>({ term, manualCount: 0, result: null });
  const [isRequestSent, setIsRequestSent] = useState(false);
  if (state.term !== term) setState({ term, manualCount: 0, result: null });

  const { manualCount, result } = state;
  const isManual = manualCount > 0;
  const isActive = term !== null && (isAutomatic || isManual);

  useEffect(() => {
    if (!isActive) return undefined;
    const controller = new AbortController();

    async function sendSearch(searchTerm: string) {
      setIsRequestSent(true);
      const reply = await lookup.searchProducts(
        searchTerm,
        isManual ? 'manual' : 'automatic',
        controller.signal,
      );
      if (controller.signal.aborted) return;
      setIsRequestSent(false);
      setState({ term, manualCount, result: reply });
    }

    const timer = setTimeout(sendSearch, isManual ? 0 : DEBOUNCE_MS, term);
    return () => {
      clearTimeout(timer);
      controller.abort();
      setIsRequestSent(false);
    };
  }, [lookup, term, isActive, isManual, manualCount]);

  function getStatus() {
    if (term === null) return 'termTooShort';
    return isActive ? (result?.status ?? 'loading') : 'manualOnly';
  }

  return {
    status: getStatus(),
    products: isActive && result?.status === 'success' ? result.value : NO_PRODUCTS,
    failure: isActive && result?.status !== 'success' ? lookup.getLastFailure() : null,
    requestSearch() {
      // A request in flight already counts against the rate limit, so it is not sent again.
      if (!isRequestSent) setState({ term, manualCount: manualCount + 1, result: null });
    },
  };
}
