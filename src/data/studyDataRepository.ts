import type { StudyData } from '@/domain/transfer/exportFile';

import type { Database } from './Database';
import { insertSessions, selectAllSessions } from './sessionRepository';
import { insertDefaultSettings } from './settingsRepository';
import { insertSubject, selectSubjects } from './subjectRepository';

export function selectStudyData(database: Database): StudyData {
  return { subjects: selectSubjects(database), sessions: selectAllSessions(database) };
}

export function insertStudyData(database: Database, data: StudyData): void {
  database.runTransaction(() => {
    data.subjects.forEach((subject) => insertSubject(database, subject));
    insertSessions(database, data.sessions);
  });
}

/** Deletes subjects, sessions and settings. The entitlement belongs to the store account and stays. */
export function deleteStudyData(database: Database, newInstallId: string): void {
  database.runTransaction(() => {
    database.execute('DELETE FROM settings; DELETE FROM sessions; DELETE FROM subjects');
    insertDefaultSettings(database, newInstallId);
  });
}

/** `secure_delete` overwrites deleted rows in the main file, but the WAL keeps them until this. */
export function truncateWriteAheadLog(database: Database): void {
  database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
