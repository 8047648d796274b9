import { create } from 'zustand';

import { usePaperOverlays } from '@/components/common/usePaperOverlays';
import { useDataModule } from '@/components/data/useDataModule';
import { useChartModule } from '@/components/journal/useChartModule';
import { useScannerModule } from '@/components/scanner/LazyBarcodeScanner';
import { useBasicFoods } from '@/hooks/useBasicFoods';
import { useEffectAfterPaint } from '@/hooks/useEffectAfterPaint';

const RESOURCES = [
  usePaperOverlays,
  useChartModule,
  useScannerModule,
  useBasicFoods,
  useDataModule,
];

/** True once every resource has loaded or failed. */
export const useAreResourcesPreloaded = create(() => false);

async function preloadResources() {
  await Promise.all(RESOURCES.map((resource) => resource.preload()));
  useAreResourcesPreloaded.setState(true);
}

/** Loads what later screens need after the first one is painted, so that they also open offline. */
export function useResourcePreload(isEnabled: boolean): void {
  useEffectAfterPaint(isEnabled, preloadResources);
}
