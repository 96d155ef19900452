import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getOutcomes } from '../support/launchApp';
import { renderNewDevice, runAndSettle } from '../support/renderApp';
import { getTowerSummary } from '../support/screenQueries';
import {
  getButton,
  getHeading,
  giveUpSession,
  openLink,
  pressAndroidBack,
  pressButton,
  skipSeconds,
  tapSessionScene,
  waitForEnding,
  waitForSeconds,
} from '../support/userActions';

async function renderRunningSession(options) {
  const device = await renderNewDevice(options);
  await pressButton('Start');
  return device;
}

describe('the time label', () => {
  it('is hidden at first', async () => {
    await renderRunningSession();

    expect(screen.queryByText(/\d:\d\d left/)).not.toBeOnTheScreen();
  });

  it('counts down after a tap', async () => {
    await renderRunningSession();

    await tapSessionScene();
    await waitForSeconds(2);

    expect(screen.getByText('24:58 left')).toBeVisible();
  });

  it('is hidden again by a second tap', async () => {
    await renderRunningSession();

    await tapSessionScene();
    await tapSessionScene();

    expect(screen.queryByText(/\d:\d\d left/)).not.toBeOnTheScreen();
  });

  it('can be shown by a screen reader', async () => {
    await renderRunningSession();

    fireEvent(getButton(/minutes left/), 'accessibilityAction');

    expect(screen.getByText('25:00 left')).toBeVisible();
  });
});

describe('with the label hidden', () => {
  it('the spoken summary follows the progress', async () => {
    const device = await renderRunningSession();

    await skipSeconds(device, 600);

    expect(getButton('Math, 40 percent, 15 minutes left')).toBeVisible();
  });

  it('React commits once a minute, with every tab mounted', async () => {
    const onCommit = jest.fn();
    await renderNewDevice({ onCommit });
    for (const name of ['City', 'Settings', 'Tower', 'Start']) await pressButton(name);
    await waitForSeconds(5);
    onCommit.mockClear();

    await waitForSeconds(120);

    expect(onCommit).toHaveBeenCalledTimes(2);
  });
});

describe('Give up', () => {
  it('leaves a gap once confirmed', async () => {
    await renderRunningSession();

    await giveUpSession();
    await waitForEnding();

    expect(getTowerSummary()).toBe('September tower: 0 blocks, 1 gap, 0 h');
  });

  it('is withdrawn by Keep going', async () => {
    const device = await renderRunningSession();
    await pressButton('Give up');

    await pressButton('Keep going');

    expect(screen.queryByText('Give up this session?')).not.toBeOnTheScreen();
    expect(getOutcomes(device)).toEqual(['running']);
  });

  it('is opened by Android Back', async () => {
    await renderRunningSession();

    await pressAndroidBack();

    expect(getHeading('Give up this session?')).toBeVisible();
  });

  it('closes when the session completes', async () => {
    const device = await renderRunningSession();
    await pressButton('Give up');

    await skipSeconds(device, 1500);

    expect(screen.queryByText('Give up this session?')).not.toBeOnTheScreen();
    expect(getHeading('Block built')).toBeVisible();
  });
});

describe('the drop', () => {
  it('is announced', async () => {
    const device = await renderRunningSession();

    await skipSeconds(device, 1500);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Block built. 25 min of Math',
    );
  });

  it('waits for the return after a completion behind a locked screen', async () => {
    const device = await renderRunningSession();
    await runAndSettle(device.simulateScreenLock);
    await skipSeconds(device, 1500);
    await waitForSeconds(5);
    expect(device.haptics.playLightImpact).not.toHaveBeenCalled();

    await runAndSettle(device.simulateForeground);
    expect(getHeading('Block built')).toBeVisible();

    await waitForEnding();
    expect(device.haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  it.each([0.5, 1.2])('plays one haptic when a lock interrupts it after %d s', async (seconds) => {
    const device = await renderRunningSession();
    await skipSeconds(device, 1500);
    await waitForSeconds(seconds);

    await runAndSettle(device.simulateScreenLock);
    await runAndSettle(device.simulateForeground);
    await waitForEnding();

    expect(device.haptics.playLightImpact).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname('/');
  });

  it('plays no haptic for a gap', async () => {
    const device = await renderRunningSession();

    await giveUpSession();
    await waitForEnding();

    expect(device.haptics.playLightImpact).not.toHaveBeenCalled();
  });

  it.each([
    ['a tap', tapSessionScene],
    ['Android Back', pressAndroidBack],
  ])('is skipped by %s', async (_name, skipDrop) => {
    const device = await renderRunningSession();
    await skipSeconds(device, 1500);

    await skipDrop();

    expect(getTowerSummary()).toBe('September tower: 1 block, 0 gaps, 0.42 h');
  });

  it('does not close the next session after it was skipped', async () => {
    const device = await renderRunningSession();
    await skipSeconds(device, 1500);
    await tapSessionScene();

    await pressButton('Start');
    await waitForEnding();

    expect(getButton('Math, 0 percent, 25 minutes left')).toBeVisible();
    expect(screen.queryByText('Give up this session?')).not.toBeOnTheScreen();
  });
});

describe('when the completion write fails', () => {
  async function renderUnsavedSession() {
    const device = await renderRunningSession();
    device.database.failWrites();
    await skipSeconds(device, 1500);
    return device;
  }

  it('a message replaces the drop', async () => {
    const device = await renderUnsavedSession();

    await waitForEnding();

    expect(screen.getByText(/could not be saved yet\. Nothing is lost\.$/)).toBeVisible();
    expect(device.haptics.playLightImpact).not.toHaveBeenCalled();
  });

  it('Try again saves the block', async () => {
    const device = await renderUnsavedSession();
    device.database.restoreWrites();

    await pressButton('Try again');
    await waitForEnding();

    expect(getTowerSummary()).toBe('September tower: 1 block, 0 gaps, 0.42 h');
  });

  it('Android Back keeps the retry on screen', async () => {
    await renderUnsavedSession();

    await pressAndroidBack();

    expect(getButton('Try again')).toBeVisible();
  });
});

describe.each(['/paywall', '/city'])('a link to %s during a session', (href) => {
  it('leaves the session on screen', async () => {
    await renderRunningSession();

    await openLink(href);

    expect(getButton('Math, 0 percent, 25 minutes left')).toBeVisible();
  });

  it('does not keep the drop from ending on Tower', async () => {
    const device = await renderRunningSession();
    await openLink(href);

    await skipSeconds(device, 1500);
    await waitForEnding();

    expect(screen).toHavePathname('/');
  });
});
