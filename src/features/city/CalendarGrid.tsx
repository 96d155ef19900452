import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mixColors } from '@/components/colorMath';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import type { MonthDay } from '@/domain/monthDays';
import { getDayStart, type MonthKey } from '@/domain/monthKey';
import { formatNumber, formatShortHours, formatWeekday } from '@/i18n/format';
import { WEEK_STARTS_ON } from '@/i18n/locale';
import { strings } from '@/i18n/strings';

const DAYS_PER_WEEK = 7;
/** The share of the primary colour at each level. The step to 1 skips the tones that no text suits. */
const SHADE_RATIOS = [0, 0.18, 0.34, 0.5, 1];
/** Seven columns share the width. Each day has a spoken label, and its list below scales in full. */
const MAX_FONT_SCALE = 1.2;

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
  const styles = useStyles();
  const { colors } = useTheme();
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
      {days.map((day) => {
        const { dayOfMonth, completedSeconds } = day;
        const level = Math.ceil(((SHADE_RATIOS.length - 1) * completedSeconds) / maxSeconds);
        const shadeRatio = SHADE_RATIOS[level] ?? 0;
        const textColor = shadeRatio === 1 ? 'onPrimary' : 'text';
        const isSelected = day === selectedDay;
        return (
          <Touchable
            key={dayOfMonth}
            role="radio"
            aria-checked={isSelected}
            aria-label={strings.city.spokenDay(getDayStart(monthKey, dayOfMonth), completedSeconds)}
            onPress={() => onSelect(dayOfMonth)}
            style={[styles.cell, styles.day, isSelected && styles.selectedDay]}
          >
            <View
              style={[
                styles.tile,
                { backgroundColor: mixColors(colors.surface, colors.primary, shadeRatio) },
              ]}
            >
              <Text
                variant="label"
                color={level === 0 ? 'textSecondary' : textColor}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatNumber(dayOfMonth)}
              </Text>
              <Text variant="small" color={textColor} numberOfLines={1} allowFontScaling={false}>
                {level > 0 ? formatShortHours(completedSeconds) : ' '}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Seven touch targets need 308 points, which is more than the screen margins leave on a small phone.
  grid: {
    alignSelf: 'center',
    width: '102%',
    minWidth: 310,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  cell: { width: '14.28%' },
  weekday: { paddingBottom: spacing.xs },
  day: {
    height: 54,
    padding: 1,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedDay: { borderColor: colors.text },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md - 3 },
}));
