import type { MonthTotals, Totals } from '@/domain/city';

import {
  formatCount,
  formatDay,
  formatDuration,
  formatHours,
  formatMonthAndYear,
  formatNumber,
  formatTime,
} from './format';

const formatCounts = ({ blockCount, gapCount }: Totals, separator: string): string =>
  formatCount(blockCount, 'block') + separator + formatCount(gapCount, 'gap');

export const cityStrings = {
  title: 'City',
  overall: (seconds: number, monthCount: number): string =>
    `${formatHours(seconds)} in ${formatCount(monthCount, 'month')}`,
  emptyTitle: 'Your city starts here',
  emptyBody: 'Each month you study becomes a tower in this skyline.',
  spokenMonth: (month: MonthTotals): string =>
    `${formatMonthAndYear(month.monthKey)}: ${formatHours(month.completedSeconds)}, ${formatCounts(month, ', ')}`,
  counts: (totals: Totals): string => formatCounts(totals, ' · '),
  noSessions: 'No sessions this month.',
  onlyGaps: 'No blocks this month, only gaps.',
  weekRange: (firstDay: number, lastDay: number): string =>
    firstDay === lastDay
      ? formatNumber(firstDay)
      : `${formatNumber(firstDay)}–${formatNumber(lastDay)}`,
  flaggedWeek: 'No blocks',
  spokenWeek: (range: string, seconds: number, isFlagged: boolean): string =>
    `Days ${range}: ${isFlagged ? 'a week with no blocks' : formatHours(seconds)}`,
  calendar: 'Calendar',
  spokenDay: (date: Date, seconds: number): string =>
    `${formatDay(date)}: ${formatDuration(seconds)}`,
  // The length comes first: after a right-to-left time, its number would be displayed out of order.
  sessionDetail: (startedAt: number, seconds: number): string =>
    `${formatDuration(seconds)} · ${formatTime(startedAt)}`,
  emptyDay: 'No sessions on this day.',
  block: 'Block',
  gap: 'Gap',
};
