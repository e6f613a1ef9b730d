import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';

const TABS = [
  { name: 'index', icon: 'sunHorizon' },
  { name: 'adhkar', icon: 'beads' },
  { name: 'khatma', icon: 'book' },
  { name: 'muhasaba', icon: 'journal' },
  { name: 'stats', icon: 'chart' },
] as const;

const ICON_AREA_HEIGHT = 38;
const LABEL_STYLE = { fontSize: 11, lineHeight: 18 };
/** The unscaled width of the longest label in either language, with a gap to its neighbours. */
const LONGEST_LABEL_WIDTH = 56;
const MAX_LABEL_SCALE = 1.6;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const tabWidth = width / TABS.length;
  const maxLabelScale = Math.max(1, Math.min(tabWidth / LONGEST_LABEL_WIDTH, MAX_LABEL_SCALE));
  const labelHeight = LABEL_STYLE.lineHeight * Math.min(fontScale, maxLabelScale);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: ICON_AREA_HEIGHT + labelHeight + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={25} color={focused ? 'primary' : 'textSecondary'} />
            ),
            tabBarLabel: ({ focused, children }) => (
              <Text
                variant={focused ? 'captionStrong' : 'caption'}
                color={focused ? 'primary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={maxLabelScale}
                numberOfLines={1}
                // The label extends into the tab's padding.
                style={[LABEL_STYLE, { minWidth: tabWidth }]}
              >
                {children}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
