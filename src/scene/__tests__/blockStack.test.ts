import { buildBlock, buildGap } from '../../../tests/support/blocks';
import { estimateTowerMinutes, getStackHeight, stackBlocks } from '../blockStack';

const BLUE = '#5B9BFF';
const TEAL = '#2DD4BF';

it('stacks blocks in order, at heights proportional to their minutes', () => {
  expect(stackBlocks([buildBlock(25), buildGap(15), buildBlock(60)], 2)).toMatchObject([
    { kind: 'block', bottom: 0, top: 50 },
    { kind: 'block', bottom: 50, top: 80 },
    { kind: 'block', bottom: 80, top: 200 },
  ]);
});

it.each([
  [5, 5],
  [15, 15],
  [16, 15],
  [240, 15],
])('gives a gap of %i minutes the height of %i', (minutes, expected) => {
  expect(getStackHeight(stackBlocks([buildGap(minutes)], 1))).toBe(expected);
});

it('estimates a month from its totals, with each gap at the cap', () => {
  expect(estimateTowerMinutes({ completedSeconds: 3000, blockCount: 2, gapCount: 2 })).toBe(80);
});

describe('thin blocks', () => {
  it.each([
    [16, 'block'],
    [15, 'band'],
  ])('of %i minutes at 0.125 points a minute are a %s', (minutes, expected) => {
    expect(stackBlocks([buildBlock(minutes)], 0.125)).toMatchObject([{ kind: expected }]);
  });

  it("keep each colour's share of the height", () => {
    const pattern = [buildBlock(8), buildBlock(4, { colorHex: TEAL }), buildGap(2)];

    const bands = stackBlocks(Array(100).fill(pattern).flat(), 0.125);

    const sumHeights = (colorHex) =>
      bands
        .filter((band) => band.colorHex === colorHex)
        .reduce((sum, { bottom, top }) => sum + top - bottom, 0);
    expect([BLUE, TEAL, null].map(sumHeights)).toEqual([100, 50, 25]);
    expect(bands.length).toBeLessThan(40);
  });

  it('have the colour of the latest on top', () => {
    const blocks = [buildBlock(1), buildBlock(1, { colorHex: TEAL }), buildBlock(1)];

    expect(stackBlocks(blocks, 1).map((band) => band.colorHex)).toEqual([TEAL, BLUE]);
  });

  it('do not merge across a full block', () => {
    const segments = stackBlocks([buildBlock(1), buildBlock(25), buildBlock(1)], 1);

    expect(segments.map(({ kind }) => kind)).toEqual(['band', 'block', 'band']);
  });
});
