import { createContext, useCallback, useContext } from 'react';

import { playLightHaptic } from '@/services/haptics';

export type Toast = { message: string; onUndo?: () => void };

export type ToastControls = {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Keeps toasts above a pinned bar. Returns a function that removes the offset. */
  addBottomOffset: (height: number) => () => void;
};

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (controls === null) throw new Error('useToast requires a ToastProvider.');
  return controls;
}

/** Acknowledges a store write only if it succeeds. WriteFailureAlert reports a failure. */
export function useWriteFeedback() {
  const { showToast } = useToast();
  return useCallback(
    async (write: Promise<boolean>, toast: Toast) => {
      if (!(await write)) return;
      void playLightHaptic();
      showToast(toast);
    },
    [showToast],
  );
}
