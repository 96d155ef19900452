import { SUBJECT_COLORS } from '@/domain/subject';

/** A Wednesday. The browser's time zone is UTC, so every date in these tests is also local. */
export const NOW = new Date('2026-10-21T16:30:00Z');

const MINUTE_MS = 60_000;
const LENGTHS_MINUTES = [25, 45, 25, 60, 15, 45, 25];

const SUBJECT_NAMES = [
  'Math',
  'Biology',
  'History',
  'Spanish',
  'Physics',
  'Music',
  'Chemistry',
  'Economics',
  'Art',
  'Law',
  'Geography',
  'Latin',
];

/** Each has 30 characters, the most that a name may have. */
export const LONG_NAMES = [
  'Macroeconomics & World Markets',
  'Wahrscheinlichkeitsrechnung II',
  'Modern Mediterranean Mythology',
];

const { blue, teal, orange, ...otherColors } = SUBJECT_COLORS;
const COLORS = [blue, teal, orange, ...Object.values(otherColors).reverse()];

function createUuid(prefix, index) {
  return `${prefix}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createSubjects(count, overrides = {}) {
  return SUBJECT_NAMES.slice(0, count).map((name, index) => ({
    id: createUuid('aaaaaaaa', index),
    name,
    colorHex: COLORS[index],
    sortIndex: index,
    archived: false,
    createdAt: Date.UTC(2026, 9, 1),
    ...overrides,
  }));
}

/**
 * Returns `count` sessions spread over the first 20 days of the month `monthsAgo` before `NOW`.
 * `isGap` and `getMaterial` receive the index of the session.
 */
export function createSessions(
  subjects,
  count,
  { monthsAgo = 0, isGap = (_index) => false, getMaterial = (_index) => 'plain' } = {},
) {
  return Array.from({ length: count }, (_, index) => {
    const startMinute = 9 * 60 + Math.floor((index * 20 * 24 * 60) / count);
    const startedAt = Date.UTC(2026, 9 - monthsAgo, 1, 0, startMinute);
    const minutes = LENGTHS_MINUTES[(index + monthsAgo) % LENGTHS_MINUTES.length];
    const endsAt = startedAt + minutes * MINUTE_MS;
    return {
      id: createUuid(String(monthsAgo).padStart(8, '0'), index),
      subjectId: subjects[(Math.floor(index * 0.7) + monthsAgo) % subjects.length].id,
      plannedSeconds: minutes * 60,
      startedAt,
      endsAt,
      endedAt: isGap(index) ? startedAt + 5 * MINUTE_MS : endsAt,
      status: isGap(index) ? 'abandoned' : 'completed',
      failReason: isGap(index) ? 'left_app' : null,
      lastBackgroundedAt: null,
      monthKey: new Date(startedAt).toISOString().slice(0, 7),
      material: getMaterial(index),
    };
  });
}

/** Returns subjects with `sessionCount` sessions in one month. */
export function createMonthData(sessionCount, { subjectCount = 3, ...options } = {}) {
  const subjects = createSubjects(subjectCount);
  return { subjects, sessions: createSessions(subjects, sessionCount, options) };
}

/** Returns subjects with sessions in consecutive months. The last count is the current month's. */
export function createCityData(sessionCounts, { subjectCount = 3 } = {}) {
  const subjects = createSubjects(subjectCount);
  const sessions = sessionCounts.flatMap((count, index) =>
    createSessions(subjects, count, {
      monthsAgo: sessionCounts.length - 1 - index,
      isGap: (sessionIndex) => sessionIndex % 13 === 8,
    }),
  );
  return { subjects, sessions };
}

/** Returns a session count for each month, uneven as a real history is. */
export function listSessionCounts(monthCount) {
  return Array.from({ length: monthCount }, (_, index) => 18 + ((index * 37) % 53));
}

/** Returns the text of an export file that holds `data`. */
export function createExportText({ subjects, sessions }, overrides = {}) {
  const file = { format: 'storey-export', version: 1, subjects, sessions, ...overrides };
  return JSON.stringify(file, (key, value) =>
    key.endsWith('At') && value !== null ? new Date(value).toISOString() : value,
  );
}
