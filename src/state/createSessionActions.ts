import { insertSessions } from '@/data/sessionRepository';
import { updateSettings } from '@/data/settingsRepository';
import { selectActiveSubjects } from '@/data/subjectRepository';
import { getEffectiveMaterial } from '@/domain/material';
import { getMonthKey } from '@/domain/monthKey';
import type { Session } from '@/domain/session';
import { getEffectiveLengthSeconds } from '@/domain/sessionLength';
import { getSelectedSubject } from '@/domain/subject';
import { SECOND_MS } from '@/domain/time';
import type { Lifecycle } from '@/services/Services';

import { ignoreRejection } from './bestEffort';
import { getIsPro } from './createProActions';
import type { SessionResolver } from './createSessionResolver';
import { publishSettings } from './dataWrites';
import type { ActionContext } from './stores';

/** By now a permission dialog has made the app inactive, or no dialog is coming. */
const PERMISSION_DIALOG_TIMEOUT_MS = 2 * SECOND_MS;

export interface SessionActions {
  /** Starts the selected subject and length. Rejects if the write fails. */
  startSession: () => Promise<void>;
  giveUpSession: () => void;
  retryOutcomeWrite: () => void;
  /** Called once the Session screen is no longer showing. */
  closeEndedSession: () => void;
  dismissSessionNote: () => void;
}

function waitUntilActive(lifecycle: Lifecycle): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

export function createSessionActions(
  context: ActionContext,
  resolver: SessionResolver,
): SessionActions {
  const { database, clock, createUuid, lifecycle, notifications } = context.services;
  const { stores } = context;

  function requestNotificationPermission(): Promise<void> {
    return new Promise((resolve) => {
      const timeoutId = setTimeout(resolve, PERMISSION_DIALOG_TIMEOUT_MS);
      ignoreRejection(
        notifications.requestPermission().finally(() => {
          clearTimeout(timeoutId);
          resolve();
        }),
      );
    });
  }

  function createSession(): Session {
    const { settings } = stores.data.getState();
    const isPro = getIsPro(context);
    const subjects = selectActiveSubjects(database);
    const subject = getSelectedSubject(subjects, settings.lastSubjectId, isPro);
    if (!subject) throw new Error('A session needs an active subject, and there is none');
    const plannedSeconds = getEffectiveLengthSeconds(settings.lastLengthSeconds, isPro);
    const startedAt = clock.getSample().wallMs;
    return {
      id: createUuid(),
      subjectId: subject.id,
      plannedSeconds,
      startedAt,
      endsAt: startedAt + plannedSeconds * SECOND_MS,
      endedAt: null,
      status: 'running',
      failReason: null,
      lastBackgroundedAt: null,
      monthKey: getMonthKey(startedAt),
      material: getEffectiveMaterial(settings.material, isPro),
    };
  }

  function beginSession(): void {
    const session = createSession();
    const changes = { hasStartedSession: true, breakEndsAt: null, breakSeconds: null };
    database.runTransaction(() => {
      insertSessions(database, [session]);
      updateSettings(database, changes);
    });
    ignoreRejection(notifications.cancel('break-end'));
    stores.clock.setState({ nowMs: session.startedAt });
    publishSettings(context, changes);
    resolver.trackSession(session);
  }

  async function startSession(): Promise<void> {
    if (stores.session.getState().phase.kind !== 'idle') return;
    stores.session.setState({ phase: { kind: 'starting' } });
    try {
      if (!stores.data.getState().settings.hasStartedSession) await requestNotificationPermission();
      // An absence that began before `startedAt` would go unnoticed.
      while (lifecycle.getState() !== 'active') await waitUntilActive(lifecycle);
      beginSession();
    } catch (error) {
      stores.session.setState({ phase: { kind: 'idle' } });
      throw error;
    }
  }

  return {
    startSession,
    giveUpSession: () => resolver.resolveRunningSession('give_up'),
    retryOutcomeWrite: resolver.retryOutcomeWrite,
    dismissSessionNote: () => stores.session.setState({ lastEnded: null }),
    closeEndedSession() {
      if (stores.session.getState().phase.kind === 'ended') {
        stores.session.setState({ phase: { kind: 'idle' } });
      }
    },
  };
}
