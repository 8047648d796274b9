import { useRef } from 'react';

/** Ignores a task while another is running. The picker and the share sheet reject a second call. */
export function useExclusiveTask() {
  const isRunningRef = useRef(false);

  return async function runExclusively(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await task();
    } finally {
      isRunningRef.current = false;
    }
  };
}
