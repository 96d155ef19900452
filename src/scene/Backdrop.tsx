import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { mixColors } from '@/components/colorMath';
import { fixedColors, type SceneColors } from '@/components/theme';
import { useTheme } from '@/components/themeContext';
import { clamp } from '@/domain/clamp';
import { createRandom } from '@/domain/createRandom';

import { createDrawing, type PaintedPath } from './drawing';
import { Glow } from './Glow';
import { Paths } from './Paths';
import { Picture } from './Picture';
import { getCenteredBox } from './prism';

const SKY_MIDDLE_OFFSET = 0.55;
const STARLESS_AREA_HEIGHT = 156;
const AREA_PER_STAR = 2400;

interface BackdropProps {
  width: number;
  /** The ground fades into the screen's background colour at this height. */
  height: number;
  horizonY: number;
}

/** Returns the colour of the sky at `y`, for a fade that must blend into it. */
export function getSkyColor({ sky }: SceneColors, y: number, horizonY: number): string {
  const offset = clamp(y / horizonY, 0, 1);
  return offset < SKY_MIDDLE_OFFSET
    ? mixColors(sky[0], sky[1], offset / SKY_MIDDLE_OFFSET)
    : mixColors(sky[1], sky[2], (offset - SKY_MIDDLE_OFFSET) / (1 - SKY_MIDDLE_OFFSET));
}

function getStarPaths(width: number, skyHeight: number): PaintedPath[] {
  const drawing = createDrawing();
  const random = createRandom('stars');
  for (let index = 0; index < (width * skyHeight) / AREA_PER_STAR; index += 1) {
    const [x, y] = [random() * width, random() * skyHeight];
    const isBright = random() < 0.18;
    // Headers sit in the upper left, where a star would read as punctuation.
    if (x < width * 0.75 && y < STARLESS_AREA_HEIGHT) continue;
    const paint = isBright
      ? { opacity: 0.6, strokeWidth: 1.6 }
      : { opacity: 0.26, strokeWidth: 1.2 };
    drawing.addShape(
      { zIndex: 0, color: fixedColors.white, ...paint },
      `M${x.toFixed(1)} ${y.toFixed(1)}h.1`,
    );
  }
  return drawing.getPaths();
}

/** A crest or a dip: its share of the width, and its height above the horizon. */
type RidgePoint = readonly [widthRatio: number, elevation: number];

const FAR_RIDGE: RidgePoint[] = [
  [-0.3, 14],
  [0.1, 33],
  [0.47, 11],
  [0.89, 38],
  [1.3, 16],
];
const NEAR_RIDGE: RidgePoint[] = [
  [-0.2, -3],
  [0.22, 6],
  [0.6, -3],
  [1.05, 9],
];

/** Returns a smooth line through `points`, filled down to `bottomY`. */
function getRidgePath(
  points: RidgePoint[],
  width: number,
  horizonY: number,
  bottomY: number,
): string {
  const curves = points.map(([widthRatio, elevation], index) => {
    const [x, y] = [widthRatio * width, horizonY - elevation];
    const previous = points[index - 1];
    if (!previous) return `M${x} ${bottomY}V${y}`;
    const handleLength = (x - previous[0] * width) * 0.4;
    const firstHandle = `${previous[0] * width + handleLength} ${horizonY - previous[1]}`;
    return `C${firstHandle} ${x - handleLength} ${y} ${x} ${y}`;
  });
  return `${curves.join('')}V${bottomY}z`;
}

/** Sky, stars, hills and ground. It fills its parent, whose proportions must match. */
export function Backdrop({ width, height, horizonY }: BackdropProps): ReactElement {
  const { scene, colors } = useTheme();
  const id = useId();
  return (
    <Picture box={{ x: 0, y: 0, width, height }} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={scene.sky[0]} />
          <Stop offset={SKY_MIDDLE_OFFSET} stopColor={scene.sky[1]} />
          <Stop offset="1" stopColor={scene.sky[2]} />
        </LinearGradient>
        <LinearGradient id={`${id}ground`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={scene.ground} />
          <Stop offset="1" stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={horizonY + 8} fill={`url(#${id}sky)`} />
      {scene.hasStars && (
        <Paths paths={getStarPaths(width, Math.min(horizonY * 0.8, height * 0.6))} />
      )}
      {horizonY < height && (
        <>
          <Glow
            box={getCenteredBox(width / 2, horizonY, width * 1.7, horizonY * 0.62)}
            color={scene.horizonGlow}
            opacity={scene.horizonGlowOpacity}
          />
          <Path
            d={getRidgePath(FAR_RIDGE, width, horizonY, horizonY + 8)}
            fill={scene.hills}
            fillOpacity={0.72}
          />
          <Path d={getRidgePath(NEAR_RIDGE, width, horizonY, height)} fill={`url(#${id}ground)`} />
        </>
      )}
    </Picture>
  );
}
