import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, SCREEN_PADDING, SPACING, useIsStackedLayout } from '@/theme';

import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StorageNotice } from './StorageNotice';

type ScreenProps = Partial<ScreenHeaderProps> & {
  children: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False if `children` contain their own scrolling list. */
  isScrollable?: boolean;
  /** False if the screen's content already reports a storage failure. */
  hasStorageNotice?: boolean;
};

/** A screen's frame: safe areas, the header, storage errors, scrolling and keyboard avoidance. */
export function Screen({
  title,
  isTab = false,
  action,
  children,
  footer,
  isScrollable = true,
  hasStorageNotice = true,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;
  const content = (
    <>
      {hasStorageNotice && <StorageNotice />}
      {children}
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {title !== undefined && <ScreenHeader title={title} isTab={isTab} action={action} />}
      {isScrollable ? (
        <FormScrollView
          // Lets a hardware keyboard scroll a screen that has no control.
          tabIndex={0}
          contentContainerStyle={[styles.content, { paddingBottom: contentBottomInset + SPACING.xl }]}
        >
          {content}
        </FormScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent, { paddingBottom: contentBottomInset }]}>
          {content}
        </View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            isStacked && styles.footerDivider,
            { paddingBottom: bottomInset + SPACING.md },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.xs },
  fixedContent: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  footerDivider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
