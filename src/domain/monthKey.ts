import { lightFormat } from 'date-fns/lightFormat';

/** `YYYY-MM`: Gregorian, with ASCII digits in every locale. String order is chronological order. */
export type MonthKey = string;

export function isMonthKey(value: string): boolean {
  return /^\d{4}-(0[1-9]|1[0-2])$/.test(value);
}

/** Returns the month that contains `time` in the device's time zone. */
export function getMonthKey(time: number | Date): MonthKey {
  return lightFormat(time, 'yyyy-MM');
}

/** Returns the start of a day of the month in the device's time zone. */
export function getDayStart(monthKey: MonthKey, dayOfMonth = 1): Date {
  return new Date(Number(monthKey.slice(0, 4)), Number(monthKey.slice(5)) - 1, dayOfMonth);
}

/** Counts months from year 0, which needs no time zone. */
function getMonthIndex(monthKey: MonthKey): number {
  return Number(monthKey.slice(0, 4)) * 12 + Number(monthKey.slice(5)) - 1;
}

export function shiftMonthKey(monthKey: MonthKey, monthCount: number): MonthKey {
  const index = getMonthIndex(monthKey) + monthCount;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

/** Returns every month from `first` to `last`, inclusive. */
export function listMonthKeys(first: MonthKey, last: MonthKey): MonthKey[] {
  const length = getMonthIndex(last) - getMonthIndex(first) + 1;
  return Array.from({ length }, (_, index) => shiftMonthKey(first, index));
}
