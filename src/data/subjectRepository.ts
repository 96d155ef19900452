import type { Subject } from '@/domain/subject';

import type { Database } from './Database';

type SubjectRow = Omit<Subject, 'archived'> & { archived: 0 | 1 };

/** Returns active and archived subjects in the user's order. */
export function selectSubjects(database: Database): Subject[] {
  return database
    .query<SubjectRow>(
      `SELECT id, name, color_hex AS colorHex, sort_index AS sortIndex, archived,
         created_at AS createdAt
       FROM subjects ORDER BY sort_index, rowid`,
    )
    .map((row) => ({ ...row, archived: row.archived === 1 }));
}

export function selectActiveSubjects(database: Database): Subject[] {
  return selectSubjects(database).filter((subject) => !subject.archived);
}

export function insertSubject(database: Database, subject: Subject): void {
  const { id, name, colorHex, sortIndex, archived, createdAt } = subject;
  database.run(
    `INSERT INTO subjects (id, name, color_hex, sort_index, archived, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, name, colorHex, sortIndex, Number(archived), createdAt],
  );
}

export function updateSubject(database: Database, subject: Subject): void {
  const { id, name, colorHex, sortIndex, archived } = subject;
  database.run(
    'UPDATE subjects SET name = ?, color_hex = ?, sort_index = ?, archived = ? WHERE id = ?',
    [name, colorHex, sortIndex, Number(archived), id],
  );
}

/** Throws if the subject has sessions, by their foreign key. */
export function deleteSubject(database: Database, subjectId: string): void {
  database.run('DELETE FROM subjects WHERE id = ?', [subjectId]);
}
