import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { ColorDot } from '@/components/ColorDot';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { useTheme } from '@/components/themeContext';
import { sumSeconds } from '@/domain/city';
import type { MonthKey } from '@/domain/monthKey';
import { formatHours } from '@/i18n/format';
import { useSubjectTotals } from '@/state/historyQueries';

interface SubjectBreakdownProps {
  monthKey: MonthKey;
  totalSeconds: number;
}

/** Hours by subject as a stacked bar, and a legend in the same order. */
export function SubjectBreakdown({ monthKey, totalSeconds }: SubjectBreakdownProps): ReactElement {
  const { colors } = useTheme();
  const totals = useSubjectTotals(monthKey, monthKey);
  const getPercent = (seconds: number): string => `${(100 * seconds) / totalSeconds}%`;

  return (
    <View style={styles.breakdown}>
      <View aria-hidden style={styles.bar}>
        <Svg width="100%" height="100%">
          {totals.map((total, index) => (
            // The stroke parts the segments; its top and bottom lie outside the bar.
            <Rect
              key={total.subjectId}
              x={getPercent(sumSeconds(totals.slice(0, index)))}
              y="-50%"
              width="200%"
              height="200%"
              fill={total.colorHex}
              stroke={colors.surface}
              strokeWidth={index === 0 ? 0 : 2}
            />
          ))}
        </Svg>
      </View>
      {totals.map(({ subjectId, name, colorHex, completedSeconds }) => (
        <View key={subjectId} accessible style={styles.legendRow}>
          <ColorDot colorHex={colorHex} />
          <Text numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text color="textSecondary">{formatHours(completedSeconds)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: spacing.xs },
  bar: { height: 12, marginBottom: spacing.xs + 2, borderRadius: radius.pill, overflow: 'hidden' },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
