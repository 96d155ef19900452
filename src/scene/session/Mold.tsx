import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Glow } from '../Glow';
import { lightenColor } from '../materialColors';
import {
  CORNER_RATIO,
  getBackEdgePath,
  getBothFacesPath,
  getCenteredBox,
  getOutlinePath,
  getPrismBox,
} from '../prism';
import { AnimatedPicture } from './AnimatedPicture';
import type { EndingFrame } from './endingTimeline';
import { MoldLight } from './MoldLight';
import type { SessionLayout } from './sessionLayout';

/** The light fades in over this much progress, so that the mold starts empty. */
const FADE_IN_PROGRESS = 0.015;

interface MoldProps {
  layout: SessionLayout;
  colorHex: string;
  progress: SharedValue<number>;
  frame: DerivedValue<EndingFrame>;
}

/** The hanging mold, its light, and the glow that the light casts around it and on the roof. */
export function Mold({ layout, colorHex, progress, frame }: MoldProps): ReactElement {
  const id = useId();
  const { mold, moldHeight, roof, hookY, cableTopY } = layout;
  const { x, halfWidth } = mold;
  const edgeColor = lightenColor(colorHex, 0.4);
  const span = { bottom: 0, top: moldHeight };
  const topY = mold.y - moldHeight;
  const cornerDepth = CORNER_RATIO * halfWidth;

  const moldBox = getPrismBox(mold, moldHeight, 2);
  const riggingBox = { ...moldBox, y: cableTopY, height: topY - cableTopY };
  const haloBox = getCenteredBox(
    x,
    mold.y - moldHeight / 2,
    layout.width,
    moldHeight + halfWidth * 3.2,
  );
  const roofGlowBox = getCenteredBox(x, roof.y, halfWidth * 1.5, cornerDepth * 1.5);

  const outlineStyle = useAnimatedStyle(() => ({ opacity: frame.get().moldOpacity }));
  const riggingStyle = useAnimatedStyle(() => ({
    opacity: frame.get().moldOpacity,
    transform: [{ translateY: frame.get().cableOffsetY }],
  }));
  const lightStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() / FADE_IN_PROGRESS, 1) * frame.get().lightOpacity,
  }));
  const haloStyle = useAnimatedStyle(() => ({
    opacity: (0.22 + 0.78 * progress.get()) * frame.get().moldOpacity,
  }));
  const roofGlowStyle = useAnimatedStyle(() => ({
    opacity: progress.get() * frame.get().moldOpacity,
  }));

  return (
    <>
      <AnimatedPicture box={haloBox} style={haloStyle}>
        <Glow box={haloBox} color={colorHex} opacity={0.6} />
      </AnimatedPicture>
      <AnimatedPicture box={roofGlowBox} style={roofGlowStyle}>
        <Glow box={roofGlowBox} color={colorHex} opacity={0.9} />
      </AnimatedPicture>
      <AnimatedPicture box={riggingBox} style={riggingStyle}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={edgeColor} stopOpacity={0} />
            <Stop offset="1" stopColor={edgeColor} stopOpacity={0.7} />
          </LinearGradient>
        </Defs>
        <Path d={`M${x - 0.6} ${cableTopY}h1.2V${hookY}h-1.2z`} fill={`url(#${id})`} />
        <Path
          d={`M${x - halfWidth} ${topY}L${x} ${hookY}L${x + halfWidth} ${topY}M${x} ${hookY}V${topY - cornerDepth}`}
          fill="none"
          stroke={edgeColor}
          strokeOpacity={0.4}
        />
        <Circle cx={x} cy={hookY} r={3} fill={edgeColor} />
      </AnimatedPicture>
      <AnimatedPicture box={moldBox} style={outlineStyle}>
        <Path d={getBothFacesPath(mold, span)} fill={colorHex} fillOpacity={0.05} />
        <Path
          d={`${getBackEdgePath(mold, 0)}M${x} ${mold.y - cornerDepth}v${-moldHeight}`}
          fill="none"
          stroke={edgeColor}
          strokeOpacity={0.3}
        />
      </AnimatedPicture>
      <Animated.View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, lightStyle]}>
        <MoldLight layout={layout} colorHex={colorHex} progress={progress} />
      </Animated.View>
      <AnimatedPicture box={moldBox} style={outlineStyle}>
        <Path
          d={getOutlinePath(mold, span) + getBackEdgePath(mold, moldHeight)}
          fill="none"
          stroke={edgeColor}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </AnimatedPicture>
    </>
  );
}
