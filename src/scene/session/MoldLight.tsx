import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { mixColors } from '@/components/colorMath';
import { fixedColors } from '@/components/theme';

import { Glow } from '../Glow';
import { lightenColor, SHADE_COLOR } from '../materialColors';
import { getBoxStyle } from '../Picture';
import { CORNER_RATIO, getCenteredBox, getPrismBox, getRhombusPath } from '../prism';
import { AnimatedPicture } from './AnimatedPicture';
import type { SessionLayout } from './sessionLayout';

interface MoldLightProps {
  layout: SessionLayout;
  colorHex: string;
  progress: SharedValue<number>;
}

/** A fixed wedge, two upright halves scaled in Y, and the surface translated over them. */
export function MoldLight({ layout, colorHex, progress }: MoldLightProps): ReactElement {
  const { mold, moldHeight } = layout;
  const { x, y, halfWidth } = mold;
  const cornerDepth = CORNER_RATIO * halfWidth;
  const rightColor = mixColors(colorHex, SHADE_COLOR, 0.2);
  const baseBox = getPrismBox(mold, 0, 2);
  const bodyBox = { x: x - halfWidth, y: y - moldHeight, width: 2 * halfWidth, height: moldHeight };

  // The scale is about the centre, so the translation keeps the bottom edge in place.
  const bodyStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (moldHeight * (1 - progress.get())) / 2 },
      { scaleY: Math.max(progress.get(), 0.001) },
    ],
  }));
  const surfaceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -moldHeight * progress.get() }],
  }));

  // The wedge starts a point above the base, under the halves, so that no hairline opens.
  const getWedgePath = (direction: number): string =>
    `M${x} ${y - 1}h${direction * halfWidth}v1L${x} ${y + cornerDepth}z`;

  return (
    <>
      <AnimatedPicture box={baseBox}>
        <Path d={getWedgePath(-1)} fill={colorHex} />
        <Path d={getWedgePath(1)} fill={rightColor} />
      </AnimatedPicture>
      <Animated.View style={[getBoxStyle(bodyBox), styles.body, bodyStyle]}>
        <LinearGradient colors={[lightenColor(colorHex, 0.45), colorHex]} style={styles.half} />
        <LinearGradient colors={[lightenColor(colorHex, 0.12), rightColor]} style={styles.half} />
      </Animated.View>
      <AnimatedPicture box={baseBox} style={surfaceStyle}>
        <Path
          d={getRhombusPath(mold, 0)}
          fill={lightenColor(colorHex, 0.55)}
          stroke={lightenColor(colorHex, 0.85)}
          strokeLinejoin="round"
        />
        <Glow
          box={getCenteredBox(x, y, halfWidth * 1.45, cornerDepth * 1.45)}
          color={fixedColors.white}
          opacity={0.95}
        />
      </AnimatedPicture>
    </>
  );
}

const styles = StyleSheet.create({ body: { flexDirection: 'row' }, half: { flex: 1 } });
