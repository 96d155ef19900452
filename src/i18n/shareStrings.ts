import type { MonthKey } from '@/domain/monthKey';
import type { PixelSize } from '@/domain/shareImage';

import { formatMonthAndYear, formatShortMonthAndYear } from './format';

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
