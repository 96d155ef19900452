import type { Totals } from '@/domain/city';
import type { FinishedSession } from '@/domain/session';
import { MINUTE_SECONDS } from '@/domain/time';

import type { Span } from './prism';

/** Giving up a long session earns no height. */
const MAX_GAP_MINUTES = 15;
const MIN_BLOCK_HEIGHT = 2;
const BAND_GROUP_HEIGHT = 16;

/** What the scene needs of a session. An abandoned one is drawn as a gap. */
export type Block = Pick<
  FinishedSession,
  'id' | 'colorHex' | 'plannedSeconds' | 'status' | 'material'
>;

export interface StackedBlock extends Span {
  kind: 'block';
  block: Block;
}

/** Stands for blocks too thin to tell apart. `colorHex` is null for gaps. */
export interface Band extends Span {
  kind: 'band';
  colorHex: string | null;
}

export type TowerSegment = StackedBlock | Band;

export function getBlockMinutes(block: Block): number {
  const minutes = block.plannedSeconds / MINUTE_SECONDS;
  return block.status === 'completed' ? minutes : Math.min(minutes, MAX_GAP_MINUTES);
}

export function getTowerMinutes(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + getBlockMinutes(block), 0);
}

/** An upper bound of `getTowerMinutes`, for a month whose blocks are not loaded. */
export function estimateTowerMinutes(totals: Totals): number {
  return totals.completedSeconds / MINUTE_SECONDS + totals.gapCount * MAX_GAP_MINUTES;
}

export function getStackHeight(segments: TowerSegment[]): number {
  return segments.at(-1)?.top ?? 0;
}

/**
 * Stacks blocks at `scale` points a minute. Each run of thin blocks becomes one band per colour, so
 * that the colours keep their share of the height and roughly their order.
 */
export function stackBlocks(blocks: Block[], scale: number): TowerSegment[] {
  const segments: TowerSegment[] = [];
  const thinHeights = new Map<string | null, number>();
  let thinTotalHeight = 0;

  function getNextSpan(height: number): Span {
    const bottom = getStackHeight(segments);
    return { bottom, top: bottom + height };
  }

  function flushBands(): void {
    thinHeights.forEach((height, colorHex) => {
      segments.push({ kind: 'band', colorHex, ...getNextSpan(height) });
    });
    thinHeights.clear();
    thinTotalHeight = 0;
  }

  for (const block of blocks) {
    const height = getBlockMinutes(block) * scale;
    if (height >= MIN_BLOCK_HEIGHT) {
      flushBands();
      segments.push({ kind: 'block', block, ...getNextSpan(height) });
    } else {
      const colorHex = block.status === 'completed' ? block.colorHex : null;
      // Inserting the colour anew keeps the latest block's colour on top.
      const bandHeight = (thinHeights.get(colorHex) ?? 0) + height;
      thinHeights.delete(colorHex);
      thinHeights.set(colorHex, bandHeight);
      thinTotalHeight += height;
      if (thinTotalHeight >= BAND_GROUP_HEIGHT) flushBands();
    }
  }
  flushBands();
  return segments;
}
