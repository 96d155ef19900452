import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SystemBars } from '@/components/SystemBars';
import { THEMES } from '@/components/theme';
import { AppearanceContext } from '@/components/themeContext';
import { useIsAfterFirstRender } from '@/components/useIsAfterFirstRender';
import { useSessionState } from '@/state/storeHooks';
import { useSubjects } from '@/state/subjectQueries';

import { SessionView } from './SessionView';

export function SessionScreen(): ReactElement {
  const phase = useSessionState((state) => state.phase);
  const subjects = useSubjects();
  const isAfterFirstRender = useIsAfterFirstRender();

  if (phase.kind === 'idle' || phase.kind === 'starting') return <Redirect href="/" />;
  const subject = subjects.find(({ id }) => id === phase.session.subjectId);
  if (!subject) throw new Error(`Subject ${phase.session.subjectId} of the session does not exist`);

  return (
    <AppearanceContext value="dark">
      <SystemBars />
      <View style={styles.screen}>
        {isAfterFirstRender && (
          <SessionView key={phase.session.id} phase={phase} subject={subject} />
        )}
      </View>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEMES.dark.scene.sky[0] },
});
