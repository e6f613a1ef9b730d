import { getLocales } from 'expo-localization';

import type { LiveCountdown, TimelineEntry, WidgetTimeline } from '@/lib/widget-timeline';
import { COLORS, SKY_GRADIENTS, type ColorScheme, type Colors } from '@/theme/tokens';

// A function with the 'widget' directive is compiled to a string and evaluated in the widget extension.
// It can use only its arguments and the exports of @expo/ui under their own names, so colours are props.

type Palette = Pick<
  Colors,
  'surface' | 'textPrimary' | 'textSecondary' | 'primary' | 'current' | 'currentContainer' | 'currentGraphic'
>;

type RowOrder = 'natural' | 'reversed';

/** Without `entry`, the widget shows the placeholder. */
export type WidgetProps = Omit<WidgetTimeline, 'entries'> & {
  rowOrder: RowOrder;
  palettes: Record<ColorScheme, Palette>;
  entry?: TimelineEntry;
};

/** Flat, so that a shallow comparison tells whether a running activity is up to date. */
export type ActivityProps = LiveCountdown & {
  rowOrder: RowOrder;
  backgroundColor: string;
  textColor: string;
  accentColor: string;
};

function pickPalette(colors: Colors): Palette {
  const { surface, textPrimary, textSecondary, primary, current, currentContainer, currentGraphic } = colors;
  return { surface, textPrimary, textSecondary, primary, current, currentContainer, currentGraphic };
}

/**
 * The extension takes its direction from the first system language that it is localized in, and @expo/ui
 * has no modifier to override it. Rows are reversed when the app's `direction` is the other one.
 */
function getRowOrder(direction: WidgetTimeline['direction']): RowOrder {
  const locale = getLocales().find(({ languageCode }) => languageCode === 'ar' || languageCode === 'en');
  const extensionDirection = locale?.languageCode === 'ar' ? 'rtl' : 'ltr';
  return direction === extensionDirection ? 'natural' : 'reversed';
}

/** Returns the props that every entry of a timeline shares. */
export function createSharedProps(context: Omit<WidgetTimeline, 'entries'>): WidgetProps {
  return {
    ...context,
    rowOrder: getRowOrder(context.direction),
    palettes: { light: pickPalette(COLORS.light), dark: pickPalette(COLORS.dark) },
  };
}

/** The Dynamic Island is always black, so the activity has the night sky's colours in both themes. */
export function createActivityProps(countdown: LiveCountdown): ActivityProps {
  return {
    ...countdown,
    rowOrder: getRowOrder(countdown.direction),
    backgroundColor: SKY_GRADIENTS.night[1],
    textColor: COLORS.dark.onSky,
    accentColor: COLORS.dark.onSkyAccent,
  };
}
