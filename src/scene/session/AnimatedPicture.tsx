import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { getBoxStyle, Picture } from '../Picture';
import type { Box } from '../prism';

interface AnimatedPictureProps extends PropsWithChildren {
  box: Box;
  style?: ComponentProps<typeof Animated.View>['style'];
}

/** A picture at `box` whose wrapper is animated: an animated SVG prop would redraw the whole Svg. */
export function AnimatedPicture({ box, style, children }: AnimatedPictureProps): ReactElement {
  return (
    <Animated.View style={[getBoxStyle(box), style]}>
      <Picture box={box}>{children}</Picture>
    </Animated.View>
  );
}
