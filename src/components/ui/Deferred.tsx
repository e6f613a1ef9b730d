import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts and updates `children` in an interruptible render, after the rest of the screen has been drawn.
 * Use it only at the end of a screen, where late content moves nothing.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
