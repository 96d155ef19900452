import { screen } from '@testing-library/react-native';

import { buildSession } from '../support/records';
import { relaunchApp, renderNewDevice } from '../support/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  pressButtonTwice,
  pressRadio,
  waitForPaint,
  waitForSeconds,
} from '../support/userActions';

const LIGHT_TEXT_COLOR = '#16172B';
const DARK_TEXT_COLOR = '#ECECF6';

const renderSettings = (options) =>
  renderNewDevice({ initialUrl: '/settings', sessions: [buildSession()], ...options });

async function runRow(name) {
  await pressButton(name);
  await waitForPaint();
}

it.each([
  [/^Subjects/, '/subjects'],
  [/^Materials/, '/materials'],
  [/See plans$/, '/paywall'],
  [/^Import data/, '/import'],
  [/^Privacy/, '/privacy'],
  [/^Terms/, '/terms'],
])('the row %s opens %s', async (name, expected) => {
  await renderSettings();

  await pressButton(name);

  expect(screen).toHavePathname(expected);
});

it.each(['Export data', 'Restore purchases', 'Rate Storey'])(
  'the row "%s" is busy until its task ends',
  async (name) => {
    await renderSettings();

    await pressButton(name);
    expect(getButton(name)).toBeBusy();

    await waitForPaint();
    expect(getButton(name)).not.toBeBusy();
  },
);

it('a result disappears after 6 seconds', async () => {
  await renderSettings();
  await runRow('Export data');

  await waitForSeconds(6);

  expect(screen.queryByText('Your export file is ready.')).not.toBeOnTheScreen();
});

describe('Appearance', () => {
  async function chooseAppearance(name) {
    await pressButton(/^Appearance/);
    await pressRadio(name);
  }

  it.each([
    ['Light', LIGHT_TEXT_COLOR],
    ['Dark', DARK_TEXT_COLOR],
  ])('%s sets the text colour to %s', async (name, color) => {
    await renderSettings();

    await chooseAppearance(name);

    expect(getHeading('Settings')).toHaveStyle({ color });
  });

  it('reaches what the system draws for the app', async () => {
    const device = await renderSettings();

    await chooseAppearance('Dark');

    expect(device.nativeTheme.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  it('survives a relaunch', async () => {
    const device = await renderSettings();
    await chooseAppearance('Dark');

    await relaunchApp(device);
    await pressButton('Settings');

    expect(getButton('Appearance, Dark')).toBeVisible();
  });

  it('Light leaves the Session screen dark', async () => {
    await renderSettings();
    await chooseAppearance('Light');

    await pressButton('Tower');
    await pressButton('Start');

    expect(getHeading('Math')).toHaveStyle({ color: DARK_TEXT_COLOR });
  });
});

describe('Export data', () => {
  it('shares one file from a double tap', async () => {
    const device = await renderSettings();

    await pressButtonTwice('Export data');
    await waitForPaint();

    expect(device.files.shareJson).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Your export file is ready.')).toBeVisible();
  });

  it('reports a failure', async () => {
    const device = await renderSettings();
    device.files.shareJson.mockRejectedValue(new Error('no space left on device'));

    await runRow('Export data');

    expect(screen.getByText(/^The export did not work/)).toBeVisible();
  });
});

it.each([
  { isPro: true, mode: 'normal', expected: 'Storey Pro is restored.' },
  { isPro: false, mode: 'normal', expected: 'This store account has no subscription to restore.' },
  { isPro: true, mode: 'unavailable', expected: 'Store unavailable, try again' },
])('Restore purchases says "$expected"', async ({ isPro, mode, expected }) => {
  const device = await renderSettings({ isPro });
  device.billing.setMode(mode);

  await pressButton('Restore purchases');
  await waitForSeconds(1);

  expect(screen.getByText(expected)).toBeVisible();
});

it.each([
  ['is requested', () => Promise.resolve('requested'), /^Thank you/],
  ['is unavailable', () => Promise.resolve('unavailable'), /^Rating is not available/],
  ['rejects', () => Promise.reject(new Error('no window')), /^Rating is not available/],
])('Rate reports a prompt that %s', async (_name, requestReview, expected) => {
  const device = await renderSettings();
  device.storeReview.requestReview.mockImplementation(requestReview);

  await runRow('Rate Storey');

  expect(screen.getByText(expected)).toBeVisible();
});

describe('Delete all data', () => {
  async function confirmDeletion() {
    await pressButton('Delete all data');
    await pressButton('Continue');
    await runRow('Delete everything');
  }

  it.each([[['Cancel']], [['Continue', 'Cancel']]])('deletes nothing after %j', async (names) => {
    const device = await renderSettings();
    await pressButton('Delete all data');

    for (const name of names) await runRow(name);

    expect(device.getSessions()).toHaveLength(1);
  });

  it('resets a City that was already open', async () => {
    await renderSettings({ initialUrl: '/city' });
    await pressButton('Settings');

    await confirmDeletion();
    await pressButton('City');

    expect(getHeading('Your city starts here')).toBeVisible();
  });

  it('resets Settings but keeps Pro', async () => {
    await renderSettings({ isPro: true });

    await confirmDeletion();
    await pressButton('Settings');

    expect(getButton('Subjects, 0')).toBeVisible();
    expect(getButton(/Yearly plan, active/)).toBeVisible();
  });

  it('reports a failure and keeps the data', async () => {
    const device = await renderSettings();
    device.database.failWrites();

    await confirmDeletion();

    expect(screen.getByText(/^Your data could not be deleted/)).toBeVisible();
    expect(device.getSessions()).toHaveLength(1);
  });
});
