import type { ReactElement } from 'react';

import { useTheme } from '@/components/themeContext';
import type { Material } from '@/domain/material';
import { SUBJECT_COLORS } from '@/domain/subject';
import { MINUTE_SECONDS } from '@/domain/time';

import { getStackHeight, stackBlocks, type Block } from './blockStack';
import { getTowerPaths } from './drawTower';
import { Glow } from './Glow';
import { Paths } from './Paths';
import { Picture } from './Picture';
import { getPrismBox } from './prism';

/** Previews are drawn at one size and scaled, so that an icon keeps the detail of a large block. */
const BASE = { x: 0, y: 0, halfWidth: 50 };

export const SAMPLE_COLORS = [SUBJECT_COLORS.blue, SUBJECT_COLORS.teal, SUBJECT_COLORS.orange];

interface BlockPreviewProps {
  /** One block for each colour, bottom first. */
  colors: readonly string[];
  /** The width of the blocks in points. A glow extends beyond it. */
  width: number;
  material?: Material;
  minutes?: number;
  hasGlow?: boolean;
}

/** An illustration of a few blocks. */
export function BlockPreview({
  colors,
  width,
  material = 'plain',
  minutes = 25,
  hasGlow = false,
}: BlockPreviewProps): ReactElement {
  const { scene } = useTheme();
  const blocks = colors.map((colorHex, index): Block => {
    const plannedSeconds = minutes * MINUTE_SECONDS;
    return { id: `preview ${index}`, colorHex, material, plannedSeconds, status: 'completed' };
  });
  const segments = stackBlocks(blocks, minutes > 30 ? 0.85 : 1.35);
  const glowMargin = hasGlow ? 38 : 0;
  const box = getPrismBox(BASE, getStackHeight(segments), 1 + glowMargin);
  const zoom = width / (2 * BASE.halfWidth);
  const glowColor = colors.at(-1);
  return (
    <Picture
      box={box}
      style={{ width: box.width * zoom, height: box.height * zoom, margin: -glowMargin * zoom }}
    >
      {hasGlow && glowColor && <Glow box={box} color={glowColor} opacity={0.55} />}
      <Paths paths={getTowerPaths(BASE, segments, scene)} />
    </Picture>
  );
}
