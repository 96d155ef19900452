import { screen } from '@testing-library/react-native';

import { ShareFrame } from '@/features/share/ShareFrame';

import { getOutcomes } from '../support/launchApp';
import { buildMonthlySessions, buildSession, buildSubjects } from '../support/records';
import { renderNewDevice } from '../support/renderApp';
import { getTowerSummary, listNames } from '../support/screenQueries';
import {
  completeSession,
  getHeading,
  pressButton,
  pressRadio,
  skipSeconds,
  typeText,
  waitForPaint,
  waitForSeconds,
} from '../support/userActions';

it('Acceptance 7: a fourth subject opens the Paywall and is not created', async () => {
  const device = await renderNewDevice({ subjects: buildSubjects('Math', 'Biology', 'History') });

  await pressButton('Manage subjects');
  await pressButton('Add a subject');

  expect(getHeading('Room for every subject')).toBeVisible();
  expect(device.getSubjects()).toHaveLength(3);
});

it('Acceptance 8: Custom opens the Paywall, and with Pro 37 minutes run for 2220 s', async () => {
  const device = await renderNewDevice();

  await pressRadio('Custom, needs Pro');
  expect(getHeading('Study for any length')).toBeVisible();

  await pressButton('Buy for $24.99 / year');
  await pressRadio('Custom');
  await typeText('Minutes', '37');
  await pressButton('Set length');
  await pressButton('Start');
  await skipSeconds(device, 2219);
  expect(getOutcomes(device)).toEqual(['running']);

  await waitForSeconds(1);
  expect(device.getSessions()).toMatchObject([{ status: 'completed', plannedSeconds: 2220 }]);
});

it('Acceptance 9: a free user sees three months in full and older ones locked', async () => {
  const sessions = buildMonthlySessions('2026-05', '2026-06', '2026-07', '2026-08', '2026-09');
  await renderNewDevice({ sessions });

  await pressButton('City');

  expect(listNames('radio')).toEqual([
    'September 2026: 0.42 h, 1 block, 0 gaps',
    'August 2026: 0.42 h, 1 block, 0 gaps',
    'July 2026: 0.42 h, 1 block, 0 gaps',
  ]);
  expect(listNames('button', /needs Pro/)).toEqual(['June 2026, needs Pro', 'May 2026, needs Pro']);
});

it.each([
  { plan: 'free', isPro: false, width: 1080, height: 1920 },
  { plan: 'Pro', isPro: true, width: 2160, height: 3840 },
])('Acceptance 10: a $plan export is the preview at $width × $height', async (row) => {
  const device = await renderNewDevice({ isPro: row.isPro, sessions: [buildSession()] });
  await pressButton('Share');

  await pressButton('Export');
  const [preview, exportFrame] = screen.UNSAFE_getAllByType(ShareFrame);
  expect(exportFrame.props.poster).toEqual(preview.props.poster);

  await waitForPaint();
  const [[, capturedSize]] = device.imageCapture.capturePng.mock.calls;
  expect(capturedSize).toEqual({ width: row.width, height: row.height });
  expect(device.files.sharePng.mock.calls).toEqual([['storey-city.png', 'file:///capture.png']]);
});

it('Acceptance 11: offline, the Paywall says so and the timer still works', async () => {
  const device = await renderNewDevice();
  device.billing.setMode('unavailable');

  await pressRadio('Custom, needs Pro');
  await waitForSeconds(1);
  expect(screen.getByText('Store unavailable, try again')).toBeVisible();
  expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();

  await pressButton('Close');
  await completeSession(device);
  expect(getTowerSummary()).toBe('September tower: 1 block, 0 gaps, 0.42 h');
});
