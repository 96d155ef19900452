import { hasSubjectSessions } from '@/data/sessionRepository';
import { selectActiveSubjects, selectSubjects } from '@/data/subjectRepository';
import { ALL_MONTHS, selectSubjectTotals } from '@/data/totalsRepository';
import type { Subject } from '@/domain/subject';

import { useQuery } from './useQuery';

export function useSubjects(): Subject[] {
  return useQuery(selectSubjects);
}

export function useActiveSubjects(): Subject[] {
  return useQuery(selectActiveSubjects);
}

export function useHasSubjectSessions(subjectId: string): boolean {
  return useQuery((database) => hasSubjectSessions(database, subjectId));
}

/** Returns completed seconds by subject id, over all months, including the locked ones. */
export function useSubjectSeconds(): Map<string, number> {
  const totals = useQuery((database) => selectSubjectTotals(database, ALL_MONTHS));
  return new Map(totals.map((total) => [total.subjectId, total.completedSeconds]));
}
