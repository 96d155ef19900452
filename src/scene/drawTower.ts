import type { SceneColors } from '@/components/theme';

import type { StackedBlock, Storey } from './blockStack';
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
  storey: StackedBlock,
  hasRoof: boolean,
): void {
  const { material, colorHex } = storey.block;
  const colors = getMaterialColors(material, colorHex);
  const { opacity } = colors;
  const height = storey.top - storey.bottom;
  const leftPath = getFacePath(base, LEFT, storey);
  const rightPath = getFacePath(base, RIGHT, storey);

  drawing.addShape({ zIndex: Z_INDEX.face, color: colors.left, opacity }, leftPath);
  drawing.addShape({ zIndex: Z_INDEX.face, color: colors.right, opacity }, rightPath);
  drawing.addShape({ zIndex: Z_INDEX.shade, color: 'highlight' }, leftPath);
  drawing.addShape(
    { zIndex: Z_INDEX.shade, color: 'shade', opacity: colors.shadeOpacity },
    rightPath,
  );

  const seam = { bottom: storey.top - Math.min(height * 0.12, MAX_SEAM_HEIGHT), top: storey.top };
  const seamPaint = { zIndex: Z_INDEX.edge, color: colors.rim, opacity: 0.55 };
  drawing.addShape(seamPaint, getBothFacesPath(base, seam));

  if (height >= MIN_FACADE_HEIGHT && base.halfWidth >= MIN_FACADE_HALF_WIDTH) {
    drawFacade(drawing, base, storey);
  } else if (material !== 'plain' && material !== 'glass') {
    // Without windows, a stripe shows the subject's colour.
    const stripePath = getBothFacesPath(base, getInnerSpan(storey, 0.5));
    drawing.addShape({ zIndex: Z_INDEX.window, color: colorHex }, stripePath);
  }
  if (hasRoof) drawRoof(drawing, base, storey.top, colors.top, opacity);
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

function isSolid(storey: Storey): boolean {
  return storey.kind === 'band' ? storey.colorHex !== null : storey.block.status === 'completed';
}

/** Adds the storeys that overlap `visibleSpan` to `drawing`. */
export function drawStoreys(
  drawing: Drawing,
  base: Footprint,
  storeys: Storey[],
  colors: SceneColors,
  visibleSpan: Span = { bottom: -Infinity, top: Infinity },
): void {
  // Gaps above the top block are open to the sky, so its roof shows through them.
  const roofIndex = storeys.findLastIndex(isSolid);
  storeys.forEach((storey, index) => {
    if (storey.top < visibleSpan.bottom || storey.bottom > visibleSpan.top) return;
    const hasRoof = index === roofIndex;
    if (storey.kind === 'band') {
      const bandColors = storey.colorHex === null ? colors.stone : getFlatColors(storey.colorHex);
      drawFaces(drawing, base, storey, bandColors);
      if (hasRoof) drawRoof(drawing, base, storey.top, bandColors.top);
    } else if (isSolid(storey)) {
      drawBlock(drawing, base, storey, hasRoof);
    } else {
      if (index < roofIndex) {
        drawing.addShape(
          { zIndex: Z_INDEX.floor, color: colors.ground },
          getRhombusPath(base, storey.bottom),
        );
      }
      drawGap(drawing, base, storey, index === storeys.length - 1, colors);
    }
  });
}

export function getTowerPaths(
  base: Footprint,
  storeys: Storey[],
  colors: SceneColors,
  visibleSpan?: Span,
): PaintedPath[] {
  const drawing = createDrawing();
  drawStoreys(drawing, base, storeys, colors, visibleSpan);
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
