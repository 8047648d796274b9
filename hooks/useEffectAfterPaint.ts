import { useEffect } from 'react';

/** Runs `task` once the render that made `isEnabled` true is on the screen. */
export function useEffectAfterPaint(isEnabled: boolean, task: () => void): void {
  useEffect(() => {
    if (isEnabled) requestAnimationFrame(() => setTimeout(task));
  }, [isEnabled, task]);
}
