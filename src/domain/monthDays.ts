import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { clamp } from './clamp';
import { getDayStart, type MonthKey } from './monthKey';
import type { FinishedSession } from './session';

export interface MonthDay {
  dayOfMonth: number;
  sessions: FinishedSession[];
  completedSeconds: number;
  blockCount: number;
}

/**
 * Groups the sessions of one month by the local day of `startedAt`. After a time zone change that
 * day can lie outside the month; such a session belongs to the month's first or last day.
 */
export function groupSessionsByDay(monthKey: MonthKey, sessions: FinishedSession[]): MonthDay[] {
  const dayCount = getDaysInMonth(getDayStart(monthKey));
  const monthStartMs = getDayStart(monthKey).getTime();
  const lastDayStartMs = getDayStart(monthKey, dayCount).getTime();
  const days = Array.from({ length: dayCount }, (_, index): MonthDay => {
    return { dayOfMonth: index + 1, sessions: [], completedSeconds: 0, blockCount: 0 };
  });

  for (const session of sessions) {
    const clampedMs = clamp(session.startedAt, monthStartMs, lastDayStartMs);
    const day = days[new Date(clampedMs).getDate() - 1];
    if (!day) continue;
    day.sessions.push(session);
    if (session.status === 'completed') {
      day.completedSeconds += session.plannedSeconds;
      day.blockCount += 1;
    }
  }
  return days;
}
