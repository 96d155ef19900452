import type { ReactElement } from 'react';

import { useTheme } from '@/components/themeContext';

import { stackBlocks, type Block } from './blockStack';
import { getTowerPaths } from './drawTower';
import { Paths } from './Paths';
import { Picture } from './Picture';
import { Plinth } from './Plinth';

const BASE = { x: 0, y: 0, halfWidth: 50 };
const BOX = { x: -110, y: -70, width: 220, height: 130 };
const GAP: Block = {
  id: 'gap',
  colorHex: '',
  plannedSeconds: 900,
  status: 'abandoned',
  material: 'plain',
};

/** An empty outline on a plinth, for a screen with nothing to show. */
export function GapIllustration(): ReactElement {
  const { scene } = useTheme();
  return (
    <Picture box={BOX}>
      <Plinth base={BASE} />
      <Paths paths={getTowerPaths(BASE, stackBlocks([GAP], 3), scene)} />
    </Picture>
  );
}
