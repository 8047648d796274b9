import { createLazyResourceHook } from '@/hooks/createLazyResourceHook';

/** Paper is large and no first screen needs it, so it loads after the first render. */
export const usePaperOverlays = createLazyResourceHook(() => import('./paperOverlays'));
