import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, MOTION_DURATION_MS, RADIUS, useTheme } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'aria-label'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const THUMB_TRAVEL = 20;

/** The whole row is the switch. It is drawn here so that it follows the app's direction, not the OS's. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const onOffset = useTheme().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      hasChevron={false}
      isTrailingWide={rowProps.subtitle !== undefined}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.backgroundInset,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
