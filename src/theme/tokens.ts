const LIGHT_COLORS = {
  background: '#f7f3ea',
  backgroundInset: '#eee8db',
  surface: '#fffdf9',
  border: '#e6dfd0',
  /** The outline of a control, which needs 3:1 contrast. */
  outline: '#8f8676',
  textPrimary: '#1c1a16',
  textSecondary: '#6a6155',
  primary: '#2f4479',
  primaryContainer: '#e6e9f3',
  onPrimary: '#ffffff',
  current: '#7d5715',
  currentContainer: '#fdf0d0',
  currentGraphic: '#b9862c',
  success: '#2c6a55',
  successContainer: '#e0efe7',
  negative: '#96493a',
  negativeContainer: '#f6e4df',
  neutralContainer: '#eee8db',
  /** Behind the gold drop of the app's mark, in both themes. */
  brand: '#2f4479',
  scrim: 'rgba(14, 18, 28, 0.45)',
  /** Text and graphics on a gradient, which is dark in both themes. */
  onSky: '#ffffff',
  onSkyAccent: '#f5d188',
  onSkyContainer: 'rgba(255, 255, 255, 0.16)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    background: '#131824',
    backgroundInset: '#0e121c',
    surface: '#1c2333',
    border: '#2a3247',
    outline: '#76809a',
    textPrimary: '#ebe6da',
    textSecondary: '#b4bccd',
    primary: '#adbef7',
    primaryContainer: '#2b3554',
    onPrimary: '#131824',
    current: '#f5d188',
    currentContainer: '#38342f',
    currentGraphic: '#d2a44f',
    success: '#8fd3b6',
    successContainer: '#213c3b',
    negative: '#efab9b',
    negativeContainer: '#43302f',
    neutralContainer: '#272f43',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
};

export type Tone = 'primary' | 'current' | 'success' | 'negative' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  current: { foreground: 'current', background: 'currentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  negative: { foreground: 'negative', background: 'negativeContainer' },
  neutral: { foreground: 'textSecondary', background: 'neutralContainer' },
};

/** Gradient stops from the top of the sky to the horizon. `onSky` text has 4.5:1 contrast on the first two. */
export const SKY_GRADIENTS = {
  dawn: ['#1f2b5c', '#544a80', '#c08578'],
  morning: ['#27568f', '#3c72ac', '#93b4d2'],
  midday: ['#2a5088', '#4272a8', '#7fa3c8'],
  afternoon: ['#2c4a82', '#5a6a9c', '#d0a070'],
  dusk: ['#171a3d', '#35305f', '#8f566a'],
  night: ['#0b1026', '#171f42', '#2c3563'],
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
/** Between a screen's content and each side of the window. */
export const SCREEN_PADDING = SPACING.lg;
export const CARD_FRAME = { padding: SPACING.lg, borderWidth: 1 } as const;
export const RADIUS = { control: 12, card: 18, sheet: 28, full: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const MOTION_DURATION_MS = 220;
