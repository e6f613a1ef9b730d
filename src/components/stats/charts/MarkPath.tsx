import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { Colors } from '@/theme';

import type { Mark } from './marks';

/** `colors` is a prop because a Skia canvas has its own React root, which the theme context does not reach. */
type MarkPathProps = { mark: Mark; path: string; colors: Colors };

export function MarkPath({ mark, path, colors }: MarkPathProps): ReactNode {
  const { color, opacity, strokeWidth = 0 } = mark;
  return (
    <Path
      path={path}
      color={colors[color]}
      opacity={opacity}
      style={strokeWidth > 0 ? 'stroke' : 'fill'}
      strokeWidth={strokeWidth}
    />
  );
}
