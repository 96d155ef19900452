import type { MonthTotals, Totals } from '@/domain/city';
import type { MonthKey } from '@/domain/monthKey';
import type { PixelSize } from '@/domain/shareImage';

import {
  formatCount,
  formatDay,
  formatDuration,
  formatHours,
  formatMonthAndYear,
  formatNumber,
  formatShortMonthAndYear,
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

export const shareStrings = {
  title: 'Share',
  range: 'Months to include',
  thisMonth: 'This month',
  allMonths: 'All months',
  period: (first: MonthKey, last: MonthKey): string =>
    first === last
      ? formatMonthAndYear(first)
      : `${formatShortMonthAndYear(first)} – ${formatShortMonthAndYear(last)}`,
  tagline: 'of focused study',
  emptyTagline: 'A city starts with one block.',
  otherSubjects: 'Other',
  wordmark: 'Storey',
  spokenPreview: (period: string, hours: string, legend: string[]): string =>
    [`Preview: ${period}`, hours, ...legend].join(', '),
  export: 'Export',
  exporting: 'Creating the image…',
  exportFailed:
    'The image could not be exported. Check that your phone has free space, then try again.',
  size: ({ width, height }: PixelSize): string => `${width} × ${height}`,
  withPro: (size: string): string => `${size} with Pro`,
};
