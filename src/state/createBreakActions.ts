import { resolveBreak } from '@/domain/studyBreak';
import { getClockSetbackMs, SECOND_MS } from '@/domain/time';

import { ignoreRejection, tryOperation } from './bestEffort';
import { saveSettings } from './dataWrites';
import type { ActionContext } from './stores';

export interface BreakOffer {
  sessionId: string;
  lengthSeconds: number;
}

/** Each action but `resolveRunningBreak` throws if its write fails. */
export interface BreakActions {
  startBreak: (offer: BreakOffer) => void;
  declineBreak: (offer: BreakOffer) => void;
  skipBreak: () => void;
  /** Ends a break that is over, and moves its end when the clock was set back. */
  resolveRunningBreak: () => void;
}

export function createBreakActions(context: ActionContext): BreakActions {
  const { clock, notifications } = context.services;
  let previousSample = clock.getSample();

  function clearBreak(): void {
    saveSettings(context, { breakEndsAt: null, breakSeconds: null });
  }

  function skipBreak(): void {
    clearBreak();
    ignoreRejection(notifications.cancel('break-end'));
  }

  function startBreak({ sessionId, lengthSeconds }: BreakOffer): void {
    previousSample = clock.getSample();
    const breakEndsAt = previousSample.wallMs + lengthSeconds * SECOND_MS;
    saveSettings(context, {
      lastBreakSessionId: sessionId,
      breakEndsAt,
      breakSeconds: lengthSeconds,
    });
    ignoreRejection(notifications.schedule('break-end', breakEndsAt));
  }

  function applyBreakResolution(endsAt: number, lengthSeconds: number): void {
    const sample = clock.getSample();
    const clockSetbackMs = getClockSetbackMs(previousSample, sample);
    const resolution = resolveBreak({ endsAt, lengthSeconds }, sample.wallMs, clockSetbackMs);
    switch (resolution.status) {
      case 'running':
        if (resolution.endsAt === endsAt) break;
        saveSettings(context, { breakEndsAt: resolution.endsAt });
        ignoreRejection(notifications.schedule('break-end', resolution.endsAt));
        break;
      case 'elapsed':
        // With the clock set back, the notification is still waiting for the old end.
        if (endsAt - sample.wallMs > SECOND_MS) skipBreak();
        else clearBreak();
        break;
      case 'invalid':
        skipBreak();
        break;
    }
    previousSample = sample;
  }

  return {
    startBreak,
    skipBreak,
    declineBreak: ({ sessionId }) => saveSettings(context, { lastBreakSessionId: sessionId }),
    resolveRunningBreak() {
      const { breakEndsAt, breakSeconds } = context.stores.data.getState().settings;
      if (breakEndsAt === null || breakSeconds === null) return;
      tryOperation(() => applyBreakResolution(breakEndsAt, breakSeconds));
    },
  };
}
