import { THEMES } from '@/components/theme';
import { MATERIALS } from '@/domain/material';

import { buildBlock, buildGap } from '../../../tests/support/blocks';
import { stackBlocks } from '../blockStack';
import { Z_INDEX } from '../drawing';
import { getTowerPaths } from '../drawTower';

const BASE = { x: 0, y: 0, halfWidth: 60 };
const { scene } = THEMES.dark;

const drawBlocks = (blocks, scale = 1) => getTowerPaths(BASE, stackBlocks(blocks, scale), scene);
const drawWindows = (blocks) =>
  drawBlocks(blocks).filter(({ zIndex }) => zIndex === Z_INDEX.window);
const listColors = (paths) => paths.map(({ color }) => color);

describe("a block's windows", () => {
  const block = buildBlock(60, { id: 'first' });

  it('stay as they are when another block lands on it', () => {
    const laterWindows = drawWindows([block, buildBlock(25, { id: 'second' })]);

    for (const { key, path } of drawWindows([block])) {
      expect(laterWindows.find((later) => later.key === key).path).toContain(path);
    }
  });

  it('differ from those of a block with another id', () => {
    expect(drawWindows([{ ...block, id: 'second' }])).not.toEqual(drawWindows([block]));
  });
});

describe.each([1, 0.1])('at %d points a minute', (scale) => {
  it.each(MATERIALS)('a %s block shows the subject colour', (material) => {
    expect(listColors(drawBlocks([buildBlock(25, { material })], scale))).toContain('#5B9BFF');
  });
});

it('a gap is drawn in the neutral outline colour alone', () => {
  expect(new Set(listColors(drawBlocks([buildGap(25)])))).toEqual(new Set([scene.gapOutline]));
});

it('the number of paths does not grow with the number of blocks', () => {
  const buildBlocks = (length) =>
    Array.from({ length }, (_, id) => buildBlock(25, { id: `${id}` }));

  expect(drawBlocks(buildBlocks(300))).toHaveLength(drawBlocks(buildBlocks(10)).length);
});

it('blocks outside visibleSpan are not drawn', () => {
  const segments = stackBlocks([buildBlock(60, { colorHex: '#2DD4BF' }), buildBlock(60)], 1);

  const colors = listColors(getTowerPaths(BASE, segments, scene, { bottom: 61, top: 200 }));

  expect(colors).toContain('#5B9BFF');
  expect(colors).not.toContain('#2DD4BF');
});
