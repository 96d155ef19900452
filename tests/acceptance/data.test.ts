import { buildSession } from '../support/records';
import { renderNewDevice } from '../support/renderApp';
import { getTowerSummary } from '../support/screenQueries';
import { getButton, getHeading, pressButton, waitForPaint } from '../support/userActions';

it('Acceptance 12: Delete all data, confirmed twice, shows the first-launch state', async () => {
  await renderNewDevice({ sessions: [buildSession()] });
  await pressButton('Settings');

  await pressButton('Delete all data');
  await pressButton('Continue');
  await pressButton('Delete everything');
  await waitForPaint();

  expect(getHeading('Add a subject to start.')).toBeVisible();
  expect(getButton('New phone? Import your city')).toBeVisible();
  expect(getTowerSummary()).toBe('September tower: 0 blocks, 0 gaps, 0 h');
});
