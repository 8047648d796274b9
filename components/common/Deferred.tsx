import { useDeferredValue, type ReactNode } from 'react';

type DeferredProps = { children: ReactNode };

/**
 * Renders `children` after the rest of the screen has been painted, at mount and on each change.
 * Do not pass the value of a text input through it: the input would lag behind the keys.
 */
export function Deferred({ children }: DeferredProps) {
  return useDeferredValue(children, null);
}
