import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useSettingsStore } from '@/stores/settings-store';
import { COLORS, ThemeContext } from '@/theme';

/** Provides the theme and the layout direction. Both follow the settings without a reload. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() ?? 'light';
  const scheme = useSettingsStore(({ theme }) => (theme === 'system' ? systemScheme : theme));
  const direction = useSettingsStore(({ language }) => (language === 'ar' ? 'rtl' : 'ltr'));
  const colors = COLORS[scheme];
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.background,
      card: colors.surface,
      border: colors.border,
    },
  };

  return (
    <ThemeContext value={{ scheme, colors, direction }}>
      <ThemeProvider value={navigationTheme}>
        <LocaleProvider direction={direction}>
          <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor: colors.background }}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
          </GestureHandlerRootView>
        </LocaleProvider>
      </ThemeProvider>
    </ThemeContext>
  );
}
