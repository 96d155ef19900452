import { THEMES } from '@/components/theme';
import type { MonthTotals } from '@/domain/city';
import { MINUTE_SECONDS } from '@/domain/time';
import { formatShortHours, formatShortMonth, formatYear } from '@/i18n/format';
import { getStackHeight, stackBlocks, type Block, type Storey } from '@/scene/blockStack';
import { createDrawing, type PaintedPath } from '@/scene/drawing';
import { drawStoreys, getTowerPaths } from '@/scene/drawTower';
import { getPlinthDepth, getPlinthPaths } from '@/scene/plinthGeometry';
import { CORNER_RATIO, type Box, type Footprint } from '@/scene/prism';
import { getSkylineScale } from '@/scene/skylineLayout';
import type { MonthColorTotal } from '@/state/historyQueries';

/** Up to this many towers are drawn block by block, with their month and hours. */
export const MAX_DETAILED_MONTH_COUNT = 8;

const MAX_TOWERS_PER_ROW = 40;
const LABEL_HEIGHT = 20;
const MIN_YEAR_LABEL_SPACING = 32;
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

function listFootprints(count: number, pitch: number, halfWidth: number, area: Box): Footprint[] {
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
    const storeys = stackBlocks(blocksByMonth[index] ?? [], scale);
    drawings.push(getTowerPaths(base, storeys, scene));
    // The heading already gives a single tower's month and hours.
    if (!month || months.length === 1) return;
    labels.push({ text: formatShortMonth(month.monthKey), x: base.x, y: labelY });
    if (storeys.length === 0) return;
    const y = base.y - getStackHeight(storeys) - roofDepth - LABEL_HEIGHT + 2;
    labels.push({ text: formatShortHours(month.completedSeconds), x: base.x, y });
  });
  return { drawings, labels, horizonY: labelY - getPlinthDepth(halfWidth) - 16 - halfWidth / 2 };
}

function stackSubjectBands(totals: MonthColorTotal[], scale: number): Storey[] {
  let top = 0;
  return totals.map(({ colorHex, completedSeconds }) => {
    const bottom = top;
    top += (completedSeconds / MINUTE_SECONDS) * scale;
    return { kind: 'band', colorHex, bottom, top };
  });
}

function listYearLabels(months: MonthTotals[], bases: Footprint[], y: number): PosterLabel[] {
  const labels = months.flatMap(({ monthKey }, index) =>
    index === 0 || monthKey.endsWith('-01')
      ? [{ text: formatYear(monthKey), x: bases[index]?.x ?? 0, y }]
      : [],
  );
  // The first month's label gives way to a January that follows closely.
  return labels.filter(
    ({ x }, index) => (labels[index + 1]?.x ?? Infinity) - x >= MIN_YEAR_LABEL_SPACING,
  );
}

/** Narrow towers of one band per subject, in rows like streets, the oldest at the top. */
export function createDenseSkyline(
  months: MonthTotals[],
  colorTotals: MonthColorTotal[],
  area: Box,
): PosterSkyline {
  const rowCount = Math.min(Math.ceil(months.length / MAX_TOWERS_PER_ROW), 4);
  const towersPerRow = Math.ceil(months.length / rowCount);
  const rowHeight = area.height / rowCount;
  const pitch = area.width / towersPerRow;
  const halfWidth = pitch * 0.37;
  const maxHeight = rowHeight - LABEL_HEIGHT - getPlinthDepth(halfWidth) - halfWidth - 4;
  const scale = getSkylineScale(months, maxHeight);

  const towers = createDrawing();
  const allBases: Footprint[] = [];
  const labels: PosterLabel[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const rowMonths = months.slice(rowIndex * towersPerRow, (rowIndex + 1) * towersPerRow);
    const rowArea = { ...area, y: area.y + rowIndex * rowHeight, height: rowHeight };
    const bases = listFootprints(rowMonths.length, pitch, halfWidth, rowArea);
    bases.forEach((base, index) => {
      const totals = colorTotals.filter(({ monthKey }) => monthKey === rowMonths[index]?.monthKey);
      drawStoreys(towers, base, stackSubjectBands(totals, scale), scene);
    });
    allBases.push(...bases);
    labels.push(...listYearLabels(rowMonths, bases, rowArea.y + rowHeight - LABEL_HEIGHT + 3));
  }
  return {
    drawings: [getPlinthPaths(allBases, scene), towers.getPaths()],
    labels,
    horizonY: area.y + area.height - LABEL_HEIGHT - getPlinthDepth(halfWidth) - 14,
  };
}
