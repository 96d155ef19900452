import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import type { MonthKey } from '@/domain/monthKey';
import { WEEK_STARTS_ON } from '@/i18n/locale';
import { strings } from '@/i18n/strings';
import { useMonthWeeks } from '@/state/historyQueries';

const CHART_HEIGHT = 36;
const MIN_BAR_HEIGHT = 6;
/** Up to six columns share the card's width. Each has a spoken label. */
const MAX_FONT_SCALE = 1.2;

export function WeekChart({ monthKey }: { monthKey: MonthKey }): ReactElement {
  const styles = useStyles();
  const weeks = useMonthWeeks(monthKey, WEEK_STARTS_ON);
  const maxSeconds = Math.max(...weeks.map((week) => week.completedSeconds), 1);

  return (
    <View style={styles.chart}>
      {weeks.map(({ startMs, days, completedSeconds, isFlagged }) => {
        const firstDay = days[0]?.dayOfMonth ?? 1;
        const range = strings.city.weekRange(firstDay, firstDay + days.length - 1);
        const height = Math.max((CHART_HEIGHT * completedSeconds) / maxSeconds, MIN_BAR_HEIGHT);
        return (
          <View
            key={startMs}
            accessible
            role="img"
            aria-label={strings.city.spokenWeek(range, completedSeconds, isFlagged)}
            style={styles.week}
          >
            {isFlagged ? (
              <View style={styles.flag}>
                <Text variant="small" color="textSecondary" isCentered allowFontScaling={false}>
                  {strings.city.flaggedWeek}
                </Text>
              </View>
            ) : (
              <View style={completedSeconds > 0 ? [styles.bar, { height }] : styles.emptyBar} />
            )}
            <Text
              variant="small"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {range}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs + 1 },
  week: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: radius.sm - 2, backgroundColor: colors.primary, opacity: 0.78 },
  emptyBar: { height: 3, borderRadius: radius.pill, backgroundColor: colors.border },
  flag: {
    height: CHART_HEIGHT,
    justifyContent: 'center',
    borderRadius: radius.sm - 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
}));
