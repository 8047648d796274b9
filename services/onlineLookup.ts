import type { OnlineProduct } from '@/domain/onlineProduct';

import type { FoodSource, FoodSourceFailure, FoodSourceResult } from './foodSource';

export type SearchTrigger = 'automatic' | 'manual';

/** "rateLimited": no request may be sent now. "manualOnly": only a manual search may be sent. */
export type BarcodeResult = FoodSourceResult<OnlineProduct | null> | { status: 'rateLimited' };
export type SearchResult =
  FoodSourceResult<OnlineProduct[]> | { status: 'rateLimited' | 'manualOnly' };

export type OnlineLookup = ReturnType<typeof createOnlineLookup>;

// Open Food Facts allows 10 searches and 15 product reads a minute, and may ban beyond that.
const MAX_REQUESTS_PER_MINUTE = { automaticSearch: 5, search: 10, barcode: 15 };
const RATE_WINDOW_MS = 60_000;
const MIN_TERM_LENGTH = 3;

function createRateLimit(maxRequestCount: number) {
  let requestTimes: number[] = [];
  return {
    isExhausted() {
      requestTimes = requestTimes.filter((time) => Date.now() - time <= RATE_WINDOW_MS);
      return requestTimes.length >= maxRequestCount;
    },
    recordRequest: () => requestTimes.push(Date.now()),
  };
}

/** Returns null when `query` is too short. The service ignores one-letter words. */
export function toSearchTerm(query: string): string | null {
  const term = query.trim().replace(/\s+/g, ' ').toLowerCase();
  return term.length >= MIN_TERM_LENGTH && /[\p{L}\p{M}\p{N}]{2}/u.test(term) ? term : null;
}

/** Adds a cache and the service's rate limits to `source`. The app has one instance. */
export function createOnlineLookup(source: FoodSource) {
  const automaticSearchLimit = createRateLimit(MAX_REQUESTS_PER_MINUTE.automaticSearch);
  const searchLimit = createRateLimit(MAX_REQUESTS_PER_MINUTE.search);
  const barcodeLimit = createRateLimit(MAX_REQUESTS_PER_MINUTE.barcode);
  const productsByTerm = new Map<string, OnlineProduct[]>();
  const productsByBarcode = new Map<string, OnlineProduct>();
  let lastFailure: FoodSourceFailure | null = null;

  function recordOutcome({ status }: FoodSourceResult<unknown>, signal?: AbortSignal) {
    if (!signal?.aborted) lastFailure = status === 'success' ? null : status;
  }

  return {
    /** Null once a request has succeeded. */
    getLastFailure: () => lastFailure,

    /** A product from an earlier search or barcode read. Sends no request. */
    getCachedProduct: (barcode: string) => productsByBarcode.get(barcode),

    async searchProducts(
      term: string,
      trigger: SearchTrigger,
      signal?: AbortSignal,
    ): Promise<SearchResult> {
      const products = productsByTerm.get(term);
      if (products && lastFailure === null) return { status: 'success', value: products };
      if (searchLimit.isExhausted()) return { status: 'rateLimited' };
      if (trigger === 'automatic') {
        if (automaticSearchLimit.isExhausted()) return { status: 'manualOnly' };
        automaticSearchLimit.recordRequest();
      }

      searchLimit.recordRequest();
      const result = await source.search(term, signal);
      recordOutcome(result, signal);
      if (result.status === 'success') {
        productsByTerm.set(term, result.value);
        result.value.forEach((product) => productsByBarcode.set(product.barcode, product));
      }
      return result;
    },

    async findByBarcode(code: string): Promise<BarcodeResult> {
      if (barcodeLimit.isExhausted()) return { status: 'rateLimited' };

      barcodeLimit.recordRequest();
      const result = await source.byBarcode(code);
      recordOutcome(result);
      if (result.status === 'success' && result.value) productsByBarcode.set(code, result.value);
      return result;
    },
  };
}
