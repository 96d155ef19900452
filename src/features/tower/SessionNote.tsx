import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import type { MonthKey } from '@/domain/monthKey';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/runtimeContext';
import { useCanDetectScreenLock, useSessionState, useSetting } from '@/state/storeHooks';
import type { EndedSession } from '@/state/stores';

function getEndedMessage(
  { session, outcome, resolvedMonthKey }: EndedSession,
  currentMonthKey: MonthKey,
): string | null {
  if (resolvedMonthKey !== currentMonthKey) return null;
  if (session.monthKey !== currentMonthKey) {
    const isBlock = outcome.status === 'completed';
    return strings.tower.otherMonthNote(isBlock, session.monthKey, currentMonthKey);
  }
  return outcome.failReason && strings.tower.gapNotes[outcome.failReason];
}

/** The grace rule before the first session, and after one, whatever the tower alone does not say. */
export function SessionNote({
  currentMonthKey,
}: {
  currentMonthKey: MonthKey;
}): ReactElement | null {
  const { dismissSessionNote } = useActions();
  const hasStartedSession = useSetting('hasStartedSession');
  const canDetectScreenLock = useCanDetectScreenLock();
  // The note waits for the Session screen to close, so that it is spoken when it can be seen.
  const lastEnded = useSessionState((state) =>
    state.phase.kind === 'idle' ? state.lastEnded : null,
  );

  if (!hasStartedSession) {
    const hint = canDetectScreenLock ? strings.tower.graceHint : strings.tower.graceHintWithoutLock;
    return <Notice icon="phone-portrait-outline" message={hint} />;
  }
  const message = lastEnded && getEndedMessage(lastEnded, currentMonthKey);
  if (!message) return null;
  return <Notice icon="cube-outline" message={message} onDismiss={dismissSessionNote} />;
}
