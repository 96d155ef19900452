import { screen } from '@testing-library/react-native';

import { buildSession, NOW_MS } from '../support/records';
import { relaunchApp, renderNewDevice } from '../support/renderApp';
import { getTowerSummary } from '../support/screenQueries';
import {
  completeSession,
  giveUpSession,
  leaveApp,
  pressButton,
  skipSeconds,
  waitForEnding,
  waitForSeconds,
} from '../support/userActions';

/** The latest block ends at the moment of the launch. */
function renderBreakOffer(blockCount = 1) {
  const sessions = Array.from({ length: blockCount }, (_, index) =>
    buildSession({ startedAt: NOW_MS - (blockCount - index) * 1_500_000 }),
  );
  return renderNewDevice({ sessions });
}

async function renderRunningBreak() {
  const device = await renderBreakOffer();
  await pressButton('Take a break');
  return device;
}

describe('the offer', () => {
  it('follows a completed session', async () => {
    const device = await renderNewDevice();

    await completeSession(device);

    expect(screen.getByText('5 minutes')).toBeVisible();
  });

  it('does not follow a gap', async () => {
    await renderNewDevice();
    await pressButton('Start');

    await giveUpSession();
    await waitForEnding();

    expect(screen.queryByText('Take a break')).not.toBeOnTheScreen();
  });

  it('is 15 minutes after the fourth block of the day', async () => {
    await renderBreakOffer(4);

    expect(screen.getByText('15 minutes')).toBeVisible();
  });

  it.each([
    [299, 1],
    [300, 0],
  ])('after %i s is shown %i times', async (seconds, expectedCount) => {
    const device = await renderBreakOffer();

    await skipSeconds(device, seconds);

    expect(screen.queryAllByText('Take a break')).toHaveLength(expectedCount);
  });

  it('can be dismissed', async () => {
    await renderBreakOffer();

    await pressButton('Dismiss');

    expect(screen.queryByText('Take a break')).not.toBeOnTheScreen();
  });
});

describe('a running break', () => {
  it.each([
    ['in the foreground', skipSeconds],
    ['in the background', leaveApp],
    ['across a relaunch', relaunchApp],
  ])('counts down %s', async (_name, passSeconds) => {
    const device = await renderRunningBreak();

    await passSeconds(device, 70);

    expect(screen.getByRole('timer', { name: 'Break, 4 minutes left' })).toHaveTextContent(/3:50/);
  });

  it('does not grow when the clock is set back', async () => {
    const device = await renderRunningBreak();

    device.clock.shiftWallClock(-3600);
    await waitForSeconds(1);

    expect(screen.getByRole('timer')).toHaveTextContent(/4:59/);
  });

  it('ends without building anything', async () => {
    const device = await renderRunningBreak();

    await skipSeconds(device, 300);

    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
    expect(getTowerSummary()).toBe('September tower: 1 block, 0 gaps, 0.42 h');
  });

  it.each(['Skip break', 'Start'])('ends with its notification on "%s"', async (name) => {
    const device = await renderRunningBreak();
    expect(device.notifications.scheduled.get('break-end')).toBe(NOW_MS + 300_000);

    await pressButton(name);

    expect(screen.queryByRole('timer', { includeHiddenElements: true })).not.toBeOnTheScreen();
    expect(device.notifications.scheduled.has('break-end')).toBe(false);
  });
});
