import { fixedColors } from '@/components/theme';
import { createRandom, type Random } from '@/domain/createRandom';
import type { Material } from '@/domain/material';

import { getBlockMinutes, type StackedBlock } from './blockStack';
import { Z_INDEX, type Drawing, type Paint } from './drawing';
import { SHADE_COLOR } from './materialColors';
import {
  getBothFacesPath,
  getFacePath,
  getFacePoint,
  getOutlinePath,
  LEFT,
  SIDES,
  type Footprint,
  type Side,
  type Span,
} from './prism';

const MINUTES_PER_WINDOW_ROW = 22;
const LIT_WINDOW_RATIO = 0.75;
const FACE_MARGIN = 0.07;
const { white } = fixedColors;

/** One row of windows across both faces of a block. */
interface FacadeRow {
  drawing: Drawing;
  base: Footprint;
  row: Span;
  colorHex: string;
  random: Random;
}

/** Returns the middle of `row`: `ratio` of its height, and at most `maxHeight`. */
export function getInnerSpan(row: Span, ratio: number, maxHeight = Infinity): Span {
  const middle = (row.bottom + row.top) / 2;
  const halfHeight = Math.min((row.top - row.bottom) * ratio, maxHeight) / 2;
  return { bottom: middle - halfHeight, top: middle + halfHeight };
}

/** Returns `count` windows of one face. `fillRatio` is a window's share of its column. */
function listWindowPaths(
  base: Footprint,
  side: Side,
  span: Span,
  count: number,
  fillRatio: number,
): string[] {
  const pitch = (1 - 2 * FACE_MARGIN) / count;
  return Array.from({ length: count }, (_, index) => {
    const from = FACE_MARGIN + pitch * (index + (1 - fillRatio) / 2);
    return getFacePath(base, side, span, from, from + pitch * fillRatio);
  });
}

function getWindowsPath(base: Footprint, span: Span, count: number, fillRatio: number): string {
  return SIDES.flatMap((side) => listWindowPaths(base, side, span, count, fillRatio)).join('');
}

function getWindowPaint(color: string, opacity = 1): Paint {
  return { zIndex: Z_INDEX.window, color, opacity };
}

function drawSheen({ drawing, base, row }: FacadeRow, opacity: number): void {
  const getStreakPath = (from: number, width: number): string =>
    `M${getFacePoint(base, LEFT, from, row.bottom)}` +
    `L${getFacePoint(base, LEFT, from + 0.22, row.top)}` +
    `L${getFacePoint(base, LEFT, from + 0.22 + width, row.top)}` +
    `L${getFacePoint(base, LEFT, from + width, row.bottom)}z`;
  const paint = { zIndex: Z_INDEX.texture, color: white, opacity };
  drawing.addShape(paint, getStreakPath(0.1, 0.17) + getStreakPath(0.34, 0.05));
}

function drawPlainRow({ drawing, base, row, random }: FacadeRow): void {
  const span = getInnerSpan(row, 0.38, base.halfWidth * 0.17);
  for (const side of SIDES) {
    let litPath = '';
    let unlitPath = '';
    for (const path of listWindowPaths(base, side, span, base.halfWidth < 36 ? 4 : 5, 0.62)) {
      if (random() < LIT_WINDOW_RATIO) litPath += path;
      else unlitPath += path;
    }
    drawing.addShape(getWindowPaint(white, side === LEFT ? 0.84 : 0.66), litPath);
    drawing.addShape(getWindowPaint(white, 0.28), unlitPath);
  }
}

function drawMarbleRow({ drawing, base, row, colorHex, random }: FacadeRow): void {
  const veinPaths = [...SIDES, ...SIDES].map((side) => {
    let offset = 0.35 + random() * 0.6;
    const points = [1, 0.7, 0.35, 0].map((ratio) => {
      offset = Math.max(offset - random() * 0.17, 0.02);
      return getFacePoint(base, side, offset, row.bottom + (row.top - row.bottom) * ratio);
    });
    return `M${points.join('L')}`;
  });
  const veinPaint = { zIndex: Z_INDEX.texture, color: '#8A86A0', opacity: 0.55, strokeWidth: 0.6 };
  drawing.addShape(veinPaint, veinPaths.join(''));
  drawing.addShape(
    getWindowPaint(colorHex),
    getWindowsPath(base, getInnerSpan(row, 0.56), 6, 0.42),
  );
}

