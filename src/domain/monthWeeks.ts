import { addWeeks } from 'date-fns/addWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { MonthDay } from './monthDays';
import { getDayStart, type MonthKey } from './monthKey';

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** A calendar week, clipped to one month. */
export interface MonthWeek {
  /** The bounds of the whole calendar week; `endMs` is exclusive. */
  startMs: number;
  endMs: number;
  days: MonthDay[];
  completedSeconds: number;
}

export function groupDaysByWeek(
  monthKey: MonthKey,
  days: MonthDay[],
  weekStartsOn: Weekday,
): MonthWeek[] {
  const weeks: MonthWeek[] = [];
  for (const day of days) {
    const weekStart = startOfWeek(getDayStart(monthKey, day.dayOfMonth), { weekStartsOn });
    let week = weeks.at(-1);
    if (week?.startMs !== weekStart.getTime()) {
      const endMs = startOfWeek(addWeeks(weekStart, 1), { weekStartsOn }).getTime();
      week = { startMs: weekStart.getTime(), endMs, days: [], completedSeconds: 0 };
      weeks.push(week);
    }
    week.days.push(day);
    week.completedSeconds += day.completedSeconds;
  }
  return weeks;
}

export interface WeekContext {
  nowMs: number;
  /** When the first subject or session was created. */
  firstActivityAt: number | null;
  /** Whether the days of the week that lie in an adjacent month have a completed session. */
  hasBlockInAdjacentMonth: boolean;
}

/** A week is flagged when all of it is over, the user already had the app, and it has no block. */
export function isWeekFlagged(week: MonthWeek, context: WeekContext): boolean {
  return (
    week.endMs <= context.nowMs &&
    context.firstActivityAt !== null &&
    week.endMs > context.firstActivityAt &&
    week.completedSeconds === 0 &&
    !context.hasBlockInAdjacentMonth
  );
}
