import { updateSettings } from '@/data/settingsRepository';
import {
  deleteSubject,
  insertSubject,
  selectActiveSubjects,
  selectSubjects,
  updateSubject,
} from '@/data/subjectRepository';
import {
  canAddSubject,
  getNextSortIndex,
  getUsableSubjects,
  isSubjectReadOnly,
  type Subject,
} from '@/domain/subject';
import {
  getCompetingSubjects,
  normalizeSubjectName,
  validateSubjectName,
  type SubjectNameError,
} from '@/domain/subjectName';

import { getIsPro } from './createProActions';
import { publishDataChange } from './dataWrites';
import type { ActionContext } from './stores';

export type SubjectDraft = Pick<Subject, 'name' | 'colorHex'>;
export type SubjectResult = 'saved' | 'needs_pro' | SubjectNameError;

/** Each action throws if its write fails. */
export interface SubjectActions {
  addSubject: (draft: SubjectDraft) => SubjectResult;
  editSubject: (subject: Subject, draft: SubjectDraft) => SubjectResult;
  archiveSubject: (subject: Subject) => void;
  unarchiveSubject: (subject: Subject) => SubjectResult;
  removeSubject: (subject: Subject) => void;
  /** Does nothing unless both indexes are those of active subjects that are not read-only. */
  moveSubject: (fromIndex: number, toIndex: number) => void;
}

export function createSubjectActions(context: ActionContext): SubjectActions {
  const { database, clock, createUuid } = context.services;

  function commitChange(write: () => void): 'saved' {
    database.runTransaction(write);
    publishDataChange(context);
    return 'saved';
  }

  /** Returns why a subject with this name cannot join the active subjects, or null if it can. */
  function validateActivation(name: string): SubjectResult | null {
    const activeSubjects = selectActiveSubjects(database);
    // The name comes first, so that the Paywall never opens for a subject that Pro would not admit.
    const nameError = validateSubjectName(name, activeSubjects);
    if (nameError) return nameError;
    return canAddSubject(activeSubjects.length, getIsPro(context)) ? null : 'needs_pro';
  }

  function addSubject({ name, colorHex }: SubjectDraft): SubjectResult {
    return (
      validateActivation(name) ??
      commitChange(() => {
        const id = createUuid();
        insertSubject(database, {
          id,
          name: normalizeSubjectName(name),
          colorHex,
          sortIndex: getNextSortIndex(selectSubjects(database)),
          archived: false,
          createdAt: clock.getSample().wallMs,
        });
        updateSettings(database, { lastSubjectId: id });
      })
    );
  }

  function editSubject(subject: Subject, { name, colorHex }: SubjectDraft): SubjectResult {
    const activeSubjects = selectActiveSubjects(database);
    if (isSubjectReadOnly(subject, activeSubjects, getIsPro(context))) return 'needs_pro';
    return (
      validateSubjectName(name, getCompetingSubjects(subject, activeSubjects)) ??
      commitChange(() =>
        updateSubject(database, { ...subject, name: normalizeSubjectName(name), colorHex }),
      )
    );
  }

  function unarchiveSubject(subject: Subject): SubjectResult {
    return (
      validateActivation(subject.name) ??
      commitChange(() => {
        const sortIndex = getNextSortIndex(selectSubjects(database));
        updateSubject(database, { ...subject, archived: false, sortIndex });
      })
    );
  }

  function moveSubject(fromIndex: number, toIndex: number): void {
    const subjects = selectActiveSubjects(database);
    const usableSubjects = getUsableSubjects(subjects, getIsPro(context));
    if (!usableSubjects[fromIndex] || !usableSubjects[toIndex]) return;
    subjects.splice(toIndex, 0, ...subjects.splice(fromIndex, 1));
    commitChange(() => {
      subjects.forEach((subject, sortIndex) => updateSubject(database, { ...subject, sortIndex }));
    });
  }

  return {
    addSubject,
    editSubject,
    unarchiveSubject,
    moveSubject,
    archiveSubject: (subject) => {
      commitChange(() => updateSubject(database, { ...subject, archived: true }));
    },
    removeSubject: (subject) => {
      commitChange(() => deleteSubject(database, subject.id));
    },
  };
}
