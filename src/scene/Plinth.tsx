import type { ReactElement } from 'react';

import { useTheme } from '@/components/themeContext';

import { Glow } from './Glow';
import { Paths } from './Paths';
import { getPlinthPaths } from './plinthGeometry';
import { getCenteredBox, type Footprint } from './prism';

/** The width of the shadow, in multiples of the tower's `halfWidth`. */
export const PLINTH_SHADOW_RATIO = 4.4;

/** A plinth and its shadow on the ground, inside an Svg. */
export function Plinth({ base }: { base: Footprint }): ReactElement {
  const { scene } = useTheme();
  const { x, y, halfWidth } = base;
  const shadowBox = getCenteredBox(
    x,
    y + halfWidth * 0.4,
    halfWidth * PLINTH_SHADOW_RATIO,
    halfWidth * 1.5,
  );
  return (
    <>
      <Glow box={shadowBox} color={scene.shadow} opacity={0.9} />
      <Paths paths={getPlinthPaths([base], scene)} />
    </>
  );
}
