import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { SystemBars } from '@/components/SystemBars';
import { AppearanceContext } from '@/components/themeContext';
import { useSessionState } from '@/state/storeHooks';
import { useSubjects } from '@/state/subjectQueries';

import { SessionView } from './SessionView';

export function SessionScreen(): ReactElement {
  const phase = useSessionState((state) => state.phase);
  const subjects = useSubjects();

  if (phase.kind === 'idle' || phase.kind === 'starting') return <Redirect href="/" />;
  const subject = subjects.find(({ id }) => id === phase.session.subjectId);
  if (!subject) throw new Error(`Subject ${phase.session.subjectId} of the session does not exist`);

  return (
    <AppearanceContext value="dark">
      <SystemBars />
      <SessionView key={phase.session.id} phase={phase} subject={subject} />
    </AppearanceContext>
  );
}
