import { buildSession } from '../../../tests/support/records';
import { resolveSession } from '../resolveSession';
import { getProgress, getRemainingMs } from '../session';

// The session starts at 0 and ends at 1,500,000, so every time below is its elapsed time in ms.
const RUNNING_SESSION = buildSession({ status: 'running', startedAt: 0 });

const RUNNING = { status: 'running', lastBackgroundedAt: null };
const COMPLETED = { status: 'completed', failReason: null, endedAt: 1_500_000 };
const LEFT_APP = { status: 'abandoned', failReason: 'left_app' };
const KILLED = { status: 'abandoned', failReason: 'killed' };

function resolveAt(nowMs, trigger, { leftAt = null, event = null, setbackMs = 0 } = {}) {
  return resolveSession(
    { ...RUNNING_SESSION, lastBackgroundedAt: leftAt },
    {
      trigger,
      isInForeground: trigger !== 'background',
      sample: { wallMs: nowMs - setbackMs, monotonicMs: nowMs },
      previousSample: { wallMs: 0, monotonicMs: 0 },
      backgroundEvent: event,
    },
  );
}

const buildLockEvent = (backgroundedAt) => ({ backgroundedAt, isScreenLocked: true });
const buildBackgroundEvent = (backgroundedAt) => ({ backgroundedAt, isScreenLocked: false });

describe('in the foreground', () => {
  it.each([
    [1_499_999, RUNNING],
    [1_500_000, COMPLETED],
    [1_500_200, COMPLETED],
  ])('resolves a tick at %i ms to %j', (nowMs, expected) => {
    expect(resolveAt(nowMs, 'tick')).toEqual(expected);
  });

  it.each([
    [1_499_999, { status: 'abandoned', failReason: 'gave_up', endedAt: 1_499_999 }],
    [1_500_000, COMPLETED],
  ])('resolves a give-up at %i ms to %j', (nowMs, expected) => {
    expect(resolveAt(nowMs, 'give_up')).toEqual(expected);
  });
});

describe('leaving the app', () => {
  it('records the time of leaving', () => {
    expect(resolveAt(60_000, 'background')).toEqual({ ...RUNNING, lastBackgroundedAt: 60_000 });
  });

  it('prefers the native time to that of a late background handler', () => {
    const resolution = resolveAt(63_000, 'background', { event: buildBackgroundEvent(60_000) });

    expect(resolution).toEqual({ ...RUNNING, lastBackgroundedAt: 60_000 });
  });

  it.each([
    [60_000, 80_000, RUNNING],
    [60_000, 80_001, { ...LEFT_APP, endedAt: 80_001 }],
    [1_490_000, 90_000_000, COMPLETED],
    [1_480_000, 1_560_000, COMPLETED],
    [1_479_999, 1_560_000, { ...LEFT_APP, endedAt: 1_500_000 }],
    [1_470_000, 1_560_000, { ...LEFT_APP, endedAt: 1_500_000 }],
  ])('resolves an absence from %i to %i ms to %j', (leftAt, nowMs, expected) => {
    expect(resolveAt(nowMs, 'foreground', { leftAt })).toEqual(expected);
  });

  it('ignores a native record from before the session', () => {
    expect(resolveAt(60_000, 'tick', { event: buildBackgroundEvent(-20_001) })).toEqual(RUNNING);
  });
});

describe('a screen lock', () => {
  it.each([
    [600_000, RUNNING],
    [1_800_000, COMPLETED],
  ])('resolves an unlock at %i ms to %j', (nowMs, expected) => {
    const resolution = resolveAt(nowMs, 'foreground', {
      leftAt: 60_000,
      event: buildLockEvent(60_000),
    });

    expect(resolution).toEqual(expected);
  });

  it.each([
    [62_000, RUNNING],
    [62_001, LEFT_APP],
    [600_000, LEFT_APP],
  ])('resolves an absence from 60000 ms with a lock at %i ms to %j', (lockedAt, expected) => {
    const event = buildLockEvent(lockedAt);

    expect(resolveAt(600_000, 'foreground', { leftAt: 60_000, event })).toMatchObject(expected);
  });
});

describe('at launch', () => {
  it.each([
    ['before the end', 360_000, {}, KILLED],
    ['before the end, after a lock', 360_000, { event: buildLockEvent(60_000) }, KILLED],
    ['after the end, never backgrounded', 2_400_000, {}, COMPLETED],
    ['after a lock', 2_400_000, { leftAt: 60_000, event: buildLockEvent(60_000) }, COMPLETED],
    [
      'after a force-quit known only natively',
      2_400_000,
      { event: buildBackgroundEvent(300_000) },
      KILLED,
    ],
    ['after leaving 19.999 s before the end', 2_400_000, { leftAt: 1_480_001 }, COMPLETED],
    ['after leaving 20 s before the end', 2_400_000, { leftAt: 1_480_000 }, KILLED],
  ])('settles a session found %s', (_name, nowMs, history, expected) => {
    expect(resolveAt(nowMs, 'launch', history)).toMatchObject(expected);
  });

  it('clamps endedAt to startedAt when the clock reads earlier', () => {
    expect(resolveAt(-3_600_000, 'launch')).toEqual({ ...KILLED, endedAt: 0 });
  });
});

describe('a clock set back', () => {
  it.each([
    [20_000, RUNNING],
    [20_001, { ...LEFT_APP, endedAt: 60_000 }],
    [3_600_000, { ...LEFT_APP, endedAt: 60_000 }],
  ])('by %i ms resolves to %j', (setbackMs, expected) => {
    expect(resolveAt(60_000, 'tick', { setbackMs })).toEqual(expected);
  });

  it('does not shorten an absence', () => {
    const resolution = resolveAt(85_000, 'foreground', { leftAt: 60_000, setbackMs: 10_000 });

    expect(resolution).toMatchObject(LEFT_APP);
  });

  it('does not undo an end that was already earned', () => {
    expect(resolveAt(1_500_200, 'tick', { setbackMs: 3_600_000 })).toEqual(COMPLETED);
  });
});

describe('progress', () => {
  it.each([
    [-5000, 0, 1_500_000],
    [0, 0, 1_500_000],
    [375_000, 0.25, 1_125_000],
    [1_500_000, 1, 0],
    [2_000_000, 1, 0],
  ])('at %i ms is %d, with %i ms remaining', (nowMs, expectedProgress, expectedRemainingMs) => {
    expect(getProgress(RUNNING_SESSION, nowMs)).toBe(expectedProgress);
    expect(getRemainingMs(RUNNING_SESSION, nowMs)).toBe(expectedRemainingMs);
  });
});
