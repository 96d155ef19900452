import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mixColors } from '@/components/colorMath';
import { Text } from '@/components/Text';
import { radius } from '@/components/theme';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import type { MonthDay } from '@/domain/monthDays';
import { getDayStart, type MonthKey } from '@/domain/monthKey';
import { formatNumber, formatShortHours } from '@/i18n/format';
import { strings } from '@/i18n/strings';

export const COLUMN_WIDTH = '14.28%';
/** Seven columns share the width. Each day has a spoken label, and its list below scales in full. */
export const MAX_FONT_SCALE = 1.2;

/** The share of the primary colour at each level. The step to 1 skips the tones that no text suits. */
const SHADE_RATIOS = [0, 0.18, 0.34, 0.5, 1];

interface CalendarDayProps {
  monthKey: MonthKey;
  day: MonthDay;
  /** The total of the month's longest day. */
  maxSeconds: number;
  isSelected: boolean;
  onSelect: (dayOfMonth: number) => void;
}

export function CalendarDay({
  monthKey,
  day,
  maxSeconds,
  isSelected,
  onSelect,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { dayOfMonth, completedSeconds } = day;
  const level = Math.ceil(((SHADE_RATIOS.length - 1) * completedSeconds) / maxSeconds);
  const shadeRatio = SHADE_RATIOS[level] ?? 0;
  const textColor = shadeRatio === 1 ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={strings.city.spokenDay(getDayStart(monthKey, dayOfMonth), completedSeconds)}
      onPress={() => onSelect(dayOfMonth)}
      style={[styles.day, isSelected && styles.selectedDay]}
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
        {level > 0 && (
          <Text variant="small" color={textColor} numberOfLines={1} allowFontScaling={false}>
            {formatShortHours(completedSeconds)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  day: {
    width: COLUMN_WIDTH,
    height: 54,
    padding: 1,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedDay: { borderColor: colors.text },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md - 3 },
}));
