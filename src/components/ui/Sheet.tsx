import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MOTION_DURATION_MS, RADIUS, SPACING, useIsStackedLayout, useTheme } from '@/theme';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

type SheetProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
};

const ENTRY_OFFSET = 48;

/**
 * A modal bottom sheet, open while it is mounted. iOS presents one modal per parent, so a sheet that opens
 * over another is rendered among that sheet's children.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { direction }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.lg }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          onLayout={() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS }))}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }, entryStyle]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
          </View>
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          {footer ? <View style={[styles.footer, isStacked && styles.footerDivider]}>{footer}</View> : null}
        </Animated.View>
        <ToastHost edge="top" />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg + SPACING.xs,
    paddingEnd: SPACING.sm,
    paddingTop: SPACING.md,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  // Large text usually overflows, and the divider marks the edge that it scrolls under.
  footerDivider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
