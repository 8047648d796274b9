import { createLazyResourceHook } from '@/hooks/createLazyResourceHook';

export const useDataModule = createLazyResourceHook(() => import('./dataModule'));
