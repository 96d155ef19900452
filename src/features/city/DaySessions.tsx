import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import type { MonthDay } from '@/domain/monthDays';
import { getDayStart, type MonthKey } from '@/domain/monthKey';
import { formatDay, formatDuration } from '@/i18n/format';
import { strings } from '@/i18n/strings';
import { useSubjects } from '@/state/subjectQueries';

export function DaySessions({
  monthKey,
  day,
}: {
  monthKey: MonthKey;
  day: MonthDay;
}): ReactElement {
  const namesById = new Map(useSubjects().map((subject) => [subject.id, subject.name]));
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {formatDay(getDayStart(monthKey, day.dayOfMonth))}
        </Text>
        {day.blockCount > 0 && (
          <Text color="textSecondary">{formatDuration(day.completedSeconds)}</Text>
        )}
      </View>
      <RowGroup>
        {day.sessions.length === 0 && (
          <Text color="textSecondary" style={styles.row}>
            {strings.city.emptyDay}
          </Text>
        )}
        {day.sessions.map(({ id, subjectId, colorHex, startedAt, plannedSeconds, status }) => (
          <View key={id} accessible style={styles.row}>
            {status === 'completed' ? (
              <Icon name="cube" size={26} colorValue={colorHex} />
            ) : (
              <Icon name="cube-outline" size={26} color="textSecondary" />
            )}
            <View style={styles.text}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {namesById.get(subjectId)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {strings.city.sessionDetail(startedAt, plannedSeconds)}
              </Text>
            </View>
            <Text variant="note" color="textSecondary">
              {status === 'completed' ? strings.city.block : strings.city.gap}
            </Text>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
