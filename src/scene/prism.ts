/** The front corner of a prism lies this fraction of `halfWidth` below its side corners. */
export const CORNER_RATIO = 0.4;

/** The centre of a prism's base. Levels are heights above it, while `y` grows downwards. */
export interface Footprint {
  x: number;
  y: number;
  halfWidth: number;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A range of levels. */
export interface Span {
  bottom: number;
  top: number;
}

export const LEFT = -1;
export const RIGHT = 1;
export const SIDES = [LEFT, RIGHT] as const;
export type Side = (typeof SIDES)[number];

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns a point of a face as path text. `offset` runs from 0 at its outer edge to 1 at the corner. */
export function getFacePoint(base: Footprint, side: Side, offset: number, level: number): string {
  const x = base.x + side * base.halfWidth * (1 - offset);
  const y = base.y - level + CORNER_RATIO * base.halfWidth * offset;
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

function getBackPoint(base: Footprint, level: number): string {
  return getFacePoint(base, LEFT, 1, level + 2 * CORNER_RATIO * base.halfWidth);
}

/** Returns the part of a face between two offsets: by default, its whole width. */
export function getFacePath(base: Footprint, side: Side, span: Span, from = 0, to = 1): string {
  const height = roundCoordinate(span.top - span.bottom);
  const start = getFacePoint(base, side, from, span.top);
  return `M${start}v${height}L${getFacePoint(base, side, to, span.bottom)}v${-height}z`;
}

export function getBothFacesPath(base: Footprint, span: Span, from = 0, to = 1): string {
  return getFacePath(base, LEFT, span, from, to) + getFacePath(base, RIGHT, span, from, to);
}

/** The two front edges at a level, as an open path. */
export function getFrontEdgePath(base: Footprint, level: number): string {
  const corner = getFacePoint(base, LEFT, 1, level);
  return `M${getFacePoint(base, LEFT, 0, level)}L${corner}L${getFacePoint(base, RIGHT, 0, level)}`;
}

export function getBackEdgePath(base: Footprint, level: number): string {
  const corner = getBackPoint(base, level);
  return `M${getFacePoint(base, LEFT, 0, level)}L${corner}L${getFacePoint(base, RIGHT, 0, level)}`;
}

export function getRhombusPath(base: Footprint, level: number): string {
  return `${getFrontEdgePath(base, level)}L${getBackPoint(base, level)}z`;
}

/** The edges of both front faces, as open paths. */
export function getOutlinePath(base: Footprint, span: Span): string {
  const upright = `v${roundCoordinate(span.top - span.bottom)}`;
  return (
    getFrontEdgePath(base, span.bottom) +
    getFrontEdgePath(base, span.top) +
    `M${getFacePoint(base, LEFT, 0, span.top)}${upright}` +
    `M${getFacePoint(base, LEFT, 1, span.top)}${upright}` +
    `M${getFacePoint(base, RIGHT, 0, span.top)}${upright}`
  );
}

export function getPrismBox(base: Footprint, height: number, padding = 0): Box {
  const cornerDepth = CORNER_RATIO * base.halfWidth;
  return {
    x: base.x - base.halfWidth - padding,
    y: base.y - height - cornerDepth - padding,
    width: 2 * (base.halfWidth + padding),
    height: height + 2 * (cornerDepth + padding),
  };
}

export function getCenteredBox(x: number, y: number, width: number, height = width): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}
