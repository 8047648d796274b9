import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { strings } from '@/constants/i18n';

import { getAppVersion } from '../appVersion';
import type { FoodSource, FoodSourceResult } from '../foodSource';

const BASE_URL = 'https://world.openfoodfacts.org';

// The client and axios load on the first request, which keeps them out of the first screen.
async function callClient<Value>(
  sendRequest: (client: FoodSource) => Promise<FoodSourceResult<Value>>,
): Promise<FoodSourceResult<Value>> {
  const clientModule = await import('./client').catch(() => null);
  if (clientModule === null) return { status: 'unreachable' };

  const client = clientModule.createOpenFoodFactsClient({
    baseUrl: BASE_URL,
    appName: strings.common.appName,
    appVersion: getAppVersion(),
    contact: Constants.expoConfig?.extra?.openFoodFactsContact ?? '',
    isBrowser: Platform.OS === 'web',
  });
  return sendRequest(client);
}

export const openFoodFactsSource: FoodSource = {
  search: (term, signal) => callClient((client) => client.search(term, signal)),
  byBarcode: (code, signal) => callClient((client) => client.byBarcode(code, signal)),
};
