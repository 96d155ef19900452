import type { Session } from '../session';
import type { Subject } from '../subject';
import { getNameKey } from '../subjectName';
import { DAY_MS, SECOND_MS } from '../time';
import type { RecordProblem } from './importError';

/** Wide enough for any time zone, and narrow enough that no key can add years to the City. */
const MONTH_KEY_TOLERANCE_MS = 62 * DAY_MS;

/** Checks the records of one list in order, remembering those that it has seen. */
export type RecordChecker<Item> = (record: Item) => RecordProblem | null;

export function createSubjectChecker(): RecordChecker<Subject> {
  const activeNameKeys = new Set<string>();
  return (subject) => {
    if (subject.archived) return null;
    const nameKey = getNameKey(subject.name);
    if (activeNameKeys.has(nameKey)) return { kind: 'duplicate_name', name: subject.name };
    activeNameKeys.add(nameKey);
    return null;
  };
}

function isStatusConsistent(session: Session): boolean {
  const { endedAt, failReason } = session;
  switch (session.status) {
    case 'running':
      return true;
    case 'completed':
      return failReason === null && endedAt === session.endsAt;
    case 'abandoned':
      return (
        failReason !== null &&
        endedAt !== null &&
        endedAt >= session.startedAt &&
        endedAt <= session.endsAt
      );
  }
}

export function createSessionChecker(subjects: Subject[], nowMs: number): RecordChecker<Session> {
  const subjectIds = new Set(subjects.map((subject) => subject.id));
  return (session) => {
    if (!subjectIds.has(session.subjectId)) return { kind: 'unknown_subject' };
    if (session.endsAt > nowMs + DAY_MS) return { kind: 'future_end' };
    if (session.endsAt - session.startedAt !== session.plannedSeconds * SECOND_MS) {
      return { kind: 'length_mismatch' };
    }
    if (!isStatusConsistent(session)) return { kind: 'status_mismatch' };
    const monthOffsetMs = session.startedAt - Date.parse(`${session.monthKey}-01`);
    return Math.abs(monthOffsetMs) > MONTH_KEY_TOLERANCE_MS ? { kind: 'month_mismatch' } : null;
  };
}
