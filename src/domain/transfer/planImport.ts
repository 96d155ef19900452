import { getNextSortIndex, type Subject } from '../subject';
import { getNameKey } from '../subjectName';
import type { StudyData } from './exportFile';

export interface StoredData {
  subjects: Subject[];
  sessionIds: Set<string>;
}

function findStoredSubject(fileSubject: Subject, storedSubjects: Subject[]): Subject | undefined {
  const subjectWithSameId = storedSubjects.find((stored) => stored.id === fileSubject.id);
  if (subjectWithSameId || fileSubject.archived) return subjectWithSameId;
  const nameKey = getNameKey(fileSubject.name);
  return storedSubjects.find((stored) => !stored.archived && getNameKey(stored.name) === nameKey);
}

/** Returns the rows to insert. An import never changes or deletes a stored row. */
export function planImport(file: StudyData, stored: StoredData): StudyData {
  const finishedSessions = file.sessions.filter((session) => session.status !== 'running');
  const newSessions = finishedSessions.filter((session) => !stored.sessionIds.has(session.id));
  const subjectIdsWithSessions = new Set(finishedSessions.map((session) => session.subjectId));
  const subjectIdsWithNewSessions = new Set(newSessions.map((session) => session.subjectId));
  const firstFreeSortIndex = getNextSortIndex(stored.subjects);

  const storedIdByFileId = new Map<string, string>();
  const newSubjects: Subject[] = [];
  for (const subject of file.subjects) {
    const storedSubject = findStoredSubject(subject, stored.subjects);
    // An earlier import merged this subject into one that has since been renamed or archived.
    const isAlreadyMerged =
      subjectIdsWithSessions.has(subject.id) && !subjectIdsWithNewSessions.has(subject.id);
    if (storedSubject) {
      storedIdByFileId.set(subject.id, storedSubject.id);
    } else if (!isAlreadyMerged) {
      newSubjects.push({ ...subject, sortIndex: firstFreeSortIndex + subject.sortIndex });
    }
  }

  return {
    subjects: newSubjects,
    sessions: newSessions.map((session) => ({
      ...session,
      subjectId: storedIdByFileId.get(session.subjectId) ?? session.subjectId,
    })),
  };
}
