import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { subDays } from 'date-fns/subDays';

import { createRandom, type Random } from '@/domain/createRandom';
import { getDayStart, getMonthKey, listMonthKeys, shiftMonthKey } from '@/domain/monthKey';
import type { Session } from '@/domain/session';
import { SUBJECT_COLORS, type Subject } from '@/domain/subject';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { StudyData } from '@/domain/transfer/exportFile';

export const DATASET_NAMES = [
  'empty',
  'first-week',
  'five-months',
  'two-years',
  'ten-years',
] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

const SUBJECT_DRAFTS = [
  { name: 'Math', colorHex: SUBJECT_COLORS.blue },
  { name: 'Biology', colorHex: SUBJECT_COLORS.teal },
  { name: 'History', colorHex: SUBJECT_COLORS.orange },
];
const LENGTHS_SECONDS = [900, 1500, 1500, 1500, 2700, 2700, 3600];
const GAP_PROBABILITY = 0.08;
const SUBJECT_CHANGE_PROBABILITY = 0.55;
const HEAVY_SESSIONS_PER_MONTH = 300;
const FIVE_MONTH_SESSION_COUNTS = [22, 41, 38, 56];

/** Every session has ended at least this long before the present, so that no break is on offer. */
const LATEST_START_OFFSET_MS = 70 * MINUTE_MS;

function pickItem<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)] as Item;
}

function createUuid(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );
}

/** Spreads `count` start times over `days`, between 08:00 and 22:00 and before the present. */
function spreadStartTimes(days: Date[], count: number, nowMs: number, random: Random): number[] {
  const sessionDays = Array.from({ length: count }, () => pickItem(days, random));
  return days.flatMap((day) => {
    const dayCount = sessionDays.filter((sessionDay) => sessionDay === day).length;
    const endMs = Math.min(new Date(day).setHours(22), nowMs - LATEST_START_OFFSET_MS);
    const morningMs = new Date(day).setHours(8);
    const startMs = endMs > morningMs ? morningMs : day.getTime();
    const intervalMs = Math.max(Math.floor((endMs - startMs) / dayCount), 1);
    return Array.from({ length: dayCount }, (_, index) => startMs + index * intervalMs);
  });
}

/** Returns the days of each of the last `monthCount` months up to the present, oldest first. */
function listMonthDays(monthCount: number, nowMs: number): Date[][] {
  const currentMonthKey = getMonthKey(nowMs);
  return listMonthKeys(shiftMonthKey(currentMonthKey, 1 - monthCount), currentMonthKey).map(
    (key) => {
      const start = getDayStart(key);
      return eachDayOfInterval({ start, end: Math.min(endOfMonth(start).getTime(), nowMs) });
    },
  );
}

function listStartTimes(name: DatasetName, nowMs: number, random: Random): number[] {
  switch (name) {
    case 'empty':
      return [];
    case 'first-week': {
      const days = eachDayOfInterval({ start: subDays(nowMs, 6), end: nowMs });
      return spreadStartTimes(days, 12, nowMs, random);
    }
    case 'five-months':
      return listMonthDays(5, nowMs).flatMap((days, index) => {
        // Last month has two weeks off, which always include one whole calendar week.
        const studyDays = index === 3 ? days.toSpliced(14, 13) : days;
        const count = FIVE_MONTH_SESSION_COUNTS[index] ?? days.length * 2;
        return spreadStartTimes(studyDays, count, nowMs, random);
      });
    case 'two-years':
    case 'ten-years':
      return listMonthDays(name === 'two-years' ? 24 : 120, nowMs).flatMap((days) =>
        spreadStartTimes(days, HEAVY_SESSIONS_PER_MONTH, nowMs, random),
      );
  }
}

function createSession(startedAt: number, subject: Subject, random: Random): Session {
  const plannedSeconds = pickItem(LENGTHS_SECONDS, random);
  const endsAt = startedAt + plannedSeconds * SECOND_MS;
  const isGap = random() < GAP_PROBABILITY;
  return {
    id: createUuid(random),
    subjectId: subject.id,
    plannedSeconds,
    startedAt,
    endsAt,
    endedAt: isGap ? startedAt + 5 * MINUTE_MS : endsAt,
    status: isGap ? 'abandoned' : 'completed',
    failReason: isGap ? 'left_app' : null,
    lastBackgroundedAt: null,
    monthKey: getMonthKey(startedAt),
    material: 'plain',
  };
}

/** Returns the same data for the same name and time. */
export function createDataset(name: DatasetName, nowMs: number): StudyData {
  const random = createRandom(name);
  const startTimes = listStartTimes(name, nowMs, random);
  const [createdAt] = startTimes;
  if (createdAt === undefined) return { subjects: [], sessions: [] };

  const subjects = SUBJECT_DRAFTS.map((draft, sortIndex): Subject => {
    return { ...draft, id: createUuid(random), sortIndex, archived: false, createdAt };
  });
  let subject = pickItem(subjects, random);
  const sessions = startTimes.map((startedAt) => {
    if (random() < SUBJECT_CHANGE_PROBABILITY) subject = pickItem(subjects, random);
    return createSession(startedAt, subject, random);
  });
  return { subjects, sessions };
}
