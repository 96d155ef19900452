export interface Subject {
  id: string;
  name: string;
  colorHex: string;
  sortIndex: number;
  archived: boolean;
  createdAt: number;
}

export const SUBJECT_COLORS = {
  blue: '#5B9BFF',
  sky: '#4CC9F0',
  teal: '#2DD4BF',
  green: '#5FD68A',
  lime: '#B5E05A',
  yellow: '#FFD45E',
  orange: '#FFA351',
  coral: '#FF8573',
  pink: '#FF8FC0',
  magenta: '#DE7BF0',
  violet: '#9F8BFF',
  sand: '#D9BC96',
} as const;

export type SubjectColorName = keyof typeof SUBJECT_COLORS;

export const FREE_SUBJECT_LIMIT = 3;

export function canAddSubject(activeSubjectCount: number, isPro: boolean): boolean {
  return isPro || activeSubjectCount < FREE_SUBJECT_LIMIT;
}

/** Returns the subjects that can be started, edited and moved. The rest are read-only. */
export function getUsableSubjects(activeSubjects: Subject[], isPro: boolean): Subject[] {
  return isPro ? activeSubjects : activeSubjects.slice(0, FREE_SUBJECT_LIMIT);
}

export function isSubjectReadOnly(
  subject: Subject,
  activeSubjects: Subject[],
  isPro: boolean,
): boolean {
  const usableSubjects = getUsableSubjects(activeSubjects, isPro);
  return !subject.archived && !usableSubjects.some((usable) => usable.id === subject.id);
}

export function getNextSortIndex(subjects: Subject[]): number {
  return subjects.reduce((next, subject) => Math.max(next, subject.sortIndex + 1), 0);
}

/** Returns the last-used subject, or the first if that one is gone or read-only. */
export function getSelectedSubject(
  activeSubjects: Subject[],
  lastSubjectId: string | null,
  isPro: boolean,
): Subject | undefined {
  const usableSubjects = getUsableSubjects(activeSubjects, isPro);
  return usableSubjects.find((subject) => subject.id === lastSubjectId) ?? usableSubjects[0];
}

export function getFirstUnusedColor(subjects: Subject[]): string {
  const usedColors = new Set(subjects.map((subject) => subject.colorHex));
  return (
    Object.values(SUBJECT_COLORS).find((colorHex) => !usedColors.has(colorHex)) ??
    SUBJECT_COLORS.blue
  );
}
