import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui';
import { createStyles, RADIUS, SPACING } from '@/theme';

type ReadingPaneProps = {
  onCount: () => void;
  children: ReactNode;
  /** Controls above the text, where a tap does not count. */
  header?: ReactNode;
};

const INDICATOR_HEIGHT = 20;

/** The scrolling text above the ring. A tap counts; the scroll view cancels the press when a drag begins. */
export function ReadingPane({ onCount, children, header }: ReadingPaneProps): ReactNode {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolledToEnd, setIsScrolledToEnd] = useState(false);
  const isOverflowing = contentHeight > viewportHeight + SPACING.sm;

  return (
    <>
      <ScrollView
        style={styles.viewport}
        contentContainerStyle={styles.content}
        // A bounce on text that fits would cancel a tap whose finger slides.
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => {
          setContentHeight(height);
          setIsScrolledToEnd(false);
        }}
        onScroll={({ nativeEvent }) =>
          setIsScrolledToEnd(nativeEvent.contentOffset.y + viewportHeight >= contentHeight - SPACING.sm)
        }
      >
        {header}
        <Pressable
          android_disableSound
          accessible={false}
          tabIndex={-1}
          onPress={onCount}
          style={styles.tapArea}
        >
          {children}
        </Pressable>
      </ScrollView>
      <View style={[styles.divider, isOverflowing && styles.visibleDivider]}>
        {isOverflowing && !isScrolledToEnd && (
          <View style={styles.scrollIndicator}>
            <Icon name="chevronDown" size={16} />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  viewport: { flex: 1, marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  tapArea: { flexGrow: 1 },
  divider: {
    height: INDICATOR_HEIGHT,
    alignItems: 'center',
    marginHorizontal: -SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  scrollIndicator: {
    height: INDICATOR_HEIGHT,
    justifyContent: 'center',
    marginTop: -INDICATOR_HEIGHT / 2,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  visibleDivider: { borderTopColor: colors.border },
}));
