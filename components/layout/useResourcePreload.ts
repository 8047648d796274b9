import { useEffect } from 'react';

import { useDataModule } from '@/components/data/useDataModule';
import { useChartModule } from '@/components/journal/useChartModule';
import { useScannerModule } from '@/components/scanner/LazyBarcodeScanner';
import { useBasicFoods } from '@/hooks/useBasicFoods';

/** Starts loading what later screens need once `hasStarted`, so that they also open offline. */
export function useResourcePreload(hasStarted: boolean): void {
  useEffect(() => {
    if (!hasStarted) return;
    useChartModule.preload();
    useScannerModule.preload();
    useBasicFoods.preload();
    useDataModule.preload();
  }, [hasStarted]);
}
