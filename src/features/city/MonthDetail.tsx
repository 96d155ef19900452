import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import type { MonthTotals } from '@/domain/city';
import { formatHours, formatMonthAndYear } from '@/i18n/format';
import { strings } from '@/i18n/strings';

import { SubjectBreakdown } from './SubjectBreakdown';
import { WeekChart } from './WeekChart';

export function MonthDetail({ month }: { month: MonthTotals }): ReactElement {
  const { monthKey, blockCount, gapCount } = month;
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            {formatMonthAndYear(monthKey)}
          </Text>
          <Text variant="heading">{formatHours(month.completedSeconds)}</Text>
        </View>
        <View style={[styles.heading, styles.countsRow]}>
          <Text variant="caption" color="textSecondary">
            {strings.city.counts(month)}
          </Text>
          <Button
            variant="link"
            icon="calendar-outline"
            label={strings.city.calendar}
            onPress={() => router.navigate({ pathname: '/month/[monthKey]', params: { monthKey } })}
          />
        </View>
      </View>
      {blockCount > 0 ? (
        <SubjectBreakdown monthKey={monthKey} />
      ) : (
        <Text variant="note" color="textSecondary">
          {gapCount > 0 ? strings.city.onlyGaps : strings.city.noSessions}
        </Text>
      )}
      <WeekChart monthKey={monthKey} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // The link keeps its full touch target, but takes up only the room of its text.
  countsRow: { marginVertical: -spacing.sm, marginEnd: -spacing.md },
});
