import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Ellipse } from 'react-native-svg';

import { SkyStatusBar } from '@/components/shell/SkyStatusBar';
import { Gradient, Icon, Text } from '@/components/ui';
import { RADIUS, SKY_GRADIENTS, SPACING, useTheme } from '@/theme';

const RIPPLES = [
  { radius: 30, opacity: 0.7 },
  { radius: 66, opacity: 0.4 },
  { radius: 108, opacity: 0.18 },
];

/** The mark, a drop above its ripples, with the app's name. */
export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: insets.top + SPACING.xl }]}>
      <SkyStatusBar />
      <Gradient stops={SKY_GRADIENTS.dawn} />
      <Icon name="drop" size={88} color="onSkyAccent" />
      <View aria-hidden>
        <Svg width={220} height={44}>
          {RIPPLES.map(({ radius, opacity }) => (
            <Ellipse
              key={radius}
              cx={110}
              cy={22}
              rx={radius}
              ry={radius / 5.4}
              fill="none"
              stroke={colors.onSkyAccent}
              strokeWidth={1.5}
              opacity={opacity}
            />
          ))}
        </Svg>
      </View>
      <Text
        role="heading"
        variant="title"
        color="onSky"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={direction === 'rtl' ? styles.arabicName : styles.latinName}
      >
        {t('common.appName')}
      </Text>
      <Text color="onSky" align="center">
        {t('onboarding.welcome.meaning')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: 96,
    overflow: 'hidden',
    borderBottomStartRadius: RADIUS.sheet,
    borderBottomEndRadius: RADIUS.sheet,
  },
  arabicName: { alignSelf: 'stretch', fontSize: 60, lineHeight: 104 },
  latinName: { alignSelf: 'stretch', fontSize: 46, lineHeight: 84 },
});
