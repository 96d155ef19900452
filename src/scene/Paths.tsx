import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { fixedColors } from '@/components/theme';

import type { FaceGradient, PaintedPath } from './drawing';
import { SHADE_COLOR } from './materialColors';

const GRADIENTS: Record<FaceGradient, { color: string; fromOpacity: number; toOpacity: number }> = {
  highlight: { color: fixedColors.white, fromOpacity: 0.1, toOpacity: 0 },
  shade: { color: SHADE_COLOR, fromOpacity: 0.3, toOpacity: 0.48 },
};

/** Renders a drawing inside an Svg. A face gradient spans its path, so it serves one tower. */
export function Paths({ paths }: { paths: PaintedPath[] }): ReactElement {
  const id = useId();
  const hasGradient = paths.some(({ color }) => color in GRADIENTS);
  return (
    <>
      {hasGradient && (
        <Defs>
          {Object.entries(GRADIENTS).map(([name, { color, fromOpacity, toOpacity }]) => (
            <LinearGradient key={name} id={id + name} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={color} stopOpacity={fromOpacity} />
              <Stop offset="1" stopColor={color} stopOpacity={toOpacity} />
            </LinearGradient>
          ))}
        </Defs>
      )}
      {paths.map(({ key, path, color, opacity, strokeWidth }) =>
        strokeWidth === undefined ? (
          <Path
            key={key}
            d={path}
            fill={color in GRADIENTS ? `url(#${id}${color})` : color}
            fillOpacity={opacity}
          />
        ) : (
          <Path
            key={key}
            d={path}
            fill="none"
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ),
      )}
    </>
  );
}
