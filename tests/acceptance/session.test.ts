import { screen } from '@testing-library/react-native';

import { getOutcomes } from '../support/launchApp';
import { buildSession } from '../support/records';
import { relaunchApp, renderNewDevice } from '../support/renderApp';
import { getMold, getMoldFill, getTowerSummary, hasSvgFill } from '../support/screenQueries';
import {
  getButton,
  getHeading,
  getRadio,
  leaveApp,
  openLink,
  pressButton,
  pressRadio,
  skipSeconds,
  typeText,
  waitForEnding,
  waitForPaint,
  waitForSeconds,
} from '../support/userActions';

it('Acceptance 1: a first session shows an empty blue mold and is stored as running', async () => {
  const device = await renderNewDevice({ subjects: [] });

  await pressButton('Add a subject');
  await typeText('Name', 'Math');
  await pressRadio('Blue');
  await pressButton('Save');
  await pressRadio('15 minutes');
  await pressButton('Start');

  expect(getButton('Math, 0 percent, 15 minutes left')).toBeVisible();
  expect(hasSvgFill('#5B9BFF', getMold())).toBe(true);
  expect(getMoldFill()).toBeCloseTo(0);
  expect(device.getSessions()).toMatchObject([{ status: 'running', plannedSeconds: 900 }]);
});

it('Acceptance 2: a completed session drops a block that survives a relaunch', async () => {
  const device = await renderNewDevice();
  await pressRadio('15 minutes');
  await pressButton('Start');

  await skipSeconds(device, 900);
  expect(getHeading('Block built')).toBeVisible();

  await waitForEnding();
  expect(screen.getByText('0.25 h')).toBeVisible();
  expect(getTowerSummary()).toBe('September tower: 1 block, 0 gaps, 0.25 h');

  await relaunchApp(device);
  expect(getTowerSummary()).toBe('September tower: 1 block, 0 gaps, 0.25 h');
});

it('Acceptance 3: after 10 seconds away the fill shows the full elapsed time', async () => {
  const device = await renderNewDevice();
  await pressButton('Start');
  await skipSeconds(device, 290);

  await leaveApp(device, 10);
  await waitForPaint();

  expect(getOutcomes(device)).toEqual(['running']);
  expect(getMoldFill()).toBeCloseTo(0.2, 4);
});

it('Acceptance 4: 30 seconds away leave a gap and add no hours', async () => {
  const device = await renderNewDevice({ sessions: [buildSession({ plannedSeconds: 3600 })] });
  await pressButton('Start');

  await leaveApp(device, 30);
  await waitForEnding();

  expect(getOutcomes(device)).toEqual(['completed', 'left_app']);
  expect(getTowerSummary()).toBe('September tower: 1 block, 1 gap, 1 h');
});

it('Acceptance 5: a force-quit at minute 5 leaves a gap at the next launch', async () => {
  const device = await renderNewDevice();
  await pressButton('Start');
  await skipSeconds(device, 300);

  await relaunchApp(device, 60);

  expect(getOutcomes(device)).toEqual(['killed']);
  expect(getTowerSummary()).toBe('September tower: 0 blocks, 1 gap, 0 h');
});

it('Acceptance 6: the block is saved when the user goes to City at completion', async () => {
  const device = await renderNewDevice();
  await pressButton('Start');
  await skipSeconds(device, 1499);

  await waitForSeconds(1);
  await openLink('/city');

  expect(getOutcomes(device)).toEqual(['completed']);
  expect(getRadio('September 2026: 0.42 h, 1 block, 0 gaps')).toBeVisible();
});
