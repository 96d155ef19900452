import { THEMES } from '@/components/theme';
import { sumSeconds, type SubjectTotal } from '@/domain/city';
import { getNameLength } from '@/domain/subjectName';
import { strings } from '@/i18n/strings';

const MAX_SUBJECT_COUNT = 6;
/** A longer name does not fit a third of the frame's width. */
const MAX_SHORT_NAME_LENGTH = 11;

export const LEGEND_ROW_HEIGHT = 36;

export interface PosterLegend {
  entries: SubjectTotal[];
  columnCount: number;
  height: number;
}

/** Lists the six most studied subjects, and the rest as one entry. */
export function createPosterLegend(totals: SubjectTotal[]): PosterLegend {
  const entries = totals.slice(0, MAX_SUBJECT_COUNT);
  if (totals.length > MAX_SUBJECT_COUNT) {
    entries.push({
      subjectId: 'other',
      name: strings.share.otherSubjects,
      colorHex: THEMES.dark.colors.textSecondary,
      completedSeconds: sumSeconds(totals.slice(MAX_SUBJECT_COUNT)),
    });
  }
  const hasLongName = entries.some(({ name }) => getNameLength(name) > MAX_SHORT_NAME_LENGTH);
  const longNameColumnCount = entries.length <= 3 ? 1 : 2;
  const columnCount = hasLongName ? longNameColumnCount : 3;
  return {
    entries,
    columnCount,
    height: Math.ceil(entries.length / columnCount) * LEGEND_ROW_HEIGHT,
  };
}
