import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './tokens';

export type Direction = 'ltr' | 'rtl';
export type Theme = { scheme: ColorScheme; colors: Colors; direction: Direction };

/** Below this width, measured in unscaled text, side-by-side content is stacked. */
const MIN_ROW_LAYOUT_WIDTH = 300;

export const ThemeContext = createContext<Theme>({ scheme: 'light', colors: COLORS.light, direction: 'rtl' });

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns whether the text is too large for the screen's width to lay rows out side by side. */
export function useIsStackedLayout(): boolean {
  return useScaledWidth() < MIN_ROW_LAYOUT_WIDTH;
}

/** The window's width divided by the font scale. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

type StyleDefinitions = Parameters<typeof StyleSheet.create>[0];

/** Builds a style sheet for each color scheme once, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleDefinitions>(
  getStyles: (colors: Colors) => Styles & StyleDefinitions,
): () => Readonly<Styles> {
  const styleSheets = {
    light: StyleSheet.create(getStyles(COLORS.light)),
    dark: StyleSheet.create(getStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
