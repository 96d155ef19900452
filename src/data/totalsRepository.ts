import type { MonthTotals, SubjectTotal } from '@/domain/city';
import type { MonthKey } from '@/domain/monthKey';

import type { Database } from './Database';

export interface MonthRange {
  first: MonthKey;
  last: MonthKey;
}

export interface MonthColorTotal {
  monthKey: MonthKey;
  colorHex: string;
  completedSeconds: number;
}

export const ALL_MONTHS: MonthRange = { first: '0000-01', last: '9999-12' };

/** Returns the months that have a finished session, oldest first. */
export function selectMonthTotals(database: Database): MonthTotals[] {
  return database.query<MonthTotals>(
    `SELECT month_key AS monthKey, sum(completed_seconds) AS completedSeconds,
       sum(block_count) AS blockCount, sum(gap_count) AS gapCount
     FROM month_totals GROUP BY month_key ORDER BY month_key`,
  );
}

/** Returns the subjects that have a block in `range`, the most studied first. */
export function selectSubjectTotals(database: Database, range: MonthRange): SubjectTotal[] {
  return database.query<SubjectTotal>(
    `SELECT subject_id AS subjectId, name, color_hex AS colorHex,
       sum(completed_seconds) AS completedSeconds
     FROM month_totals JOIN subjects ON subjects.id = subject_id
     WHERE month_key BETWEEN ? AND ? AND block_count > 0
     GROUP BY subject_id ORDER BY completedSeconds DESC, sort_index`,
    [range.first, range.last],
  );
}

export function selectMonthColorTotals(database: Database, range: MonthRange): MonthColorTotal[] {
  return database.query<MonthColorTotal>(
    `SELECT month_key AS monthKey, color_hex AS colorHex, completed_seconds AS completedSeconds
     FROM month_totals JOIN subjects ON subjects.id = subject_id
     WHERE month_key BETWEEN ? AND ? AND block_count > 0
     ORDER BY month_key, sort_index`,
    [range.first, range.last],
  );
}
