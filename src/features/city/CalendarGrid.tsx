import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import type { MonthDay } from '@/domain/monthDays';
import { getDayStart, type MonthKey } from '@/domain/monthKey';
import { formatWeekday } from '@/i18n/format';
import { WEEK_STARTS_ON } from '@/i18n/locale';
import { strings } from '@/i18n/strings';

import { CalendarDay, COLUMN_WIDTH, MAX_FONT_SCALE } from './CalendarDay';

const DAYS_PER_WEEK = 7;

interface CalendarGridProps {
  monthKey: MonthKey;
  days: MonthDay[];
  selectedDay: MonthDay | undefined;
  onSelect: (dayOfMonth: number) => void;
}

export function CalendarGrid({
  monthKey,
  days,
  selectedDay,
  onSelect,
}: CalendarGridProps): ReactElement {
  const blankCount =
    (getDayStart(monthKey).getDay() - WEEK_STARTS_ON + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const maxSeconds = Math.max(...days.map((day) => day.completedSeconds), 1);

  return (
    <View role="radiogroup" aria-label={strings.city.calendar} style={styles.grid}>
      {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
        <View key={`weekday ${index}`} aria-hidden style={[styles.cell, styles.weekday]}>
          <Text
            variant="overline"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatWeekday(getDayStart(monthKey, 1 - blankCount + index))}
          </Text>
        </View>
      ))}
      {Array.from({ length: blankCount }, (_, index) => (
        <View key={`blank ${index}`} style={styles.cell} />
      ))}
      {days.map((day) => (
        <CalendarDay
          key={day.dayOfMonth}
          monthKey={monthKey}
          day={day}
          maxSeconds={maxSeconds}
          isSelected={day === selectedDay}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need 308 points, which is more than the screen margins leave on a small phone.
  grid: {
    alignSelf: 'center',
    width: '102%',
    minWidth: 310,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  cell: { width: COLUMN_WIDTH },
  weekday: { paddingBottom: spacing.xs },
});
