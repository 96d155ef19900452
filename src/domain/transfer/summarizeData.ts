import type { StudyData } from './exportFile';

export interface DataSummary {
  subjectCount: number;
  blockCount: number;
  gapCount: number;
  monthCount: number;
}

export function summarizeData({ subjects, sessions }: StudyData): DataSummary {
  const finishedSessions = sessions.filter((session) => session.status !== 'running');
  const blockCount = finishedSessions.filter((session) => session.status === 'completed').length;
  return {
    subjectCount: subjects.length,
    blockCount,
    gapCount: finishedSessions.length - blockCount,
    monthCount: new Set(finishedSessions.map((session) => session.monthKey)).size,
  };
}