function drawGraniteRow({ drawing, base, row, colorHex, random }: FacadeRow): void {
  const height = row.top - row.bottom;
  const speckleCount = Math.ceil((height * base.halfWidth) / 90);
  for (const color of [white, SHADE_COLOR]) {
    const specklePaths = SIDES.flatMap((side) =>
      Array.from({ length: speckleCount }, () => {
        const level = row.bottom + height * (0.06 + random() * 0.88);
        return `M${getFacePoint(base, side, 0.03 + random() * 0.94, level)}h.2`;
      }),
    );
    const paint = { zIndex: Z_INDEX.texture, color, opacity: 0.4, strokeWidth: 0.9 };
    drawing.addShape(paint, specklePaths.join(''));
  }
  const span = getInnerSpan(row, 0.46, base.halfWidth * 0.19);
  drawing.addShape(getWindowPaint(colorHex), getWindowsPath(base, span, 3, 0.6));
}

function drawBronzeRow(facadeRow: FacadeRow): void {
  const { drawing, base, row, colorHex } = facadeRow;
  drawSheen(facadeRow, 0.2);
  // A dark frame keeps orange and sand subjects distinct from the metal.
  const frame = getInnerSpan(row, 0.42, base.halfWidth * 0.2);
  const framePaint = { zIndex: Z_INDEX.texture, color: '#3D2410' };
  drawing.addShape(framePaint, getBothFacesPath(base, frame, 0.08, 0.92));
  const ribbonPath = getBothFacesPath(base, getInnerSpan(frame, 0.74), 0.1, 0.9);
  drawing.addShape(getWindowPaint(colorHex), ribbonPath);
}

function drawGlassRow(facadeRow: FacadeRow): void {
  const { drawing, base, row } = facadeRow;
  drawSheen(facadeRow, 0.16);
  drawing.addShape(
    getWindowPaint(white, 0.3),
    getWindowsPath(base, getInnerSpan(row, 0.66), 4, 0.8),
  );
  const edgePaint = { zIndex: Z_INDEX.edge, color: white, opacity: 0.7, strokeWidth: 0.7 };
  drawing.addShape(edgePaint, getOutlinePath(base, row));
}

function drawObsidianRow(facadeRow: FacadeRow): void {
  const { drawing, base, row, colorHex } = facadeRow;
  drawSheen(facadeRow, 0.05);
  const glowPaint = { zIndex: Z_INDEX.texture, color: colorHex, opacity: 0.2 };
  drawing.addShape(glowPaint, getBothFacesPath(base, getInnerSpan(row, 0.4)));
  const linePath = getBothFacesPath(base, getInnerSpan(row, 0.2, base.halfWidth * 0.045));
  drawing.addShape(getWindowPaint(colorHex), linePath);
}

const ROW_PAINTERS: Record<Material, (facadeRow: FacadeRow) => void> = {
  plain: drawPlainRow,
  marble: drawMarbleRow,
  granite: drawGraniteRow,
  bronze: drawBronzeRow,
  glass: drawGlassRow,
  obsidian: drawObsidianRow,
};

/** Draws a block's windows and texture. They are seeded by its id, so they never change. */
export function drawFacade(drawing: Drawing, base: Footprint, segment: StackedBlock): void {
  const { block, bottom, top } = segment;
  const rowCount = Math.max(Math.round(getBlockMinutes(block) / MINUTES_PER_WINDOW_ROW), 1);
  const rowHeight = (top - bottom) / rowCount;
  const random = createRandom(block.id);
  for (let index = 0; index < rowCount; index += 1) {
    const row = { bottom: bottom + index * rowHeight, top: bottom + (index + 1) * rowHeight };
    ROW_PAINTERS[block.material]({ drawing, base, row, colorHex: block.colorHex, random });
  }
}
