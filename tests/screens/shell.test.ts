import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../support/createTestDevice';
import { getOutcomes } from '../support/launchApp';
import { buildSession, buildSubject } from '../support/records';
import { renderApp, renderNewDevice } from '../support/renderApp';
import { getTowerSummary } from '../support/screenQueries';
import {
  getButton,
  getHeading,
  pressButton,
  skipSeconds,
  waitForSeconds,
} from '../support/userActions';

const createDeviceWithData = () =>
  createTestDevice({ subjects: [buildSubject()], sessions: [buildSession()] });

describe('a database that cannot open', () => {
  async function renderFailedLaunch() {
    const device = await createDeviceWithData();
    const createServices = jest
      .fn(() => device.services)
      .mockRejectedValueOnce(new Error('unable to open database file'));
    await renderApp(device, { createServices });
  }

  it('shows the retry screen', async () => {
    await renderFailedLaunch();

    expect(getHeading('Storey could not open your data')).toBeVisible();
  });

  it('shows its data once a retry succeeds', async () => {
    await renderFailedLaunch();

    await pressButton('Try again');

    expect(getTowerSummary()).toBe('September tower: 1 block, 0 gaps, 0.42 h');
  });
});

it('a database from a newer version asks for an update and keeps its rows', async () => {
  const device = await createDeviceWithData();
  device.database.execute('PRAGMA user_version = 999');

  await renderApp(device);
  await pressButton('Try again');

  expect(getHeading('Storey needs an update')).toBeVisible();
  expect(getOutcomes(device)).toEqual(['completed']);
});

describe('an error while rendering', () => {
  /** React logs each error that a boundary catches. */
  async function ignoreLoggedErrors(action) {
    jest.mocked(console.error).mockImplementation(() => {});
    await action();
    jest.mocked(console.error).mockRestore();
    jest.spyOn(console, 'error');
  }

  /** Fails the query behind Tower and Session, and returns the function that restores it. */
  function failSessionQueries({ database }) {
    const { query } = database;
    const querySpy = jest.spyOn(database, 'query').mockImplementation((sql, parameters) => {
      if (sql.includes('FROM sessions JOIN subjects')) throw new Error('disk I/O error');
      return query(sql, parameters);
    });
    return () => querySpy.mockRestore();
  }

  async function renderCrashedSession() {
    const device = await renderNewDevice();
    const restoreQueries = failSessionQueries(device);
    await ignoreLoggedErrors(() => pressButton('Start'));
    restoreQueries();
    return device;
  }

  it('shows the error screen', async () => {
    await renderCrashedSession();

    expect(getHeading('Something went wrong')).toBeVisible();
  });

  it('returns to the running session on Try again', async () => {
    await renderCrashedSession();

    await pressButton('Try again');

    expect(getButton('Math, 0 percent, 25 minutes left')).toBeVisible();
  });

  it('lets the session complete and the next one start', async () => {
    const device = await renderCrashedSession();
    await skipSeconds(device, 1500);

    await pressButton('Try again');
    await pressButton('Start');

    expect(getOutcomes(device)).toEqual(['completed', 'running']);
  });
});

it('React goes idle after every tab has been visited', async () => {
  // An endless render loop would exhaust the heap before any assertion ran.
  const onCommit = jest.fn(() => {
    if (onCommit.mock.calls.length > 200) throw new Error('React committed more than 200 times');
  });
  await renderNewDevice({ sessions: [buildSession()], onCommit });
  for (const tab of ['City', 'Settings', 'Tower', 'City']) {
    await pressButton(tab);
    await waitForSeconds(1);
  }
  onCommit.mockClear();

  await waitForSeconds(5);

  expect(onCommit).not.toHaveBeenCalled();
});

describe('a link', () => {
  it('to an unknown route shows a way back to Tower', async () => {
    await renderNewDevice({ initialUrl: '/nowhere' });
    expect(getHeading('Nothing is built here')).toBeVisible();

    await pressButton('Go to Tower');

    expect(getButton('Start')).toBeVisible();
  });

  it.each([
    ['/session', '/'],
    ['/subject/unknown', '/subjects'],
    ['/month/2031-01', '/city'],
    ['/month/banana', '/city'],
  ])('to %s, which has nothing to show, leads to %s', async (initialUrl, expected) => {
    await renderNewDevice({ initialUrl });

    expect(screen).toHavePathname(expected);
  });

  it('to a stack screen has Tower behind it', async () => {
    await renderNewDevice({ initialUrl: '/privacy' });

    await pressButton('Back');

    expect(getButton('Start')).toBeVisible();
  });
});
