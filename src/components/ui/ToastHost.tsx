import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, registerToastHost, useToastStore } from '@/stores/toast-store';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 76;

/** `edge` is `top` above a sheet, whose own controls are at the bottom. */
export function ToastHost({ edge = 'bottom' }: { edge?: 'top' | 'bottom' }): ReactNode {
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => registerToastHost(hostId), [hostId]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      style={[
        styles.toast,
        edge === 'top' ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Text variant="secondary" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" color="currentContainer" align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.textPrimary,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '45%',
    justifyContent: 'center',
  },
}));
