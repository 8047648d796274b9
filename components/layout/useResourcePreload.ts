import { useEffect } from 'react';

import { useTrendChartModule } from '@/components/charts/useTrendChartModule';
import { useDataModule } from '@/components/data/useDataModule';
import { useBasicFoods } from '@/hooks/useBasicFoods';

/** Starts loading what later screens need once `hasStarted`, so that they also open offline. */
export function useResourcePreload(hasStarted: boolean): void {
  useEffect(() => {
    if (!hasStarted) return;
    useTrendChartModule.preload();
    useBasicFoods.preload();
    useDataModule.preload();
  }, [hasStarted]);
}
