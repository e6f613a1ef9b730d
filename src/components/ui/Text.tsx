import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TYPE_STYLES, useTheme, type ColorName, type Direction, type TextVariant } from '@/theme';

import { getMarkClearance } from './mark-clearance';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** The direction of the text itself, where it differs from the interface's. Selects the typeface too. */
  direction?: Direction;
};

const MAX_FONT_SCALE = 2;
/** Headings start large, so they scale less than body text and still end up larger than it. */
const MAX_HEADING_FONT_SCALE = 1.6;

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align = 'start',
  direction,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const writingDirection = direction ?? theme.direction;
  // `textAlign` is resolved against the interface's direction, so text in the other direction swaps the edges.
  const oppositeAlign = ({ start: 'end', center: 'center', end: 'start' } as const)[align];
  const textAlign = writingDirection === theme.direction ? align : oppositeAlign;
  const textStyle = [
    TYPE_STYLES[writingDirection][variant],
    { color: theme.colors[color], textAlign, writingDirection },
    style,
  ];
  const clearance = typeof props.children === 'string' && getMarkClearance(props.children, textStyle);
  const maxFontScale = variant === 'heading' ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE;
  return <NativeText maxFontSizeMultiplier={maxFontScale} {...props} style={[textStyle, clearance]} />;
}
