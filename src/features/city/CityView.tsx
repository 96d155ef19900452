import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Message } from '@/components/Message';
import { ShareButton } from '@/components/ShareButton';
import { StatusBarCover } from '@/components/StatusBarCover';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import { useLayoutBox } from '@/components/useLayoutBox';
import { sumSeconds } from '@/domain/city';
import { clamp } from '@/domain/clamp';
import type { MonthKey } from '@/domain/monthKey';
import { strings } from '@/i18n/strings';
import { Backdrop } from '@/scene/Backdrop';
import { useCityMonths } from '@/state/historyQueries';
import { useCurrentMonthKey } from '@/state/storeHooks';

import { MonthDetail } from './MonthDetail';
import { Skyline } from './Skyline';

/** The horizon lies this far above the bottom of the skyline, behind the plinths. */
const HORIZON_OFFSET = 104;

export function CityView(): ReactElement {
  const [screen, handleScreenLayout] = useLayoutBox();
  const [header, handleHeaderLayout] = useLayoutBox();
  const months = useCityMonths();
  const currentMonthKey = useCurrentMonthKey();
  const [tappedMonthKey, setTappedMonthKey] = useState<MonthKey | null>(null);

  const visibleMonths = months.filter((month) => !month.isLocked);
  const selectedMonth =
    visibleMonths.find((month) => month.monthKey === tappedMonthKey) ??
    visibleMonths.find((month) => month.monthKey === currentMonthKey);
  const hasSessions = months.some((month) => month.blockCount + month.gapCount > 0);
  const overallSeconds = sumSeconds(visibleMonths);

  const skylineHeight = clamp((screen?.height ?? 0) * 0.44, 250, 400);
  const sceneHeight = (header?.height ?? 0) + skylineHeight;

  return (
    <View onLayout={handleScreenLayout} style={styles.screen}>
      <StatusBarCover />
      <ScrollView bounces={false}>
        <View>
          {screen && header && (
            <Backdrop
              width={screen.width}
              height={sceneHeight}
              horizonY={sceneHeight - HORIZON_OFFSET}
            />
          )}
          <View onLayout={handleHeaderLayout} style={styles.header}>
            <View style={styles.title}>
              <Text role="heading" variant="title">
                {strings.city.title}
              </Text>
              <Text variant="note" color="textOnSky">
                {strings.city.overall(overallSeconds, visibleMonths.length)}
              </Text>
            </View>
            <ShareButton range="all" />
          </View>
          <View style={{ height: skylineHeight }}>
            {screen && (
              <Skyline
                months={months}
                width={screen.width}
                height={skylineHeight}
                selectedMonthKey={selectedMonth?.monthKey}
                onSelect={setTappedMonthKey}
              />
            )}
          </View>
        </View>
        {screen && (
          <View style={styles.detail}>
            {hasSessions && selectedMonth ? (
              <MonthDetail month={selectedMonth} />
            ) : (
              <View style={styles.empty}>
                <Message title={strings.city.emptyTitle} body={strings.city.emptyBody} />
                <Button
                  variant="secondary"
                  label={strings.common.goToTower}
                  onPress={() => router.navigate('/')}
                />
              </View>
            )}
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
  title: { flex: 1, alignItems: 'flex-start' },
  detail: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  empty: { gap: spacing.screen, paddingTop: spacing.xl },
});
