import type { Subject } from './subject';

export const MAX_NAME_LENGTH = 30;

export type SubjectNameError = 'empty' | 'too_long' | 'duplicate';

/** Pasted line breaks and other control characters become spaces; SQLite ends text at a NUL. */
export function normalizeSubjectName(name: string): string {
  return name
    .replace(/\p{Cc}+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Counts code points, as SQLite's `length()` does. */
export function getNameLength(name: string): number {
  return Array.from(normalizeSubjectName(name)).length;
}

/** Equal keys mean equal names. The round trip through upper case also folds `ß` and final sigma. */
export function getNameKey(name: string): string {
  return normalizeSubjectName(name).toLowerCase().toUpperCase().normalize('NFC');
}

export function validateSubjectName(
  name: string,
  otherActiveSubjects: Subject[],
): SubjectNameError | null {
  const length = getNameLength(name);
  if (length === 0) return 'empty';
  if (length > MAX_NAME_LENGTH) return 'too_long';
  const key = getNameKey(name);
  return otherActiveSubjects.some((other) => getNameKey(other.name) === key) ? 'duplicate' : null;
}

/** Returns the subjects whose names `subject` may not take. An archived subject may take any. */
export function getCompetingSubjects(
  subject: Subject | undefined,
  activeSubjects: Subject[],
): Subject[] {
  return subject?.archived ? [] : activeSubjects.filter((other) => other.id !== subject?.id);
}
