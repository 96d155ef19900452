import { getDayStart, type MonthKey } from '@/domain/monthKey';
import { HOUR_SECONDS, MINUTE_SECONDS, SECOND_MS } from '@/domain/time';

/** From this many hours, a figure loses a decimal. */
const LARGE_HOURS = 10;

export interface Formatters {
  formatNumber: (value: number) => string;
  /** `0.25 h`, `12.3 h` */
  formatHours: (seconds: number) => string;
  /** `0.25 h`, `12 h`: for the label above a tower. */
  formatShortHours: (seconds: number) => string;
  /** `45 min`, `1 h 25 min` */
  formatDuration: (seconds: number) => string;
  /** `17:06`, `1:02:03` */
  formatCountdown: (remainingMs: number) => string;
  formatMonth: (monthKey: MonthKey) => string;
  formatShortMonth: (monthKey: MonthKey) => string;
  formatYear: (monthKey: MonthKey) => string;
  formatMonthAndYear: (monthKey: MonthKey) => string;
  formatShortMonthAndYear: (monthKey: MonthKey) => string;
  formatDay: (date: Date) => string;
  formatWeekday: (date: Date) => string;
  formatTime: (timeMs: number) => string;
}

/** Constructing an Intl formatter is slow on Hermes, so each is built on first use and kept. */
function createLazyFormat<Value>(
  createFormat: () => { format: (value: Value) => string },
): (value: Value) => string {
  let format: { format: (value: Value) => string } | undefined;
  return (value) => (format ??= createFormat()).format(value);
}

const UTC_GREGORIAN = { calendar: 'gregory', timeZone: 'UTC' };

/**
 * Hermes ignores the `calendar` option, so a locale with another calendar would misname a tower's
 * month. Such a locale gets the catalogue's language for dates.
 */
function getDateLocale(locale: string): string {
  const yearFormat = new Intl.DateTimeFormat(locale, { ...UTC_GREGORIAN, year: 'numeric' });
  const expectedYear = new Intl.NumberFormat(locale, { useGrouping: false }).format(2000);
  return yearFormat.format(Date.UTC(2000, 5)).includes(expectedYear) ? locale : 'en-GB';
}

export function createFormatters(locale: string, uses24HourClock: boolean | null): Formatters {
  const dateLocale = getDateLocale(locale);
  const createNumberFormat = (options: Intl.NumberFormatOptions): ((value: number) => string) =>
    createLazyFormat<number>(() => new Intl.NumberFormat(locale, options));

  // Towers are Gregorian months in every locale. A formatter keeps the time zone that it was built
  // in, so calendar dates are passed to it as UTC.
  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: Date) => string {
    const formatUtc = createLazyFormat<number>(
      () => new Intl.DateTimeFormat(dateLocale, { ...options, ...UTC_GREGORIAN }),
    );
    return (date) =>
      formatUtc(date.getTime() - date.getTimezoneOffset() * MINUTE_SECONDS * SECOND_MS);
  }

  function createMonthFormat(options: Intl.DateTimeFormatOptions): (monthKey: MonthKey) => string {
    const formatDate = createDateFormat(options);
    return (monthKey) => formatDate(getDayStart(monthKey, 15));
  }

  const formatNumber = createNumberFormat({ maximumFractionDigits: 0 });
  const formatDecimal = createNumberFormat({ maximumFractionDigits: 2 });
  const formatTwoDigits = createNumberFormat({ minimumIntegerDigits: 2 });
  const formatClockTime = createDateFormat({
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });

  // The rounding is done here because Hermes on iOS rounds a half to the even digit.
  function createHoursFormat(largeDecimalCount: number): (seconds: number) => string {
    return (seconds) => {
      const factor = 10 ** (seconds < LARGE_HOURS * HOUR_SECONDS ? 2 : largeDecimalCount);
      return `${formatDecimal(Math.round((seconds * factor) / HOUR_SECONDS) / factor)} h`;
    };
  }

  return {
    formatNumber,
    formatHours: createHoursFormat(1),
    formatShortHours: createHoursFormat(0),
    formatDuration(seconds) {
      const hours = Math.floor(seconds / HOUR_SECONDS);
      const minutes = (seconds % HOUR_SECONDS) / MINUTE_SECONDS;
      if (hours === 0) return `${formatNumber(minutes)} min`;
      if (minutes === 0) return `${formatNumber(hours)} h`;
      return `${formatNumber(hours)} h ${formatNumber(minutes)} min`;
    },
    formatCountdown(remainingMs) {
      const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
      const hours = Math.floor(totalSeconds / HOUR_SECONDS);
      const minutes = Math.floor((totalSeconds % HOUR_SECONDS) / MINUTE_SECONDS);
      const seconds = formatTwoDigits(totalSeconds % MINUTE_SECONDS);
      return hours > 0
        ? `${formatNumber(hours)}:${formatTwoDigits(minutes)}:${seconds}`
        : `${formatNumber(minutes)}:${seconds}`;
    },
    formatMonth: createMonthFormat({ month: 'long' }),
    formatShortMonth: createMonthFormat({ month: 'short' }),
    formatYear: createMonthFormat({ year: 'numeric' }),
    formatMonthAndYear: createMonthFormat({ month: 'long', year: 'numeric' }),
    formatShortMonthAndYear: createMonthFormat({ month: 'short', year: 'numeric' }),
    formatDay: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatWeekday: createDateFormat({ weekday: 'narrow' }),
    formatTime: (timeMs) => formatClockTime(new Date(timeMs)),
  };
}
