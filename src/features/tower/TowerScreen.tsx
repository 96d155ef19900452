import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/components/theme';
import { useLayoutBox } from '@/components/useLayoutBox';
import { getSessionTotals } from '@/domain/city';
import { strings } from '@/i18n/strings';
import { TowerScene } from '@/scene/TowerScene';
import { useMonthSessions } from '@/state/historyQueries';
import { useCurrentMonthKey } from '@/state/storeHooks';
import { useSubjects } from '@/state/subjectQueries';

import { BreakCard } from './BreakCard';
import { EmptyControls } from './EmptyControls';
import { SessionNote } from './SessionNote';
import { StartControls } from './StartControls';
import { TowerHeader } from './TowerHeader';

export function TowerScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [viewport, handleViewportLayout] = useLayoutBox();
  const monthKey = useCurrentMonthKey();
  const sessions = useMonthSessions(monthKey);
  const totals = getSessionTotals(sessions);
  // Most writes happen on another screen, whose response must not wait for this drawing.
  const drawnSessions = useDeferredValue(sessions);
  const subjects = useSubjects();
  const activeSubjects = subjects.filter((subject) => !subject.archived);
  const isFirstLaunch = subjects.length === 0;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {viewport && <TowerScene blocks={drawnSessions} viewport={viewport} />}
      {/* Under large text the header scrolls, so that Start stays on screen. */}
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.header}
        contentContainerStyle={styles.headerContent}
      >
        <TowerHeader
          monthKey={monthKey}
          sessions={sessions}
          totals={totals}
          isFirstLaunch={isFirstLaunch}
        />
        {!isFirstLaunch && <SessionNote currentMonthKey={monthKey} />}
        <BreakCard />
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={strings.tower.summary(monthKey, totals)}
        onLayout={handleViewportLayout}
        style={styles.viewport}
      />
      <View style={styles.controls}>
        {activeSubjects.length > 0 ? (
          <StartControls subjects={activeSubjects} />
        ) : (
          <EmptyControls isFirstLaunch={isFirstLaunch} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexGrow: 0 },
  headerContent: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  // Touches pass through to the scene behind it, which scrolls.
  viewport: { flex: 1, pointerEvents: 'box-none' },
  controls: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
