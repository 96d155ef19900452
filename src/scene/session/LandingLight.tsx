import type { ReactElement } from 'react';
import { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { createRandom } from '@/domain/createRandom';

import { createDrawing, type PaintedPath } from '../drawing';
import { Glow } from '../Glow';
import { lightenColor } from '../materialColors';
import { Paths } from '../Paths';
import { getCenteredBox, getPrismBox, getRhombusPath, SIDES, type Footprint } from '../prism';
import { AnimatedPicture } from './AnimatedPicture';
import type { EndingFrame } from './endingTimeline';
import type { SessionLayout } from './sessionLayout';

const SPARKS_PER_SIDE = 14;
const SPARK_RISE = 34;

function getSparkPaths({ x, y, halfWidth }: Footprint, color: string): PaintedPath[] {
  const drawing = createDrawing();
  const random = createRandom('sparks');
  for (const side of SIDES) {
    for (let index = 0; index < SPARKS_PER_SIDE; index += 1) {
      const sparkX = x + side * halfWidth * (1.1 + random() * 0.75);
      const sparkY = y + halfWidth * (0.3 - random() * 1.1);
      const paint = { zIndex: 0, color, strokeWidth: 2 + (index % 3) };
      drawing.addShape(paint, `M${sparkX.toFixed(1)} ${sparkY.toFixed(1)}h.1`);
    }
  }
  return drawing.getPaths();
}

interface LandingLightProps {
  layout: SessionLayout;
  colorHex: string;
  frame: DerivedValue<EndingFrame>;
}

/** What a landing sets off: a ring that spreads from the roof, sparks, and a glow that stays. */
export function LandingLight({ layout, colorHex, frame }: LandingLightProps): ReactElement {
  const { roof, moldHeight, width } = layout;
  const brightColor = lightenColor(colorHex, 0.75);
  const ring = { ...roof, halfWidth: roof.halfWidth * 2 };
  const ringBox = getPrismBox(ring, 0, 4);
  const haloBox = getCenteredBox(roof.x, roof.y - moldHeight / 2, width, moldHeight + width * 0.8);

  const haloStyle = useAnimatedStyle(() => ({ opacity: frame.get().ringProgress }));
  const ringStyle = useAnimatedStyle(() => {
    const { ringProgress } = frame.get();
    return {
      opacity: ringProgress > 0 ? 1 - ringProgress ** 3 : 0,
      transform: [{ scale: 0.5 + 0.5 * ringProgress }],
    };
  });
  const sparkStyle = useAnimatedStyle(() => {
    const { ringProgress } = frame.get();
    return {
      opacity: ringProgress > 0 ? 1 - ringProgress ** 12 : 0,
      transform: [{ translateY: -SPARK_RISE * ringProgress }, { scale: 0.5 + 0.5 * ringProgress }],
    };
  });

  return (
    <>
      <AnimatedPicture box={haloBox} style={haloStyle}>
        <Glow box={haloBox} color={colorHex} opacity={0.55} />
      </AnimatedPicture>
      <AnimatedPicture box={ringBox} style={ringStyle}>
        <Glow box={ringBox} color={colorHex} opacity={1} />
        <Path
          d={getRhombusPath(ring, 0)}
          fill={colorHex}
          fillOpacity={0.14}
          stroke={brightColor}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </AnimatedPicture>
      <AnimatedPicture box={ringBox} style={sparkStyle}>
        <Paths paths={getSparkPaths(roof, brightColor)} />
      </AnimatedPicture>
    </>
  );
}
