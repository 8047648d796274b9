import { useEffect } from 'react';

import { usePaperOverlays } from '@/components/common/usePaperOverlays';
import { useDataModule } from '@/components/data/useDataModule';
import { useChartModule } from '@/components/journal/useChartModule';
import { useScannerModule } from '@/components/scanner/LazyBarcodeScanner';
import { useBasicFoods } from '@/hooks/useBasicFoods';

function preloadResources() {
  usePaperOverlays.preload();
  useChartModule.preload();
  useScannerModule.preload();
  useBasicFoods.preload();
  useDataModule.preload();
}

/** Loads what later screens need after the first one is painted, so that they also open offline. */
export function useResourcePreload(hasStarted: boolean): void {
  useEffect(() => {
    if (hasStarted) requestAnimationFrame(() => setTimeout(preloadResources));
  }, [hasStarted]);
}
