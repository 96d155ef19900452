import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { Box } from './prism';

interface PictureProps extends PropsWithChildren {
  /** The part of the scene's coordinate space to show. */
  box: Box;
  /** By default the picture is as large as `box`. */
  style?: StyleProp<ViewStyle>;
}

/** Positions a view at `box`, in a parent whose coordinates are the scene's. */
export function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** A decorative Svg. It is sized by a View because Svg truncates a numeric width and height. */
export function Picture({ box, style, children }: PictureProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[{ pointerEvents: 'none' }, style ?? { width: box.width, height: box.height }]}
    >
      <Svg width="100%" height="100%" viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
        {children}
      </Svg>
    </View>
  );
}
