import { getMonthKey } from '@/domain/monthKey';
import type { Session } from '@/domain/session';
import type { Subject } from '@/domain/subject';

/** Tuesday 15 September 2026 at 10:00 in the host's time zone. Every test device starts here. */
export const NOW_MS = new Date(2026, 8, 15, 10).getTime();

/** Returns the subject "Math", with id `math`. The id follows `name` unless it is given. */
export function buildSubject(overrides: Partial<Subject> = {}): Subject {
  const { name = 'Math' } = overrides;
  return {
    id: name.toLowerCase().replace(/\W/g, '-'),
    name,
    colorHex: '#5B9BFF',
    sortIndex: 0,
    archived: false,
    createdAt: new Date(2026, 8, 1, 9).getTime(),
    ...overrides,
  };
}

/** Returns 25 completed minutes of `math` from 08:00 today. Dependent fields follow `overrides`. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const {
    startedAt = new Date(2026, 8, 15, 8).getTime(),
    plannedSeconds = 1500,
    status = 'completed',
  } = overrides;
  const endsAt = startedAt + plannedSeconds * 1000;
  return {
    id: `session-${startedAt}`,
    subjectId: 'math',
    plannedSeconds,
    startedAt,
    endsAt,
    endedAt: { running: null, completed: endsAt, abandoned: startedAt + 30_000 }[status],
    status,
    failReason: status === 'abandoned' ? 'left_app' : null,
    lastBackgroundedAt: null,
    monthKey: getMonthKey(startedAt),
    material: 'plain',
    ...overrides,
  };
}

/** Returns active subjects in the order of `names`. */
export function buildSubjects(...names: string[]): Subject[] {
  return names.map((name, sortIndex) => buildSubject({ name, sortIndex }));
}

/** Returns one session at 08:00 on the 10th of each month, such as `2026-08`. */
export function buildMonthlySessions(...monthKeys: string[]): Session[] {
  return monthKeys.map((key) => buildSession({ startedAt: Date.parse(`${key}-10T08:00`) }));
}
