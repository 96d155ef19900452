import type { Subject } from './subject';

export const MAX_NAME_LENGTH = 30;

export type SubjectNameError = 'empty' | 'too_long' | 'duplicate';

/**
 * Pasted control characters and lone surrogates, which SQLite cannot store faithfully, become
 * spaces. So does U+FFFD, because import takes it as the sign of a file that is not UTF-8.
 */
export function normalizeSubjectName(name: string): string {
  return name
    .replace(/[\p{Cc}\p{Cs}\uFFFD]+/gu, ' ')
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

/** Format characters, such as a zero-width space, draw nothing by themselves. */
function isNameBlank(name: string): boolean {
  return /^[\s\p{Cf}]*$/u.test(normalizeSubjectName(name));
}

export function validateSubjectName(
  name: string,
  otherActiveSubjects: Subject[],
): SubjectNameError | null {
  if (isNameBlank(name)) return 'empty';
  if (getNameLength(name) > MAX_NAME_LENGTH) return 'too_long';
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
