import { createFormatters } from './createFormatters';
import { LOCALE, USES_24_HOUR_CLOCK } from './locale';

export const {
  formatNumber,
  formatHours,
  formatShortHours,
  formatDuration,
  formatCountdown,
  formatMonth,
  formatShortMonth,
  formatYear,
  formatMonthAndYear,
  formatShortMonthAndYear,
  formatDay,
  formatWeekday,
  formatTime,
} = createFormatters(LOCALE, USES_24_HOUR_CLOCK);

/** `1 block`, `6 blocks` */
export function formatCount(count: number, singular: string): string {
  return `${formatNumber(count)} ${singular}${count === 1 ? '' : 's'}`;
}
