import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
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

export function shiftMonthKey(monthKey: MonthKey, monthCount: number): MonthKey {
  return getMonthKey(addMonths(getDayStart(monthKey), monthCount));
}

function getMonthDistance(from: MonthKey, to: MonthKey): number {
  return differenceInCalendarMonths(getDayStart(to), getDayStart(from));
}

/** Returns every month from `first` to `last`, inclusive. */
export function listMonthKeys(first: MonthKey, last: MonthKey): MonthKey[] {
  return Array.from({ length: getMonthDistance(first, last) + 1 }, (_, index) =>
    shiftMonthKey(first, index),
  );
}
