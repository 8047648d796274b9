import { useEffect, useRef, useState } from 'react';

import { normalizeBarcode } from '@/domain/barcode';
import type { Product } from '@/domain/food';
import type { OnlineProduct } from '@/domain/onlineProduct';
import type { FoodSourceFailure } from '@/services/foodSource';
import { selectProductByBarcode } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { useOnlineLookup } from './useOnlineLookup';

export type BarcodeLookupState = {
  barcode: string;
  status: 'loading' | 'notFound' | 'rateLimited' | FoodSourceFailure;
};

type BarcodeHandlers = {
  onPickSaved: (product: Product) => void;
  onPickOnline: (product: OnlineProduct) => void;
};

/** Finds a barcode among the saved products first, and online only if it is not there. */
export function useBarcodeLookup({ onPickSaved, onPickOnline }: BarcodeHandlers) {
  const lookup = useOnlineLookup();
  const [state, setState] = useState<BarcodeLookupState | null>(null);
  const pendingBarcodeRef = useRef<string | null>(null);

  // A reply that arrives after the screen has closed must not navigate.
  useEffect(
    () => () => {
      pendingBarcodeRef.current = null;
    },
    [],
  );

  async function lookUpBarcode(text: string) {
    const barcode = normalizeBarcode(text);
    if (pendingBarcodeRef.current === barcode) return;
    pendingBarcodeRef.current = barcode;

    const savedProduct = selectProductByBarcode(useAppStore.getState(), barcode);
    if (savedProduct) {
      onPickSaved(savedProduct);
      return;
    }

    setState({ barcode, status: 'loading' });
    const result = await lookup.findByBarcode(barcode);
    if (pendingBarcodeRef.current !== barcode) return;
    pendingBarcodeRef.current = null;

    if (result.status !== 'success') setState({ barcode, status: result.status });
    else if (result.value === null) setState({ barcode, status: 'notFound' });
    else onPickOnline(result.value);
  }

  return { state, lookUpBarcode };
}
