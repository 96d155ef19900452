import { getBlockMinutes, type Block } from '../blockStack';
import { CORNER_RATIO, type Footprint } from '../prism';

const MAX_HALF_WIDTH = 96;
const MAX_SCALE = 2.2;
const MIN_MOLD_HEIGHT = 33;

export interface SessionLayout {
  width: number;
  height: number;
  /** Points a minute, for the mold and the tower beneath it. */
  scale: number;
  mold: Footprint;
  moldHeight: number;
  /** The surface that the block lands on. */
  roof: Footprint;
  cableTopY: number;
  /** Where the cable splits towards the mold's corners. */
  hookY: number;
}

/** `headerHeight` is the space at the top that the mold and its hook must leave free. */
export function getSessionLayout(
  size: { width: number; height: number },
  headerHeight: number,
  plannedMinutes: number,
): SessionLayout {
  const { width, height } = size;
  const halfWidth = Math.min(MAX_HALF_WIDTH, width / 4, height / 8);
  const roof = { x: width / 2, y: Math.round(height * 0.7), halfWidth };
  const mold = { ...roof, y: Math.round(height * 0.52) };
  const riggingHeight = halfWidth * (CORNER_RATIO + 0.6);
  const maxMoldHeight = Math.max(mold.y - riggingHeight - headerHeight - 12, MIN_MOLD_HEIGHT);
  const scale = Math.min(MAX_SCALE, maxMoldHeight / plannedMinutes);
  const moldHeight = Math.max(plannedMinutes * scale, MIN_MOLD_HEIGHT);
  const hookY = mold.y - moldHeight - riggingHeight;
  const cableTopY = Math.min(headerHeight, hookY) - 32;
  return { width, height, scale, mold, moldHeight, roof, cableTopY, hookY };
}

/** Returns the top of a tower: as many blocks as reach from the roof to past the screen's edge. */
export function getVisibleBlocks(blocks: Block[], layout: SessionLayout): Block[] {
  let remainingHeight = layout.height - layout.roof.y + layout.roof.halfWidth;
  const lowestIndex = blocks.findLastIndex((block) => {
    remainingHeight -= getBlockMinutes(block) * layout.scale;
    return remainingHeight <= 0;
  });
  return blocks.slice(Math.max(lowestIndex, 0));
}
