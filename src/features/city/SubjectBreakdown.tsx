import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ColorDot } from '@/components/ColorDot';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { sumSeconds } from '@/domain/city';
import type { MonthKey } from '@/domain/monthKey';
import { formatHours } from '@/i18n/format';
import { useSubjectTotals } from '@/state/historyQueries';

const BAR_LENGTH = 320;
const SEAM_LENGTH = 2;

/** Hours by subject as a stacked bar, and a legend in the same order. */
export function SubjectBreakdown({ monthKey }: { monthKey: MonthKey }): ReactElement {
  const totals = useSubjectTotals(monthKey, monthKey);
  const totalSeconds = sumSeconds(totals);

  function getSegmentPath(index: number): string {
    const start = (BAR_LENGTH * sumSeconds(totals.slice(0, index))) / totalSeconds;
    const end = (BAR_LENGTH * sumSeconds(totals.slice(0, index + 1))) / totalSeconds;
    const seam = index === 0 ? 0 : Math.min(SEAM_LENGTH, (end - start) / 2);
    return `M${start + seam} 0H${end}V1H${start + seam}z`;
  }

  return (
    <View style={styles.breakdown}>
      <View aria-hidden style={styles.bar}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${BAR_LENGTH} 1`} preserveAspectRatio="none">
          {totals.map(({ subjectId, colorHex }, index) => (
            <Path key={subjectId} d={getSegmentPath(index)} fill={colorHex} />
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
