import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName, type Direction } from '@/theme';

import { GLYPHS } from './glyphs';
import { SYMBOLS } from './symbols';

const DIRECTIONAL_SYMBOLS = {
  forward: { ltr: 'chevronRight', rtl: 'chevronLeft' },
  back: { ltr: 'chevronLeft', rtl: 'chevronRight' },
  undo: { ltr: 'uTurnLeft', rtl: 'uTurnRight' },
} as const;

type DirectionalName = keyof typeof DIRECTIONAL_SYMBOLS;
type GlyphName = keyof typeof GLYPHS;
export type IconName = keyof typeof SYMBOLS | DirectionalName | GlyphName;

type IconProps = { name: IconName; size?: number; color?: ColorName };

function isGlyphName(name: IconName): name is GlyphName {
  return name in GLYPHS;
}

function isDirectionalName(name: IconName): name is DirectionalName {
  return name in DIRECTIONAL_SYMBOLS;
}

function getSymbol(
  name: Exclude<IconName, GlyphName>,
  direction: Direction,
): (typeof SYMBOLS)[keyof typeof SYMBOLS] {
  return SYMBOLS[isDirectionalName(name) ? DIRECTIONAL_SYMBOLS[name][direction] : name];
}

/** A decorative icon. The control that contains it carries the label. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps): ReactNode {
  const { colors, direction } = useTheme();
  const { fontScale } = useWindowDimensions();
  const frameStyle = [styles.frame, { width: size, height: size }];

  if (isGlyphName(name)) {
    const { path, isFilled } = GLYPHS[name];
    return (
      <View aria-hidden style={frameStyle}>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={path}
            fill={isFilled ? colors[color] : 'none'}
            stroke={isFilled ? 'none' : colors[color]}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  }

  const symbol = getSymbol(name, direction);
  // An SF Symbol fills its frame. A Material symbol is padded text, which the font scale would enlarge.
  const isSfSymbol = Platform.OS === 'ios';
  // Material Symbols has no left-pointing variant of this symbol.
  const isMirrored = name === 'signOut' && direction === 'rtl';
  return (
    <View aria-hidden style={[frameStyle, isMirrored && styles.mirrored]}>
      <SymbolView
        name={{ ...symbol, web: symbol.android }}
        size={isSfSymbol ? size * 0.85 : size / fontScale}
        tintColor={colors[color]}
        style={isSfSymbol ? undefined : frameStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
