import { Redirect, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';

import { getPaywallHref } from '@/components/openPaywall';
import { Screen } from '@/components/Screen';
import { getDayStart, type MonthKey } from '@/domain/monthKey';
import { formatMonthAndYear } from '@/i18n/format';
import { useCityMonths, useMonthDays } from '@/state/historyQueries';
import { useTodayStartMs } from '@/state/storeHooks';

import { CalendarGrid } from './CalendarGrid';
import { DaySessions } from './DaySessions';

function MonthCalendar({ monthKey }: { monthKey: MonthKey }): ReactElement {
  const days = useMonthDays(monthKey);
  const todayStartMs = useTodayStartMs();
  const [tappedDay, setTappedDay] = useState<number | null>(null);

  const selectedDay =
    days.find((day) => day.dayOfMonth === tappedDay) ??
    days.findLast((day) => day.sessions.length > 0) ??
    days.find((day) => getDayStart(monthKey, day.dayOfMonth).getTime() === todayStartMs) ??
    days[0];

  // The selection moves first, and a long list follows.
  const listedDay = useDeferredValue(selectedDay);

  return (
    <>
      <CalendarGrid
        monthKey={monthKey}
        days={days}
        selectedDay={selectedDay}
        onSelect={setTappedDay}
      />
      {listedDay && <DaySessions monthKey={monthKey} day={listedDay} />}
    </>
  );
}

/** The route parameter reaches only a month that the City shows in full. */
export function CalendarScreen(): ReactElement {
  const { monthKey } = useLocalSearchParams<{ monthKey: string }>();
  const month = useCityMonths().find((candidate) => candidate.monthKey === monthKey);

  if (!month) return <Redirect href="/city" />;
  if (month.isLocked) return <Redirect href={getPaywallHref('history')} />;
  return (
    <Screen title={formatMonthAndYear(monthKey)} navigation="back">
      <MonthCalendar monthKey={monthKey} />
    </Screen>
  );
}
