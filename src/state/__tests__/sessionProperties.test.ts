import * as fc from 'fast-check';

import { runSequence, sequenceArbitrary } from '../../../tests/support/sessionSequences';

const PARAMETERS = { seed: 20260915, numRuns: 100 };

function assertForEverySequence(assertResult) {
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    assertResult(await runSequence(steps));
  });
  return fc.assert(property, PARAMETERS);
}

describe('over random sequences of lifecycle events', () => {
  it('at most one session is running', () =>
    assertForEverySequence(({ snapshots }) => {
      for (const { sessions } of snapshots) {
        expect(sessions.filter(({ status }) => status === 'running').length).toBeLessThanOrEqual(1);
      }
    }));

  it('a finished session never changes', () =>
    assertForEverySequence(({ snapshots, sessions: finalSessions }) => {
      for (const { sessions } of snapshots) {
        const finishedSessions = sessions.filter(({ status }) => status !== 'running');
        expect(finalSessions).toEqual(expect.arrayContaining(finishedSessions));
      }
    }));

  it('hours equal the planned seconds of the completed sessions', () =>
    assertForEverySequence(({ snapshots }) => {
      for (const { sessions, storedCompletedSeconds } of snapshots) {
        const blockCount = sessions.filter(({ status }) => status === 'completed').length;
        expect(storedCompletedSeconds).toBe(blockCount * 60);
      }
    }));

  it('no block completes after more than 20 s away before its end', () =>
    assertForEverySequence(({ sessions, graceExceededSessionIds }) => {
      const blocks = sessions.filter(({ status }) => status === 'completed');
      expect(blocks.filter(({ id }) => graceExceededSessionIds.has(id))).toEqual([]);
    }));

  it('the generator reaches every outcome, and long absences, at least 10 times', async () => {
    const counts = { completed: 0, left_app: 0, gave_up: 0, killed: 0, forfeited: 0 };

    await assertForEverySequence(({ sessions, graceExceededSessionIds }) => {
      counts.forfeited += graceExceededSessionIds.size;
      for (const { status, failReason } of sessions) {
        if (status !== 'running') counts[failReason ?? status] += 1;
      }
    });

    expect(Object.entries(counts).filter(([, count]) => count < 10)).toEqual([]);
  });
});
