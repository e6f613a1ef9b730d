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

const CUE_BADGE_HEIGHT = 20;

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
        <Pressable accessible={false} tabIndex={-1} onPress={onCount} style={styles.tapArea}>
          {children}
        </Pressable>
      </ScrollView>
      <View style={[styles.cue, isOverflowing && styles.overflowCue]}>
        {isOverflowing && !isScrolledToEnd && (
          <View style={styles.cueBadge}>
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
  cue: {
    height: CUE_BADGE_HEIGHT,
    alignItems: 'center',
    marginHorizontal: -SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  cueBadge: {
    height: CUE_BADGE_HEIGHT,
    justifyContent: 'center',
    marginTop: -CUE_BADGE_HEIGHT / 2,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  overflowCue: { borderTopColor: colors.border },
}));
