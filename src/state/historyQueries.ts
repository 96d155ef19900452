import {
  hasBlockBetween,
  selectFirstActivityAt,
  selectMonthSessions,
} from '@/data/sessionRepository';
import {
  selectMonthColorTotals,
  selectMonthTotals,
  selectSubjectTotals,
  type MonthColorTotal,
} from '@/data/totalsRepository';
import { listCityMonths, type CityMonth, type SubjectTotal } from '@/domain/city';
import { groupSessionsByDay, type MonthDay } from '@/domain/monthDays';
import { shiftMonthKey, type MonthKey } from '@/domain/monthKey';
import { groupDaysByWeek, isWeekFlagged, type MonthWeek, type Weekday } from '@/domain/monthWeeks';
import type { FinishedSession } from '@/domain/session';

import { useCurrentMonthKey, useIsPro, useTodayStartMs } from './storeHooks';
import { useQuery } from './useQuery';

export type { MonthColorTotal };

interface FlaggedWeek extends MonthWeek {
  isFlagged: boolean;
}

export function useMonthSessions(monthKey: MonthKey): FinishedSession[] {
  return useQuery((database) => selectMonthSessions(database, monthKey));
}

export function useSessionsByMonth(monthKeys: MonthKey[]): FinishedSession[][] {
  return useQuery((database) => monthKeys.map((key) => selectMonthSessions(database, key)));
}

export function useMonthDays(monthKey: MonthKey): MonthDay[] {
  return groupSessionsByDay(monthKey, useMonthSessions(monthKey));
}

export function useMonthWeeks(monthKey: MonthKey, weekStartsOn: Weekday): FlaggedWeek[] {
  const weeks = groupDaysByWeek(monthKey, useMonthDays(monthKey), weekStartsOn);
  const nowMs = useTodayStartMs();
  return useQuery((database) => {
    const firstActivityAt = selectFirstActivityAt(database);
    const adjacentMonthKeys = [shiftMonthKey(monthKey, -1), shiftMonthKey(monthKey, 1)];
    return weeks.map((week) => {
      const hasBlockInAdjacentMonth =
        week.completedSeconds === 0 &&
        adjacentMonthKeys.some((key) => hasBlockBetween(database, key, week.startMs, week.endMs));
      const isFlagged = isWeekFlagged(week, { nowMs, firstActivityAt, hasBlockInAdjacentMonth });
      return { ...week, isFlagged };
    });
  });
}

export function useCityMonths(): CityMonth[] {
  return listCityMonths(useQuery(selectMonthTotals), useCurrentMonthKey(), useIsPro());
}

export function useSubjectTotals(first: MonthKey, last: MonthKey): SubjectTotal[] {
  return useQuery((database) => selectSubjectTotals(database, { first, last }));
}

export function useMonthColorTotals(first: MonthKey, last: MonthKey): MonthColorTotal[] {
  return useQuery((database) => selectMonthColorTotals(database, { first, last }));
}
