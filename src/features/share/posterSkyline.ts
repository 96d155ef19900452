import { THEMES } from '@/components/theme';
import type { MonthTotals } from '@/domain/city';
import { formatShortHours, formatShortMonth } from '@/i18n/format';
import { getStackHeight, stackBlocks, type Block } from '@/scene/blockStack';
import type { PaintedPath } from '@/scene/drawing';
import { getTowerPaths } from '@/scene/drawTower';
import { getPlinthDepth, getPlinthPaths } from '@/scene/plinthGeometry';
import { CORNER_RATIO, type Box, type Footprint } from '@/scene/prism';
import { getSkylineScale } from '@/scene/skylineLayout';

/** Up to this many towers are drawn block by block, with their month and hours. */
export const MAX_DETAILED_MONTH_COUNT = 8;

export const LABEL_HEIGHT = 20;
const { scene } = THEMES.dark;

/** Text centred on `x`, with its top at `y`. */
export interface PosterLabel {
  text: string;
  x: number;
  y: number;
}

export interface PosterSkyline {
  /** Each drawing has its own face gradients. */
  drawings: PaintedPath[][];
  labels: PosterLabel[];
  horizonY: number;
}

export function listFootprints(
  count: number,
  pitch: number,
  halfWidth: number,
  area: Box,
): Footprint[] {
  const y = area.y + area.height - LABEL_HEIGHT - getPlinthDepth(halfWidth);
  const firstX = area.x + (area.width - (count - 1) * pitch) / 2;
  return Array.from({ length: count }, (_, index) => ({ x: firstX + index * pitch, y, halfWidth }));
}

export function createDetailedSkyline(
  months: MonthTotals[],
  blocksByMonth: Block[][],
  area: Box,
): PosterSkyline {
  const pitch = Math.min(area.width / months.length, months.length === 1 ? 170 : 116);
  const halfWidth = pitch * 0.31;
  const roofDepth = CORNER_RATIO * halfWidth;
  const maxHeight = area.height - 2 * LABEL_HEIGHT - getPlinthDepth(halfWidth) - roofDepth;
  const scale = getSkylineScale(months, maxHeight, halfWidth / 36);
  const bases = listFootprints(months.length, pitch, halfWidth, area);
  const labelY = area.y + area.height - LABEL_HEIGHT + 6;

  const drawings = [getPlinthPaths(bases, scene)];
  const labels: PosterLabel[] = [];
  bases.forEach((base, index) => {
    const month = months[index];
    const segments = stackBlocks(blocksByMonth[index] ?? [], scale);
    drawings.push(getTowerPaths(base, segments, scene));
    // The heading already gives a single tower's month and hours.
    if (!month || months.length === 1) return;
    labels.push({ text: formatShortMonth(month.monthKey), x: base.x, y: labelY });
    if (segments.length === 0) return;
    const y = base.y - getStackHeight(segments) - roofDepth - LABEL_HEIGHT + 2;
    labels.push({ text: formatShortHours(month.completedSeconds), x: base.x, y });
  });
  return { drawings, labels, horizonY: labelY - getPlinthDepth(halfWidth) - 16 - halfWidth / 2 };
}
