import { create, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import type { OnlineProduct } from '@/domain/onlineProduct';

import type { FoodSource, FoodSourceResult } from '../foodSource';
import { mapProductRecord, REQUESTED_FIELDS } from './productMapping';

export type ClientOptions = {
  baseUrl: string;
  appName: string;
  appVersion: string;
  /** The publisher's contact for the User-Agent. Left out when empty. */
  contact: string;
  /** A browser refuses a custom User-Agent, so there the app is identified by parameters. */
  isBrowser: boolean;
  timeoutMs?: number;
};

const TIMEOUT_MS = 8000;
const SEARCH_PARAMETERS = { search_simple: 1, action: 'process', json: 1, page_size: 20 };

// A database error returns `products: []` without `count`, which must not read as "no matches".
const searchReplySchema = v.object({
  count: v.union([v.number(), v.string()]),
  products: v.array(v.unknown()),
});
const productReplySchema = v.variant('status', [
  v.object({ status: v.literal(0) }),
  v.object({ status: v.literal(1), product: v.looseObject({}) }),
]);

function getIdentification({ appName, appVersion, contact, isBrowser }: ClientOptions) {
  if (isBrowser) return { params: { app_name: appName, app_version: appVersion } };
  const product = `${appName}/${appVersion}`;
  return { headers: { 'User-Agent': contact === '' ? product : `${product} (${contact})` } };
}

function removeDuplicates(products: OnlineProduct[]): OnlineProduct[] {
  return products.filter(
    ({ barcode }, index) => products.findIndex((other) => other.barcode === barcode) === index,
  );
}

export function createOpenFoodFactsClient(options: ClientOptions): FoodSource {
  const httpClient = create({
    baseURL: options.baseUrl,
    timeout: options.timeoutMs ?? TIMEOUT_MS,
    // React Native sends and stores cookies unless this is false.
    withCredentials: false,
    validateStatus: null,
    ...getIdentification(options),
  });

  async function sendRequest<Reply>(
    config: AxiosRequestConfig,
    replySchema: v.GenericSchema<unknown, Reply>,
  ): Promise<FoodSourceResult<Reply>> {
    try {
      const { status, data } = await httpClient.request(config);
      const reply = v.safeParse(replySchema, data);
      // An unknown barcode is a 404 with a regular body.
      const isUsable = (status === 200 || status === 404) && reply.success;
      return isUsable ? { status: 'success', value: reply.output } : { status: 'busy' };
    } catch {
      return { status: 'unreachable' };
    }
  }

  return {
    async search(term, signal) {
      const params = { search_terms: term, ...SEARCH_PARAMETERS, fields: REQUESTED_FIELDS };
      const reply = await sendRequest({ url: '/cgi/search.pl', params, signal }, searchReplySchema);
      if (reply.status !== 'success') return reply;

      const products = reply.value.products.flatMap((record) => mapProductRecord(record) ?? []);
      return { status: 'success', value: removeDuplicates(products) };
    },

    async byBarcode(code, signal) {
      const url = `/api/v2/product/${encodeURIComponent(code)}.json`;
      const params = { fields: REQUESTED_FIELDS };
      const reply = await sendRequest({ url, params, signal }, productReplySchema);
      if (reply.status !== 'success') return reply;

      if (reply.value.status === 0) return { status: 'success', value: null };
      return { status: 'success', value: mapProductRecord({ ...reply.value.product, code }) };
    },
  };
}
