import { clamp } from '@/domain/clamp';

import { getPlinthDepth } from './plinthGeometry';
import { CORNER_RATIO } from './prism';

/** Points a minute. A tower that does not fit at the smallest scale scrolls. */
const MAX_SCALE = 1.4;
const MIN_SCALE = 0.24;
const MAX_HALF_WIDTH = 62;
const MIN_HALF_WIDTH = 50;
/** The tower narrows between these totals. */
const NARROWING_MINUTES = { from: 240, to: 720 };
/** Below this viewport height the whole picture shrinks. */
const FULL_SIZE_VIEWPORT_HEIGHT = 300;

export const TOWER_TOP_MARGIN = 24;
const BOTTOM_MARGIN = 22;

export interface TowerLayout {
  halfWidth: number;
  scale: number;
  /** The height of the whole picture, which is at least the viewport's. */
  contentHeight: number;
  baseY: number;
  /** Measured from the top of the viewport. */
  horizonY: number;
  isScrollable: boolean;
}

export function getTowerLayout(totalMinutes: number, viewportHeight: number): TowerLayout {
  const { from, to } = NARROWING_MINUTES;
  const narrowing = clamp((totalMinutes - from) / (to - from), 0, 1);
  const zoom = clamp(viewportHeight / FULL_SIZE_VIEWPORT_HEIGHT, 0.55, 1);
  const halfWidth = zoom * (MAX_HALF_WIDTH - narrowing * (MAX_HALF_WIDTH - MIN_HALF_WIDTH));

  const depth = getPlinthDepth(halfWidth) + BOTTOM_MARGIN * zoom;
  const fixedHeight = TOWER_TOP_MARGIN + CORNER_RATIO * halfWidth + depth;
  const fittingScale = (viewportHeight - fixedHeight) / Math.max(totalMinutes, 1);
  const isScrollable = totalMinutes > 0 && fittingScale < MIN_SCALE;
  const scale = clamp(fittingScale, MIN_SCALE, MAX_SCALE * zoom);
  const contentHeight = isScrollable ? fixedHeight + totalMinutes * scale : viewportHeight;

  return {
    halfWidth,
    scale,
    contentHeight,
    baseY: contentHeight - depth,
    horizonY: viewportHeight - 108 * zoom,
    isScrollable,
  };
}
