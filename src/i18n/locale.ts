import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '@/domain/monthWeeks';

const [calendar] = getCalendars();
const MONDAY = 2;

export const LOCALE = getLocales()[0].languageTag;
export const USES_24_HOUR_CLOCK = calendar.uses24hourClock;

/** expo-localization counts weekdays from 1 for Sunday. */
export const WEEK_STARTS_ON = ((calendar.firstWeekday ?? MONDAY) - 1) as Weekday;
