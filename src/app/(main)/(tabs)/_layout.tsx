import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';

const TABS = [
  { name: 'index', icon: 'sunHorizon' },
  { name: 'adhkar', icon: 'beads' },
  { name: 'khatma', icon: 'book' },
  { name: 'muhasaba', icon: 'journal' },
  { name: 'stats', icon: 'chart' },
] as const;

const TAB_BAR_HEIGHT = 56;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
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
              // As in the platforms' own tab bars, labels keep their size and iOS shows the large content viewer.
              <Text
                variant={focused ? 'captionStrong' : 'caption'}
                color={focused ? 'primary' : 'textSecondary'}
                align="center"
                allowFontScaling={false}
                numberOfLines={1}
                style={{ fontSize: 11, marginHorizontal: -4 }}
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
