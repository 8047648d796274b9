import type { Href } from 'expo-router';

import { getBasicProductId, type BasicFood, type Product } from '@/domain/food';
import type { OnlineProduct } from '@/domain/onlineProduct';
import { useAppStore } from '@/store/useAppStore';

export type FoodHandlers = {
  onPickSaved: (product: Product) => void;
  onPickBasic: (food: BasicFood) => void;
  onPickOnline: (product: OnlineProduct) => void;
  onAddManually: (knownFields: { name?: string; barcode?: string }) => void;
};

/** Handlers that open each food's form as a route. */
export function createRouteHandlers(openRoute: (href: Href) => void): FoodHandlers {
  const openStoredProduct = (id: string) => openRoute(`/products/${id}`);
  const openNewProduct = (params: Record<string, string>) =>
    openRoute({ pathname: '/products/new', params });

  return {
    onPickSaved: ({ id }) => openStoredProduct(id),
    onPickBasic({ usdaNumber }) {
      const id = getBasicProductId(usdaNumber);
      if (useAppStore.getState().products[id]) openStoredProduct(id);
      else openNewProduct({ usda: usdaNumber });
    },
    onPickOnline: ({ barcode }) => openNewProduct({ barcode }),
    onAddManually: openNewProduct,
  };
}
