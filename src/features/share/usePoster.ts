import { sumSeconds } from '@/domain/city';
import type { ShareRange } from '@/domain/shareImage';
import { strings } from '@/i18n/strings';
import {
  useCityMonths,
  useMonthColorTotals,
  useSessionsByMonth,
  useSubjectTotals,
} from '@/state/historyQueries';
import { useCurrentMonthKey } from '@/state/storeHooks';

import { createDenseSkyline } from './createDenseSkyline';
import { createPosterLegend, LEGEND_ROW_HEIGHT, type PosterLegend } from './posterLegend';
import {
  createDetailedSkyline,
  MAX_DETAILED_MONTH_COUNT,
  type PosterSkyline,
} from './posterSkyline';

/** The poster is laid out in this space, and scaled for the preview and for each export. */
export const POSTER = { width: 360, height: 640, margin: 28, skylineTop: 150, legendBottom: 596 };

export interface Poster {
  period: string;
  completedSeconds: number;
  skyline: PosterSkyline;
  legend: PosterLegend;
}

export function usePoster(range: ShareRange): Poster {
  const currentMonthKey = useCurrentMonthKey();
  const months = useCityMonths().filter((month) =>
    range === 'all' ? !month.isLocked : month.monthKey === currentMonthKey,
  );
  const first = months[0]?.monthKey ?? currentMonthKey;
  const last = months.at(-1)?.monthKey ?? currentMonthKey;
  const isDetailed = months.length <= MAX_DETAILED_MONTH_COUNT;

  const legend = createPosterLegend(useSubjectTotals(first, last));
  const blocksByMonth = useSessionsByMonth(isDetailed ? months.map((month) => month.monthKey) : []);
  const colorTotals = useMonthColorTotals(first, last);

  const { width, margin, skylineTop, legendBottom } = POSTER;
  const skylineBottom = legendBottom - Math.max(legend.height, LEGEND_ROW_HEIGHT) - 22;
  const area = {
    x: margin,
    y: skylineTop,
    width: width - 2 * margin,
    height: skylineBottom - skylineTop,
  };

  return {
    period: strings.share.period(first, last),
    completedSeconds: sumSeconds(months),
    legend,
    skyline: isDetailed
      ? createDetailedSkyline(months, blocksByMonth, area)
      : createDenseSkyline(months, colorTotals, area),
  };
}
