import type { ComponentType, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

type RouteContext = ReturnType<typeof require.context>;

const ROOT_LAYOUT_KEY = './_layout.tsx';
/** The safe area of an iPhone 14, in points. */
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/**
 * Returns `context` with a phone's safe area provided around the root layout.
 * A provider around `ExpoRoot` has no effect, because `ExpoRoot` resets the insets to 0 in a browser.
 */
export function addPhoneInsets(context: RouteContext): RouteContext {
  function InsetRootLayout(): ReactElement {
    const { width, height } = useWindowDimensions();
    const { default: RootLayout } = context<{ default: ComponentType }>(ROOT_LAYOUT_KEY);
    return (
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={PHONE_INSETS}>
          <RootLayout />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  }

  return new Proxy(context, {
    apply: (_target, _thisArgument, [key]: [string]): unknown =>
      key === ROOT_LAYOUT_KEY ? { ...context<object>(key), default: InsetRootLayout } : context(key),
  });
}
