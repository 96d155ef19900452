import type { Block } from '@/scene/blockStack';

/** Returns a plain blue block. */
export function buildBlock(minutes: number, overrides: Partial<Block> = {}): Block {
  return {
    id: 'block',
    colorHex: '#5B9BFF',
    plannedSeconds: minutes * 60,
    status: 'completed',
    material: 'plain',
    ...overrides,
  };
}

export const buildGap = (minutes: number) => buildBlock(minutes, { status: 'abandoned' });
