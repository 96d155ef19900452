import { listMonthKeys, shiftMonthKey, type MonthKey } from './monthKey';
import type { FinishedSession } from './session';

const FREE_MONTH_COUNT = 3;

export interface Totals {
  completedSeconds: number;
  blockCount: number;
  gapCount: number;
}

export interface MonthTotals extends Totals {
  monthKey: MonthKey;
}

export interface CityMonth extends MonthTotals {
  /** A locked month is drawn as a silhouette. Its figures must not be shown or spoken. */
  isLocked: boolean;
}

export interface SubjectTotal {
  subjectId: string;
  name: string;
  colorHex: string;
  completedSeconds: number;
}

const ZERO_TOTALS: Totals = { completedSeconds: 0, blockCount: 0, gapCount: 0 };

/** Free users see the current calendar month and the two before it. */
export function isMonthLocked(
  monthKey: MonthKey,
  currentMonthKey: MonthKey,
  isPro: boolean,
): boolean {
  return !isPro && monthKey < shiftMonthKey(currentMonthKey, 1 - FREE_MONTH_COUNT);
}

/**
 * Lists every calendar month that the City shows, oldest first. `monthTotals` is in month order. It
 * can reach past the current month after a flight west on the 1st.
 */
export function listCityMonths(
  monthTotals: MonthTotals[],
  currentMonthKey: MonthKey,
  isPro: boolean,
): CityMonth[] {
  const firstStoredKey = monthTotals[0]?.monthKey ?? currentMonthKey;
  const lastStoredKey = monthTotals.at(-1)?.monthKey ?? currentMonthKey;
  const totalsByMonth = new Map(monthTotals.map((totals) => [totals.monthKey, totals]));

  return listMonthKeys(
    firstStoredKey < currentMonthKey ? firstStoredKey : currentMonthKey,
    lastStoredKey > currentMonthKey ? lastStoredKey : currentMonthKey,
  ).map((monthKey) => ({
    ...(totalsByMonth.get(monthKey) ?? ZERO_TOTALS),
    monthKey,
    isLocked: isMonthLocked(monthKey, currentMonthKey, isPro),
  }));
}

export function getSessionTotals(sessions: FinishedSession[]): Totals {
  const blocks = sessions.filter((session) => session.status === 'completed');
  return {
    completedSeconds: blocks.reduce((sum, block) => sum + block.plannedSeconds, 0),
    blockCount: blocks.length,
    gapCount: sessions.length - blocks.length,
  };
}

export function sumSeconds(parts: { completedSeconds: number }[]): number {
  return parts.reduce((sum, part) => sum + part.completedSeconds, 0);
}
