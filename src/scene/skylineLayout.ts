import type { Totals } from '@/domain/city';

import { estimateTowerMinutes } from './blockStack';

const MAX_SCALE = 0.8;

/** Returns the points a minute at which the tallest of `months` is at most `maxHeight` high. */
export function getSkylineScale(months: Totals[], maxHeight: number, maxScale = MAX_SCALE): number {
  const tallestMinutes = months.reduce(
    (max, month) => Math.max(max, estimateTowerMinutes(month)),
    1,
  );
  return Math.min(maxHeight / tallestMinutes, maxScale);
}
