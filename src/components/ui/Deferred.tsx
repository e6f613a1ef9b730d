import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts and updates `children` in an interruptible render, after the rest of the screen has been drawn.
 * Use it only at the end of a screen, where late content moves nothing.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  // React applies an initial value again when a frozen tab is shown with a changed value. An initial value
  // for `children` would therefore unmount them, and lose their state and the scroll position.
  const isMounted = useDeferredValue(true, false);
  const deferredChildren = useDeferredValue(children);
  return isMounted ? deferredChildren : null;
}
