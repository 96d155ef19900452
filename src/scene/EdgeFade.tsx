import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { addAlpha } from '@/components/colorMath';

/** Each gradient runs from the edge inwards. */
const DIRECTIONS = {
  top: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
  bottom: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 } },
  right: { start: { x: 1, y: 0 }, end: { x: 0, y: 0 } },
};

interface EdgeFadeProps {
  edge: keyof typeof DIRECTIONS;
  color: string;
  /** The colour behind the inner side of the fade, where the background is itself a gradient. */
  innerColor?: string;
  style: StyleProp<ViewStyle>;
}

/** Dissolves what lies beneath it into `color` at one edge of its parent. */
export function EdgeFade({ edge, color, innerColor = color, style }: EdgeFadeProps): ReactElement {
  return (
    <LinearGradient
      {...DIRECTIONS[edge]}
      colors={[color, addAlpha(innerColor, 0)]}
      style={[{ position: 'absolute', [edge]: 0, pointerEvents: 'none' }, style]}
    />
  );
}
