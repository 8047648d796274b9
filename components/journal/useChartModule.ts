import { createLazyResourceHook } from '@/hooks/createLazyResourceHook';

/** The chart depends on d3, which the first screen does not need. */
export const useChartModule = createLazyResourceHook(() => import('./JournalChartCard'));
