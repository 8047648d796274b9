import type { OnlineProduct } from '@/domain/onlineProduct';

/** "unreachable": no reply arrived. "busy": a reply arrived but was an error or unusable. */
export type FoodSourceFailure = 'unreachable' | 'busy';

export type FoodSourceResult<Value> =
  { status: 'success'; value: Value } | { status: FoodSourceFailure };

/** An online food database. Its methods report failures in the result and never reject. */
export type FoodSource = {
  search(term: string, signal?: AbortSignal): Promise<FoodSourceResult<OnlineProduct[]>>;
  /** The value is null when the database has no food with `code`. */
  byBarcode(code: string, signal?: AbortSignal): Promise<FoodSourceResult<OnlineProduct | null>>;
};
