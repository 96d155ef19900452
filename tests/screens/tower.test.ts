import { screen } from '@testing-library/react-native';

import { MATERIALS } from '@/domain/material';
import { SUBJECT_COLORS } from '@/domain/subject';

import { buildSession, buildSubject, buildSubjects } from '../support/records';
import { relaunchApp, renderNewDevice } from '../support/renderApp';
import { getTowerSummary, hasSvgFill, listNames, listSvgElements } from '../support/screenQueries';
import {
  completeSession,
  getButton,
  getHeading,
  getRadio,
  giveUpSession,
  leaveApp,
  pressButton,
  pressButtonTwice,
  pressRadio,
  skipSeconds,
  waitForEnding,
  waitForSeconds,
} from '../support/userActions';

const getTime = (localTime) => Date.parse(`2026-${localTime}`);

describe('without an active subject', () => {
  it('asks for a subject in place of Start', async () => {
    await renderNewDevice({ subjects: [] });

    expect(getHeading('Add a subject to start.')).toBeVisible();
    expect(listNames('button', /^Start$/)).toEqual([]);
  });

  it('keeps the blocks of archived subjects', async () => {
    const subjects = [buildSubject({ archived: true })];
    await renderNewDevice({ subjects, sessions: [buildSession()] });

    expect(getHeading('Add a subject to start.')).toBeVisible();
    expect(getTowerSummary()).toBe('September tower: 1 block, 0 gaps, 0.42 h');
  });
});

it("counts only blocks in the month's hours and today's total", async () => {
  await renderNewDevice({
    sessions: [
      buildSession({ startedAt: getTime('09-14T08:00'), plannedSeconds: 2700 }),
      buildSession({ startedAt: getTime('09-15T06:00'), plannedSeconds: 3600 }),
      buildSession({ startedAt: getTime('09-15T07:30'), status: 'abandoned' }),
      buildSession({ startedAt: getTime('09-15T08:00'), plannedSeconds: 1500 }),
    ],
  });

  expect(screen.getByText('2.17 h')).toBeVisible();
  expect(screen.getByText('3 blocks · 1 h 25 min today')).toBeVisible();
});

describe('the start controls', () => {
  it('remember the subject and the length after a relaunch', async () => {
    const device = await renderNewDevice({ subjects: buildSubjects('Math', 'Biology') });
    await pressRadio('Biology');
    await pressRadio('45 minutes');

    await relaunchApp(device);

    expect(getRadio('Biology')).toBeChecked();
    expect(getRadio('45 minutes')).toBeChecked();
  });

  it.each([
    [['Math', 'Biology'], 1],
    [['Math', 'Biology', 'History'], 0],
  ])('with subjects %j have %i button to add one', async (names, expectedCount) => {
    await renderNewDevice({ subjects: buildSubjects(...names) });

    expect(listNames('button', /Add a subject/)).toHaveLength(expectedCount);
  });

  it('start one session from a double tap', async () => {
    const device = await renderNewDevice();

    await pressButtonTwice('Start');

    expect(device.getSessions()).toHaveLength(1);
  });

  it('report a start that cannot be saved', async () => {
    const device = await renderNewDevice();
    device.database.failWrites();

    await pressButton('Start');

    expect(screen.getByText(/^The session could not start/)).toBeVisible();
    expect(getButton('Start')).toBeEnabled();
  });
});

describe('the grace rule', () => {
  it.each([
    ['possible', /20 seconds leaves a gap, but locking your phone is fine\.$/],
    ['none', /20 seconds leaves a gap, so keep the screen on\.$/],
  ])('with lock detection "%s" reads %s', async (lockDetection, expected) => {
    await renderNewDevice({ lockDetection });

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('is not repeated after the first session', async () => {
    const device = await renderNewDevice();

    await completeSession(device);

    expect(screen.queryByText(/20 seconds/)).not.toBeOnTheScreen();
  });
});

describe('the note after a gap', () => {
  it.each([
    ['gave_up', /^That session ended early/, giveUpSession],
    ['left_app', /^You were away/, (device) => leaveApp(device, 30)],
    ['killed', /^Storey was closed/, (device) => relaunchApp(device, 60)],
  ])('for reason %s reads %s', async (_reason, expected, abandonSession) => {
    const device = await renderNewDevice();
    await pressButton('Start');

    await abandonSession(device);
    await waitForEnding();

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('can be dismissed', async () => {
    await renderNewDevice();
    await pressButton('Start');
    await giveUpSession();
    await waitForEnding();

    await pressButton('Dismiss');

    expect(screen.queryByText(/left a gap/)).not.toBeOnTheScreen();
  });
});

describe('at midnight', () => {
  it("today's total returns to zero", async () => {
    await renderNewDevice({ nowMs: getTime('09-15T23:59:59'), sessions: [buildSession()] });

    await waitForSeconds(1);

    expect(screen.getByText('1 block · 0 min today')).toBeVisible();
  });

  it.each([
    ['in the foreground', (device) => skipSeconds(device, 60)],
    ['in the background', (device) => leaveApp(device, 3600)],
  ])('a month that ends %s gives way to an empty plinth', async (_name, passMidnight) => {
    const nowMs = getTime('09-30T23:59');
    const device = await renderNewDevice({ nowMs, sessions: [buildSession()] });

    await passMidnight(device);

    expect(getTowerSummary()).toBe('October tower: 0 blocks, 0 gaps, 0 h');
  });

  it('no note follows a session that ended before the month did', async () => {
    const device = await renderNewDevice({ nowMs: getTime('09-30T23:00') });
    await completeSession(device);

    await skipSeconds(device, 3600);

    expect(getTowerSummary()).toBe('October tower: 0 blocks, 0 gaps, 0 h');
    expect(screen.queryByText(/^That session began in/)).not.toBeOnTheScreen();
  });

  it('a note says where the block of a session across the month end went', async () => {
    const device = await renderNewDevice({ nowMs: getTime('09-30T23:50') });

    await completeSession(device);

    expect(screen.getByText(/its block is on September’s tower\. This is October’s/)).toBeVisible();
  });
});

describe('a month of 300 blocks', () => {
  const subjects = Object.entries(SUBJECT_COLORS).map(([name, colorHex], sortIndex) =>
    buildSubject({ name, colorHex, sortIndex }),
  );

  it.each([
    { colorCount: 1, materialCount: 1, minutes: 25 },
    { colorCount: 12, materialCount: 6, minutes: 3 },
    { colorCount: 12, materialCount: 6, minutes: 15 },
    { colorCount: 12, materialCount: 6, minutes: 30 },
    { colorCount: 12, materialCount: 6, minutes: 60 },
  ])(
    'of $minutes minutes, in $colorCount colours and $materialCount materials, mounts at most 300 SVG elements',
    async ({ colorCount, materialCount, minutes }) => {
      const sessions = Array.from({ length: 300 }, (_, index) =>
        buildSession({
          startedAt: getTime('09-02T00:00') + index * 3_600_000,
          plannedSeconds: minutes * 60,
          subjectId: subjects[index % colorCount].id,
          material: MATERIALS[Math.floor(index / colorCount) % materialCount],
        }),
      );

      await renderNewDevice({ subjects, sessions });

      expect(hasSvgFill('#5B9BFF')).toBe(true);
      expect(listSvgElements().length).toBeLessThanOrEqual(300);
    },
  );
});
