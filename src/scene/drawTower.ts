import type { SceneColors } from '@/components/theme';

import type { StackedBlock, TowerSegment } from './blockStack';
import { drawFacade, getInnerSpan } from './drawFacade';
import { createDrawing, Z_INDEX, type Drawing, type PaintedPath } from './drawing';
import { getFlatColors, getMaterialColors, type FaceColors } from './materialColors';
import {
  getBackEdgePath,
  getBothFacesPath,
  getFacePath,
  getOutlinePath,
  getRhombusPath,
  LEFT,
  RIGHT,
  type Footprint,
  type Span,
} from './prism';

const MIN_FACADE_HEIGHT = 7;
const MIN_FACADE_HALF_WIDTH = 24;
const MAX_SEAM_HEIGHT = 1.6;

export function drawFaces(drawing: Drawing, base: Footprint, span: Span, colors: FaceColors): void {
  drawing.addShape({ zIndex: Z_INDEX.face, color: colors.left }, getFacePath(base, LEFT, span));
  drawing.addShape({ zIndex: Z_INDEX.face, color: colors.right }, getFacePath(base, RIGHT, span));
}

export function drawRoof(
  drawing: Drawing,
  base: Footprint,
  level: number,
  color: string,
  opacity = 1,
): void {
  drawing.addShape({ zIndex: Z_INDEX.face, color, opacity }, getRhombusPath(base, level));
}

function drawBlock(
  drawing: Drawing,
  base: Footprint,
  segment: StackedBlock,
  hasRoof: boolean,
): void {
  const { material, colorHex } = segment.block;
  const colors = getMaterialColors(material, colorHex);
  const { opacity } = colors;
  const height = segment.top - segment.bottom;
  const leftPath = getFacePath(base, LEFT, segment);
  const rightPath = getFacePath(base, RIGHT, segment);

  drawing.addShape({ zIndex: Z_INDEX.face, color: colors.left, opacity }, leftPath);
  drawing.addShape({ zIndex: Z_INDEX.face, color: colors.right, opacity }, rightPath);
  drawing.addShape({ zIndex: Z_INDEX.shade, color: 'highlight' }, leftPath);
  drawing.addShape(
    { zIndex: Z_INDEX.shade, color: 'shade', opacity: colors.shadeOpacity },
    rightPath,
  );

  const seam = { bottom: segment.top - Math.min(height * 0.12, MAX_SEAM_HEIGHT), top: segment.top };
  const seamPaint = { zIndex: Z_INDEX.edge, color: colors.rim, opacity: 0.55 };
  drawing.addShape(seamPaint, getBothFacesPath(base, seam));

  if (height >= MIN_FACADE_HEIGHT && base.halfWidth >= MIN_FACADE_HALF_WIDTH) {
    drawFacade(drawing, base, segment);
  } else if (material !== 'plain' && material !== 'glass') {
    // Without windows, a stripe shows the subject's colour.
    const stripePath = getBothFacesPath(base, getInnerSpan(segment, 0.5));
    drawing.addShape({ zIndex: Z_INDEX.window, color: colorHex }, stripePath);
  }
  if (hasRoof) drawRoof(drawing, base, segment.top, colors.top, opacity);
}

function drawGap(
  drawing: Drawing,
  base: Footprint,
  span: Span,
  isTop: boolean,
  colors: SceneColors,
): void {
  const color = colors.gapOutline;
  drawing.addShape({ zIndex: Z_INDEX.face, color, opacity: 0.14 }, getBothFacesPath(base, span));
  drawing.addShape(
    { zIndex: Z_INDEX.edge, color, strokeWidth: Math.min(base.halfWidth / 50, 1.2) },
    getOutlinePath(base, span) + (isTop ? getBackEdgePath(base, span.top) : ''),
  );
}

function isSolid(segment: TowerSegment): boolean {
  return segment.kind === 'band' ? segment.colorHex !== null : segment.block.status === 'completed';
}

/** Adds the segments that overlap `visibleSpan` to `drawing`. */
export function drawSegments(
  drawing: Drawing,
  base: Footprint,
  segments: TowerSegment[],
  colors: SceneColors,
  visibleSpan: Span = { bottom: -Infinity, top: Infinity },
): void {
  // Gaps above the top block are open to the sky, so its roof shows through them.
  const roofIndex = segments.findLastIndex(isSolid);
  segments.forEach((segment, index) => {
    if (segment.top < visibleSpan.bottom || segment.bottom > visibleSpan.top) return;
    const hasRoof = index === roofIndex;
    if (segment.kind === 'band') {
      const bandColors = segment.colorHex === null ? colors.stone : getFlatColors(segment.colorHex);
      drawFaces(drawing, base, segment, bandColors);
      if (hasRoof) drawRoof(drawing, base, segment.top, bandColors.top);
    } else if (isSolid(segment)) {
      drawBlock(drawing, base, segment, hasRoof);
    } else {
      if (index < roofIndex) {
        drawing.addShape(
          { zIndex: Z_INDEX.floor, color: colors.ground },
          getRhombusPath(base, segment.bottom),
        );
      }
      drawGap(drawing, base, segment, index === segments.length - 1, colors);
    }
  });
}

export function getTowerPaths(
  base: Footprint,
  segments: TowerSegment[],
  colors: SceneColors,
  visibleSpan?: Span,
): PaintedPath[] {
  const drawing = createDrawing();
  drawSegments(drawing, base, segments, colors, visibleSpan);
  return drawing.getPaths();
}

export function getSilhouettePaths(
  base: Footprint,
  height: number,
  colors: SceneColors,
): PaintedPath[] {
  const drawing = createDrawing();
  drawFaces(drawing, base, { bottom: 0, top: height }, colors.stone);
  drawRoof(drawing, base, height, colors.stone.top);
  return drawing.getPaths();
}
