import { useState } from 'react';

/**
 * Hides `error` while the user types. It shows after the field is left or the form is submitted.
 * The error of a blank field shows only after a submit.
 */
export function useDeferredError(error: string | undefined, isBlank: boolean, submitCount: number) {
  const [submitCountAtLastEdit, setSubmitCountAtLastEdit] = useState<number | null>(null);
  const isTyping = submitCountAtLastEdit === submitCount;
  const isHidden = isTyping || (isBlank && submitCount === 0);
  return {
    visibleError: isHidden ? undefined : error,
    startTyping: () => setSubmitCountAtLastEdit(submitCount),
    stopTyping: () => setSubmitCountAtLastEdit(null),
  };
}
