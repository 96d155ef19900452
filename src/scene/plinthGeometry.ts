import type { SceneColors } from '@/components/theme';

import { createDrawing, type PaintedPath } from './drawing';
import { drawFaces, drawRoof } from './drawTower';
import { CORNER_RATIO, type Footprint } from './prism';

/** In multiples of the tower's `halfWidth`. */
export const PLINTH_WIDTH_RATIO = 1.5;
const UPPER_STEP_WIDTH_RATIO = 1.24;
const STEP_HEIGHT_RATIO = 0.115;

/** Returns how far a plinth reaches below the centre of its tower's base. */
export function getPlinthDepth(halfWidth: number): number {
  return halfWidth * (2 * STEP_HEIGHT_RATIO + CORNER_RATIO * PLINTH_WIDTH_RATIO);
}

/** Returns the two steps beneath each of `bases`, the lower step first. */
export function getPlinthPaths(bases: Footprint[], colors: SceneColors): PaintedPath[] {
  return [PLINTH_WIDTH_RATIO, UPPER_STEP_WIDTH_RATIO].flatMap((widthRatio, stepIndex) => {
    const drawing = createDrawing();
    for (const base of bases) {
      const step = { ...base, halfWidth: base.halfWidth * widthRatio };
      const height = base.halfWidth * STEP_HEIGHT_RATIO;
      const top = (stepIndex - 1) * height;
      drawFaces(drawing, step, { bottom: top - height, top }, colors.stone);
      drawRoof(drawing, step, top, colors.stone.top);
    }
    return drawing.getPaths().map((path) => ({ ...path, key: `${stepIndex} ${path.key}` }));
  });
}
