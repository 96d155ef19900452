import { buildBlock } from '../../../tests/support/blocks';
import { getPlinthDepth } from '../plinthGeometry';
import { CORNER_RATIO } from '../prism';
import { getSessionLayout, getVisibleBlocks } from '../session/sessionLayout';
import { getSkylineScale } from '../skylineLayout';
import { getTowerLayout } from '../towerLayout';

describe('getTowerLayout', () => {
  describe.each([150, 300, 520])('on a stage of %i points', (stageHeight) => {
    it.each([0, 1, 240, 720, 72_000])('keeps a tower of %i minutes in its picture', (minutes) => {
      const { baseY, scale, halfWidth, contentHeight } = getTowerLayout(minutes, stageHeight);

      expect(baseY - minutes * scale - CORNER_RATIO * halfWidth).toBeGreaterThanOrEqual(0);
      expect(baseY + getPlinthDepth(halfWidth)).toBeLessThanOrEqual(contentHeight);
    });
  });

  it.each([
    [0, false],
    [600, false],
    [7500, true],
  ])('gives a tower of %i minutes isScrollable %s', (minutes, expected) => {
    expect(getTowerLayout(minutes, 300).isScrollable).toBe(expected);
  });

  it('keeps a 15-minute block at least 3 points high in the tallest tower', () => {
    expect(15 * getTowerLayout(72_000, 150).scale).toBeGreaterThanOrEqual(3);
  });
});

describe.each([
  { width: 320, height: 568, headerHeight: 116 },
  { width: 430, height: 932, headerHeight: 155 },
])('getSessionLayout at $width × $height', ({ headerHeight, ...size }) => {
  it.each([1, 25, 60, 240])('hangs a %i-minute mold between header and roof', (minutes) => {
    const { hookY, mold, moldHeight, roof } = getSessionLayout(size, headerHeight, minutes);

    expect(hookY).toBeGreaterThanOrEqual(headerHeight);
    expect(moldHeight).toBeGreaterThanOrEqual(30);
    expect(roof.y - mold.y).toBeGreaterThan(2 * CORNER_RATIO * mold.halfWidth);
  });
});

describe('getVisibleBlocks', () => {
  // 336 points lie between the roof and the point past the screen's edge.
  const layout = { height: 800, roof: { x: 200, y: 560, halfWidth: 96 }, scale: 2 };

  it.each([
    [0, []],
    [2, ['0', '1']],
    [300, ['297', '298', '299']],
  ])('of %i one-hour blocks returns %j', (length, expected) => {
    const blocks = Array.from({ length }, (_, index) => buildBlock(60, { id: `${index}` }));

    expect(getVisibleBlocks(blocks, layout).map(({ id }) => id)).toEqual(expected);
  });
});

it.each([
  [[], 0.8],
  [[0], 0.8],
  [[25], 0.8],
  [[25, 2000, 500], 0.1],
])('getSkylineScale for months of %j minutes within 200 points is %d', (minuteTotals, expected) => {
  const months = minuteTotals.map((minutes) => ({ completedSeconds: minutes * 60, gapCount: 0 }));

  expect(getSkylineScale(months, 200)).toBe(expected);
});
