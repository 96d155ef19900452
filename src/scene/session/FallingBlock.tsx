import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useTheme } from '@/components/themeContext';

import { getBlockMinutes, type Block } from '../blockStack';
import { getTowerPaths } from '../drawTower';
import { Glow } from '../Glow';
import { lightenColor } from '../materialColors';
import { Paths } from '../Paths';
import { getBothFacesPath, getCenteredBox, getPrismBox, getRhombusPath } from '../prism';
import { AnimatedPicture } from './AnimatedPicture';
import type { EndingFrame } from './endingTimeline';
import { LandingLight } from './LandingLight';
import type { SessionLayout } from './sessionLayout';

interface FallingBlockProps {
  layout: SessionLayout;
  block: Block;
  frame: DerivedValue<EndingFrame>;
}

/** The finished block or the gap on its way to the roof, with the flash in which the light sets. */
export function FallingBlock({ layout, block, frame }: FallingBlockProps): ReactElement {
  const { scene } = useTheme();
  const { mold, roof, moldHeight } = layout;
  const { colorHex } = block;
  // A block is as high as its mold, and a gap as high as it will be in the tower.
  const height = block.status === 'completed' ? moldHeight : getBlockMinutes(block) * layout.scale;
  const span = { bottom: 0, top: height };
  const fallDistance = roof.y - mold.y;
  const brightColor = lightenColor(colorHex, 0.8);

  const blockBox = getPrismBox(mold, height, 2);
  const flashBox = getCenteredBox(mold.x, mold.y - height / 2, layout.width, height + layout.width);

  const fallStyle = useAnimatedStyle(() => {
    const { fallProgress, towerOffsetY } = frame.get();
    return { transform: [{ translateY: fallProgress * fallDistance + towerOffsetY }] };
  });
  // The squash is about the centre, so the translation keeps the base on the roof.
  const blockStyle = useAnimatedStyle(() => {
    const { blockOpacity, blockScaleY } = frame.get();
    const translateY = ((1 - blockScaleY) * height) / 2;
    return { opacity: blockOpacity, transform: [{ translateY }, { scaleY: blockScaleY }] };
  });
  const flashStyle = useAnimatedStyle(() => ({ opacity: frame.get().flashOpacity }));

  return (
    <>
      {block.status === 'completed' && (
        <LandingLight layout={layout} colorHex={colorHex} frame={frame} />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, fallStyle]}>
        <AnimatedPicture box={blockBox} style={blockStyle}>
          <Paths paths={getTowerPaths(mold, [{ kind: 'block', block, ...span }], scene)} />
        </AnimatedPicture>
        <AnimatedPicture box={flashBox} style={flashStyle}>
          <Glow box={flashBox} color={lightenColor(colorHex, 0.4)} opacity={0.8} />
          <Path
            d={getBothFacesPath(mold, span) + getRhombusPath(mold, height)}
            fill={brightColor}
          />
        </AnimatedPicture>
      </Animated.View>
    </>
  );
}
