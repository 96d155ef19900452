import { listMonthKeys } from '@/domain/monthKey';

import { buildBlock } from '../../../../tests/support/blocks';
import { createDenseSkyline } from '../createDenseSkyline';
import { createDetailedSkyline } from '../posterSkyline';

const AREA = { x: 28, y: 150, width: 304, height: 380 };

const buildMonths = (first, blockCount) =>
  listMonthKeys(first, '2026-09').map((monthKey) => ({
    monthKey,
    completedSeconds: blockCount * 3600,
    blockCount,
    gapCount: 0,
  }));

function drawDetailedSkyline(months) {
  const blocksByMonth = months.map(({ blockCount }) => Array(blockCount).fill(buildBlock(60)));
  return createDetailedSkyline(months, blocksByMonth, AREA);
}

function drawDenseSkyline(months) {
  const colorTotals = months.map((month) => ({ ...month, colorHex: '#5B9BFF' }));
  return createDenseSkyline(months, colorTotals, AREA);
}

const listLabels = (skyline) => skyline.labels.map(({ text }) => text);

/** Returns the absolute points of every path. */
function listPoints({ drawings }) {
  return drawings
    .flat()
    .flatMap(({ path }) => [...path.matchAll(/[ML](-?[\d.]+) (-?[\d.]+)/g)])
    .map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

it.each([
  ['1 empty month', drawDetailedSkyline, buildMonths('2026-09', 0)],
  ['1 month', drawDetailedSkyline, buildMonths('2026-09', 300)],
  ['3 months', drawDetailedSkyline, buildMonths('2026-07', 300)],
  ['8 months', drawDetailedSkyline, buildMonths('2026-02', 300)],
  ['9 months', drawDenseSkyline, buildMonths('2026-01', 300)],
  ['120 months', drawDenseSkyline, buildMonths('2016-10', 300)],
  ['240 months', drawDenseSkyline, buildMonths('2006-10', 300)],
])('a skyline of %s stays between the heading and the legend', (_name, drawSkyline, months) => {
  const points = listPoints(drawSkyline(months));

  expect(points).not.toEqual([]);
  expect(points.filter(({ x, y }) => x < 0 || x > 360 || y < 150 || y > 530)).toEqual([]);
});

describe('a detailed skyline', () => {
  it('has no labels for a single tower', () => {
    expect(listLabels(drawDetailedSkyline(buildMonths('2026-09', 2)))).toEqual([]);
  });

  it('labels each month, and the hours of those with blocks', () => {
    const [july, august, september] = buildMonths('2026-07', 2);
    const emptyAugust = { ...august, completedSeconds: 0, blockCount: 0 };

    const skyline = drawDetailedSkyline([july, emptyAugust, september]);

    expect(listLabels(skyline)).toEqual(['Jul', '2 h', 'Aug', 'Sep', '2 h']);
  });
});

it.each([
  ['at its start and at January', '2025-08', ['2025', '2026']],
  ['only at a January that closely follows its start', '2025-12', ['2026']],
  ['again at the start of a second row', '2025-06', ['2025', '2026', '2026']],
])('a dense skyline names the year %s', (_name, first, expected) => {
  expect(listLabels(drawDenseSkyline(buildMonths(first, 2)))).toEqual(expected);
});
