import {
  finishSession,
  selectRunningSession,
  updateLastBackgroundedAt,
} from '@/data/sessionRepository';
import type { BackgroundEvent } from '@/domain/backgroundEvent';
import { getMonthKey } from '@/domain/monthKey';
import {
  isEndWithinGracePeriod,
  resolveSession,
  type ResolveTrigger,
} from '@/domain/resolveSession';
import type { Session, SessionOutcome } from '@/domain/session';

import { ignoreRejection, runOrDefault, tryOperation } from './bestEffort';
import { publishDataChange, saveSettings } from './dataWrites';
import type { ActionContext } from './stores';

/** The only writer of a running session's row. It does not depend on a mounted screen. */
export interface SessionResolver {
  /** Takes over a session whose row has just been inserted. */
  trackSession: (session: Session) => void;
  /** Resolves the running session against the clocks and the native record, and commits the result. */
  resolveRunningSession: (trigger: ResolveTrigger) => void;
  /** Settles a session that an earlier process left running. */
  recoverSession: () => void;
  retryOutcomeWrite: () => void;
  /** Called once it is known whether the app went to the background because of a lock. */
  handleBackgroundEventSettled: () => void;
}

export function createSessionResolver(context: ActionContext): SessionResolver {
  const { database, clock, screenLock, notifications } = context.services;
  const { stores } = context;

  let previousSample = clock.getSample();
  let storedLastBackgroundedAt: number | null = null;
  let isNotificationCancelled = false;
  /** A record that could not be cleared. Read again, it would count as an absence still going on. */
  let staleBackgroundedAt: number | null = null;

  function readBackgroundEvent(): BackgroundEvent | null {
    const event = runOrDefault(screenLock.getBackgroundEvent, null);
    if (event === null || event.backgroundedAt === staleBackgroundedAt) return null;
    if (event.isScreenLocked && !stores.data.getState().settings.hasDetectedScreenLock) {
      tryOperation(() => saveSettings(context, { hasDetectedScreenLock: true }));
    }
    return event;
  }

  /** An unsaved outcome keeps the record, from which the next launch can decide it again. */
  function clearHandledBackgroundEvent(event: BackgroundEvent | null): void {
    const isUnsaved = stores.session.getState().phase.kind === 'unsaved';
    if (!event || !stores.clock.getState().isInForeground || isUnsaved) return;
    if (!tryOperation(() => screenLock.clearBackgroundEvent(event.backgroundedAt))) {
      staleBackgroundedAt = event.backgroundedAt;
    }
  }

  function scheduleEndNotification(session: Session): void {
    isNotificationCancelled = false;
    ignoreRejection(notifications.schedule('session-end', session.endsAt));
  }

  function cancelEndNotification(): void {
    isNotificationCancelled = true;
    ignoreRejection(notifications.cancel('session-end'));
  }

  function commitOutcome(session: Session, outcome: SessionOutcome, isAnimated: boolean): void {
    if (!tryOperation(() => finishSession(database, session.id, outcome))) {
      stores.session.setState({ phase: { kind: 'unsaved', session, outcome } });
      return;
    }
    stores.session.setState({
      phase: isAnimated ? { kind: 'ended', session, outcome } : { kind: 'idle' },
      lastEnded: { session, outcome, resolvedMonthKey: getMonthKey(clock.getSample().wallMs) },
    });
    publishDataChange(context);
  }

  function retryOutcomeWrite(): void {
    const { phase } = stores.session.getState();
    if (phase.kind === 'unsaved') commitOutcome(phase.session, phase.outcome, true);
  }

  function signalEnd(outcome: SessionOutcome, trigger: ResolveTrigger): void {
    const isCompleted = outcome.status === 'completed';
    // A completion in the background lets the scheduled notification fire.
    if (isCompleted && !stores.clock.getState().isInForeground) return;
    cancelEndNotification();
    // After a return or a launch, that notification has already sounded.
    const hasEndedOnScreen = isCompleted && trigger === 'tick';
    if (hasEndedOnScreen && stores.data.getState().settings.isEndSoundEnabled) {
      ignoreRejection(notifications.playSound());
    }
  }

  function continueSession(session: Session, lastBackgroundedAt: number | null): void {
    const updatedSession = { ...session, lastBackgroundedAt };
    // Memory is updated even if the write fails; the next tick repeats the write.
    if (
      lastBackgroundedAt !== storedLastBackgroundedAt &&
      tryOperation(() => updateLastBackgroundedAt(database, updatedSession))
    ) {
      storedLastBackgroundedAt = lastBackgroundedAt;
    }
    if (lastBackgroundedAt !== session.lastBackgroundedAt) {
      stores.session.setState({ phase: { kind: 'running', session: updatedSession } });
    }
    if (isNotificationCancelled && lastBackgroundedAt === null) scheduleEndNotification(session);
  }

  function applyResolution(
    session: Session,
    trigger: ResolveTrigger,
    backgroundEvent: BackgroundEvent | null,
  ): void {
    const sample = clock.getSample();
    const { isInForeground } = stores.clock.getState();
    const resolution = resolveSession(session, {
      trigger,
      isInForeground,
      sample,
      previousSample: trigger === 'launch' ? sample : previousSample,
      backgroundEvent,
    });
    // One sample spans a whole absence, so that small clock changes during it add up.
    if (isInForeground || trigger === 'background') previousSample = sample;

    if (resolution.status === 'running') {
      continueSession(session, resolution.lastBackgroundedAt);
    } else {
      commitOutcome(session, resolution, trigger !== 'launch');
      signalEnd(resolution, trigger);
    }
  }

  function resolveRunningSession(trigger: ResolveTrigger): void {
    const { phase } = stores.session.getState();
    if (phase.kind !== 'running' && trigger === 'tick') return;
    // Leaving overwrites the native record, so this is the last chance to save an unsaved outcome.
    if (trigger === 'background') retryOutcomeWrite();
    const backgroundEvent = readBackgroundEvent();
    if (phase.kind === 'running') {
      applyResolution(phase.session, trigger, backgroundEvent);
    } else if (trigger === 'foreground' && !isNotificationCancelled) {
      // Removes the delivered notification of a session that completed in the background.
      cancelEndNotification();
    }
    clearHandledBackgroundEvent(backgroundEvent);
  }

  return {
    resolveRunningSession,
    retryOutcomeWrite,

    trackSession(session) {
      previousSample = clock.getSample();
      storedLastBackgroundedAt = null;
      stores.session.setState({ phase: { kind: 'running', session }, lastEnded: null });
      scheduleEndNotification(session);
      // A record that was kept for an unsaved outcome does not belong to this session.
      clearHandledBackgroundEvent(readBackgroundEvent());
    },

    recoverSession() {
      const session = selectRunningSession(database);
      const backgroundEvent = readBackgroundEvent();
      if (session) applyResolution(session, 'launch', backgroundEvent);
      clearHandledBackgroundEvent(backgroundEvent);
    },

    handleBackgroundEventSettled() {
      resolveRunningSession('tick');
      const { phase } = stores.session.getState();
      if (phase.kind !== 'running') return;
      const leftAt = phase.session.lastBackgroundedAt;
      if (leftAt !== null && !isEndWithinGracePeriod(phase.session, leftAt)) {
        cancelEndNotification();
      }
    },
  };
}
