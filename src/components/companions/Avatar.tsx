import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createStyles, RADIUS } from '@/theme';

/** A decorative circle with the first character of `username`. */
export function Avatar({ username }: { username: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="bodyStrong" color="primary" align="center" maxFontSizeMultiplier={1}>
        {username.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    width: 40,
    height: 40,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryContainer,
  },
}));
