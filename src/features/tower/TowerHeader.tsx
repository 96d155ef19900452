import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShareButton } from '@/components/ShareButton';
import { Text } from '@/components/Text';
import type { Totals } from '@/domain/city';
import { groupSessionsByDay } from '@/domain/monthDays';
import type { MonthKey } from '@/domain/monthKey';
import type { FinishedSession } from '@/domain/session';
import { formatHours, formatMonth } from '@/i18n/format';
import { strings } from '@/i18n/strings';
import { useTodayStartMs } from '@/state/storeHooks';

interface TowerHeaderProps {
  monthKey: MonthKey;
  sessions: FinishedSession[];
  totals: Totals;
  isFirstLaunch: boolean;
}

export function TowerHeader({
  monthKey,
  sessions,
  totals,
  isFirstLaunch,
}: TowerHeaderProps): ReactElement {
  const { completedSeconds, blockCount } = totals;
  const dayOfMonth = new Date(useTodayStartMs()).getDate();
  const todaySeconds =
    groupSessionsByDay(monthKey, sessions)[dayOfMonth - 1]?.completedSeconds ?? 0;
  return (
    <View style={styles.header}>
      <View style={styles.figures}>
        <Text role="heading" variant="overline" color="textOnSky">
          {formatMonth(monthKey)}
        </Text>
        <Text variant="display">{formatHours(completedSeconds)}</Text>
        {!isFirstLaunch && (
          <Text variant="note" color="textOnSky">
            {blockCount > 0
              ? strings.tower.stats(blockCount, todaySeconds)
              : strings.tower.noBlocks}
          </Text>
        )}
      </View>
      {!isFirstLaunch && <ShareButton range="month" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  figures: { flex: 1, alignItems: 'flex-start' },
});
