import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';

const RetainedChildren = memo(
  function RetainedChildren({ children }: { children: ReactNode; isFocused: boolean }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isFocused,
);

/** Ignores new `children` while its screen is not focused, and renders the latest ones when the focus returns. */
export function FocusGate({ children }: { children: ReactNode }): ReactNode {
  return <RetainedChildren isFocused={useIsFocused()}>{children}</RetainedChildren>;
}
