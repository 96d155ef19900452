import { screen } from '@testing-library/react-native';

import { renderNewDevice, runAndSettle } from '../support/renderApp';
import { listNames } from '../support/screenQueries';
import {
  completeSession,
  leaveApp,
  pressButton,
  pressSwitch,
  skipSeconds,
} from '../support/userActions';

let mockWakeLockCount = 0;

// The library holds the screen on for as long as a caller is mounted, and has no way to read that.
jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual('react');
  return {
    useKeepAwake() {
      useEffect(() => {
        mockWakeLockCount += 1;
        return () => (mockWakeLockCount -= 1);
      }, []);
    },
  };
});

async function turnOffSetting(name) {
  await pressButton('Settings');
  await pressSwitch(name);
  await pressButton('Tower');
}

describe('the screen', () => {
  it('stays on until the session ends', async () => {
    const device = await renderNewDevice();

    await pressButton('Start');
    expect(mockWakeLockCount).toBe(1);

    await skipSeconds(device, 1500);
    expect(mockWakeLockCount).toBe(0);
  });

  it('may sleep with "Keep screen on" turned off', async () => {
    await renderNewDevice({ lockDetection: 'guaranteed' });
    await turnOffSetting('Keep screen on');

    await pressButton('Start');

    expect(mockWakeLockCount).toBe(0);
  });
});

describe('"Keep screen on"', () => {
  it.each([
    { lockDetection: 'guaranteed', expected: ['Keep screen on'] },
    { lockDetection: 'possible', expected: [] },
    { lockDetection: 'none', expected: [] },
  ])('with lock detection $lockDetection is listed as $expected', async (row) => {
    await renderNewDevice({ lockDetection: row.lockDetection, initialUrl: '/settings' });

    expect(listNames('switch', /Keep screen on/)).toEqual(row.expected);
  });

  it('is offered, turned on, once a lock has been detected', async () => {
    const device = await renderNewDevice({ lockDetection: 'possible', initialUrl: '/settings' });

    await runAndSettle(device.simulateScreenLock);
    await runAndSettle(device.simulateForeground);

    expect(screen.getByRole('switch', { name: 'Keep screen on' })).toBeChecked();
  });
});

describe('the end sound', () => {
  it('plays once by default', async () => {
    const device = await renderNewDevice();

    await completeSession(device);

    expect(device.notifications.getSoundCount()).toBe(1);
  });

  it('is silenced by its setting', async () => {
    const device = await renderNewDevice();
    await turnOffSetting('Sound at the end');

    await completeSession(device);

    expect(device.notifications.getSoundCount()).toBe(0);
  });
});

it('no break is offered with "Offer breaks" turned off', async () => {
  const device = await renderNewDevice();
  await turnOffSetting('Offer breaks');

  await completeSession(device);

  expect(screen.queryByText('Take a break')).not.toBeOnTheScreen();
});

it('a switch keeps its state and reports a failed write', async () => {
  const device = await renderNewDevice({ initialUrl: '/settings' });
  device.database.failWrites();

  await pressSwitch('Offer breaks');

  expect(screen.getByRole('switch', { name: 'Offer breaks' })).toBeChecked();
  expect(screen.getByText(/^That could not be saved/)).toBeVisible();
});

describe('with notifications denied', () => {
  async function renderDeniedSettings() {
    const device = await renderNewDevice();
    device.notifications.setPermission('denied');
    await pressButton('Settings');
    return device;
  }

  it('Settings says so', async () => {
    await renderDeniedSettings();

    expect(screen.getByText(/^Notifications are off/)).toBeVisible();
  });

  it('a row opens the system settings', async () => {
    const device = await renderDeniedSettings();
    jest.spyOn(device.notifications, 'openSystemSettings');

    await pressButton('Open system settings');

    expect(device.notifications.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('a failure to open the system settings is reported', async () => {
    const device = await renderDeniedSettings();
    jest.spyOn(device.notifications, 'openSystemSettings').mockRejectedValue(new Error('failed'));

    await pressButton('Open system settings');

    expect(screen.getByText('The system settings could not be opened.')).toBeVisible();
  });

  it('the note goes on return once they are allowed', async () => {
    const device = await renderDeniedSettings();

    device.notifications.setPermission('granted');
    await leaveApp(device, 10);

    expect(screen.queryByText(/^Notifications are off/)).not.toBeOnTheScreen();
  });
});
