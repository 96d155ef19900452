import { fixedColors, THEMES } from '@/components/theme';
import type { MonthTotals } from '@/domain/city';
import { createRandom } from '@/domain/createRandom';
import { MINUTE_SECONDS } from '@/domain/time';
import { formatYear } from '@/i18n/format';
import { getStackHeight, type TowerSegment } from '@/scene/blockStack';
import { createDrawing, Z_INDEX, type Drawing } from '@/scene/drawing';
import { drawSegments } from '@/scene/drawTower';
import { getPlinthDepth, getPlinthPaths } from '@/scene/plinthGeometry';
import { getFrontEdgePath, type Box, type Footprint } from '@/scene/prism';
import { getSkylineScale } from '@/scene/skylineLayout';
import type { MonthColorTotal } from '@/state/historyQueries';

import {
  LABEL_HEIGHT,
  listFootprints,
  type PosterLabel,
  type PosterSkyline,
} from './posterSkyline';

const MAX_SINGLE_ROW_MONTH_COUNT = 14;
/** Further rows are added so that there are about this many times more columns than rows. */
const COLUMNS_PER_ROW_RATIO = 6;
const MIN_YEAR_LABEL_SPACING = 32;
const { scene } = THEMES.dark;

/** One band for each subject. Their order varies by month, so that the rows do not read as a chart. */
function stackSubjectBands(totals: MonthColorTotal[], scale: number): TowerSegment[] {
  const random = createRandom(totals[0]?.monthKey ?? '');
  const shuffledTotals = totals
    .map((total) => ({ ...total, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey);
  let top = 0;
  return shuffledTotals.map(({ colorHex, completedSeconds }) => {
    const bottom = top;
    top += (completedSeconds / MINUTE_SECONDS) * scale;
    return { kind: 'band', colorHex, bottom, top };
  });
}

function drawFloorLines(drawing: Drawing, base: Footprint, height: number): void {
  const floorHeight = Math.max(base.halfWidth * 0.7, 4);
  const paths = Array.from({ length: Math.floor(height / floorHeight) }, (_, index) =>
    getFrontEdgePath(base, height - index * floorHeight),
  );
  const paint = { zIndex: Z_INDEX.edge, color: fixedColors.white, opacity: 0.4, strokeWidth: 0.4 };
  drawing.addShape(paint, paths.join(''));
}

function listYearLabels(months: MonthTotals[], bases: Footprint[], y: number): PosterLabel[] {
  const labels = months.flatMap(({ monthKey }, index) =>
    index === 0 || monthKey.endsWith('-01')
      ? [{ text: formatYear(monthKey), x: bases[index]?.x ?? 0, y }]
      : [],
  );
  // The label of a row's first month gives way to a January that follows closely.
  return labels.filter(
    ({ x }, index) => (labels[index + 1]?.x ?? Infinity) - x >= MIN_YEAR_LABEL_SPACING,
  );
}

/** Narrow towers in rows, the oldest at the top. It needs no session rows. */
export function createDenseSkyline(
  months: MonthTotals[],
  colorTotals: MonthColorTotal[],
  area: Box,
): PosterSkyline {
  const rowCount =
    months.length <= MAX_SINGLE_ROW_MONTH_COUNT
      ? 1
      : Math.ceil(Math.sqrt(months.length / COLUMNS_PER_ROW_RATIO));
  const towersPerRow = Math.ceil(months.length / rowCount);
  const rowHeight = area.height / rowCount;
  const pitch = area.width / towersPerRow;
  const halfWidth = pitch * 0.32;
  const baseOffset = LABEL_HEIGHT + getPlinthDepth(halfWidth);
  const scale = getSkylineScale(months, Math.max(rowHeight - baseOffset - halfWidth, 4));

  const towers = createDrawing();
  const allBases: Footprint[] = [];
  const labels: PosterLabel[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const rowMonths = months.slice(rowIndex * towersPerRow, (rowIndex + 1) * towersPerRow);
    const rowArea = { ...area, y: area.y + rowIndex * rowHeight, height: rowHeight };
    const bases = listFootprints(rowMonths.length, pitch, halfWidth, rowArea);
    bases.forEach((base, index) => {
      const totals = colorTotals.filter(({ monthKey }) => monthKey === rowMonths[index]?.monthKey);
      const segments = stackSubjectBands(totals, scale);
      drawSegments(towers, base, segments, scene);
      drawFloorLines(towers, base, getStackHeight(segments));
    });
    allBases.push(...bases);
    labels.push(...listYearLabels(rowMonths, bases, rowArea.y + rowHeight - LABEL_HEIGHT + 2));
  }
  return {
    drawings: [getPlinthPaths(allBases, scene), towers.getPaths()],
    labels,
    horizonY: area.y + rowHeight - baseOffset - 10,
  };
}
