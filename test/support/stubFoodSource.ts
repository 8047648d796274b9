import type { FoodSource, FoodSourceFailure, FoodSourceResult } from '@/services/foodSource';
import { mapProductRecord } from '@/services/openFoodFacts/productMapping';

import { ONLINE_RECORDS } from './onlineRecords';

/** Read on every call, so a test can change it between requests. */
type StubOptions = { delayMs?: number; failure?: FoodSourceFailure };

const PRODUCTS = ONLINE_RECORDS.flatMap((record) => mapProductRecord(record) ?? []);

export function createStubFoodSource(options: StubOptions = {}): FoodSource {
  async function createResult<Value>(value: Value): Promise<FoodSourceResult<Value>> {
    if (options.delayMs) await new Promise((resolve) => setTimeout(resolve, options.delayMs));
    return options.failure ? { status: options.failure } : { status: 'success', value };
  }

  return {
    search: (term) =>
      createResult(PRODUCTS.filter(({ name }) => name.toLowerCase().includes(term.toLowerCase()))),
    byBarcode: (code) => createResult(PRODUCTS.find(({ barcode }) => barcode === code) ?? null),
  };
}
