import type { MonthKey } from '@/domain/monthKey';
import type { FinishedSession, Session, SessionOutcome } from '@/domain/session';

import type { Database } from './Database';

const SELECT_SESSIONS = `
  SELECT id, subject_id AS subjectId, planned_seconds AS plannedSeconds, started_at AS startedAt,
    ends_at AS endsAt, ended_at AS endedAt, status, fail_reason AS failReason,
    last_backgrounded_at AS lastBackgroundedAt, month_key AS monthKey, material
  FROM sessions`;

/** At 11 parameters a row, this stays far below SQLite's limit of 32,766 a statement. */
const INSERT_BATCH_SIZE = 250;

export function selectAllSessions(database: Database): Session[] {
  return database.query<Session>(`${SELECT_SESSIONS} ORDER BY month_key, started_at, rowid`);
}

export function selectRunningSession(database: Database): Session | undefined {
  return database.query<Session>(`${SELECT_SESSIONS} WHERE status = 'running'`)[0];
}

/** By insertion order: after a clock or time zone change, an older session can have a later date. */
export function selectLatestSession(database: Database): Session | undefined {
  return database.query<Session>(`${SELECT_SESSIONS} ORDER BY rowid DESC LIMIT 1`)[0];
}

export function selectSessionIds(database: Database): Set<string> {
  return new Set(database.query<{ id: string }>('SELECT id FROM sessions').map((row) => row.id));
}

/** Returns a month's blocks and gaps, bottom first. */
export function selectMonthSessions(database: Database, monthKey: MonthKey): FinishedSession[] {
  return database.query<FinishedSession>(
    `SELECT sessions.id, subject_id AS subjectId, color_hex AS colorHex,
       planned_seconds AS plannedSeconds, started_at AS startedAt, status, month_key AS monthKey,
       material
     FROM sessions JOIN subjects ON subjects.id = subject_id
     WHERE month_key = ? AND status <> 'running'
     ORDER BY started_at, sessions.rowid`,
    [monthKey],
  );
}

/** Returns whether a completed session of `monthKey` started in `[startMs, endMs)`. */
export function hasBlockBetween(
  database: Database,
  monthKey: MonthKey,
  startMs: number,
  endMs: number,
): boolean {
  const rows = database.query(
    `SELECT 1 FROM sessions
     WHERE month_key = ? AND started_at >= ? AND started_at < ? AND status = 'completed' LIMIT 1`,
    [monthKey, startMs, endMs],
  );
  return rows.length > 0;
}

export function hasSubjectSessions(database: Database, subjectId: string): boolean {
  const rows = database.query('SELECT 1 FROM sessions WHERE subject_id = ? LIMIT 1', [subjectId]);
  return rows.length > 0;
}

/** Returns when the first subject or session was created. */
export function selectFirstActivityAt(database: Database): number | null {
  const [row] = database.query<{ time: number | null }>(
    `SELECT min(time) AS time FROM (
       SELECT min(created_at) AS time FROM subjects
       UNION ALL
       SELECT min(started_at) FROM sessions WHERE month_key = (SELECT min(month_key) FROM sessions)
     )`,
  );
  return row?.time ?? null;
}

export function insertSessions(database: Database, sessions: Session[]): void {
  for (let offset = 0; offset < sessions.length; offset += INSERT_BATCH_SIZE) {
    const batch = sessions.slice(offset, offset + INSERT_BATCH_SIZE);
    database.run(
      `INSERT INTO sessions (id, subject_id, planned_seconds, started_at, ends_at, ended_at, status,
         fail_reason, last_backgrounded_at, month_key, material)
       VALUES ${batch.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
      batch.flatMap((session) => [
        session.id,
        session.subjectId,
        session.plannedSeconds,
        session.startedAt,
        session.endsAt,
        session.endedAt,
        session.status,
        session.failReason,
        session.lastBackgroundedAt,
        session.monthKey,
        session.material,
      ]),
    );
  }
}

export function updateLastBackgroundedAt(database: Database, session: Session): void {
  database.run("UPDATE sessions SET last_backgrounded_at = ? WHERE id = ? AND status = 'running'", [
    session.lastBackgroundedAt,
    session.id,
  ]);
}

/** One statement, so the status and the month's totals commit together. A final row is left alone. */
export function finishSession(
  database: Database,
  sessionId: string,
  outcome: SessionOutcome,
): void {
  database.run(
    `UPDATE sessions SET status = ?, fail_reason = ?, ended_at = ?
     WHERE id = ? AND status = 'running'`,
    [outcome.status, outcome.failReason, outcome.endedAt, sessionId],
  );
}
