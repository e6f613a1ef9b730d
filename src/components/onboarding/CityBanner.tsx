import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient, Icon, Text } from '@/components/ui';
import { RADIUS, SKY_GRADIENTS, SPACING } from '@/theme';

export function CityBanner({ name }: { name: string }): ReactNode {
  return (
    <View style={styles.banner}>
      <Gradient stops={SKY_GRADIENTS.dawn} />
      <Icon name="pin" size={28} color="onSkyAccent" />
      <Text variant="title" color="onSky" align="center" maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
});
