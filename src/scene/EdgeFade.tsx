import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { addAlpha } from '@/components/colorMath';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  color: string;
  style: StyleProp<ViewStyle>;
}

/** Dissolves what lies beneath it into `color` at one edge of its parent. */
export function EdgeFade({ edge, color, style }: EdgeFadeProps): ReactElement {
  const transparent = addAlpha(color, 0);
  return (
    <LinearGradient
      colors={edge === 'top' ? [color, transparent] : [transparent, color]}
      style={[{ position: 'absolute', [edge]: 0, pointerEvents: 'none' }, style]}
    />
  );
}
