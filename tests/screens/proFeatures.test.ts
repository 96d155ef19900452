import { screen } from '@testing-library/react-native';

import { buildSubjects } from '../support/records';
import { renderNewDevice } from '../support/renderApp';
import { listNames } from '../support/screenQueries';
import {
  completeSession,
  getButton,
  getHeading,
  getRadio,
  pressButton,
  pressRadio,
  setProEntitlement,
  skipSeconds,
  typeText,
} from '../support/userActions';

const DAY_SECONDS = 86_400;

async function renderCustomLength() {
  const device = await renderNewDevice({ isPro: true });
  await pressRadio('Custom');
  return device;
}

describe('a custom length', () => {
  it.each([
    ['1', 'Custom, 1 minute'],
    ['240', 'Custom, 240 minutes'],
    ['٣٧', 'Custom, 37 minutes'],
    ['45', '45 minutes'],
  ])('typed as "%s" selects "%s"', async (text, expected) => {
    await renderCustomLength();

    await typeText('Minutes', text);
    await pressButton('Set length');

    expect(getRadio(expected)).toBeChecked();
  });

  it.each(['', '0', '241', '2.5'])('typed as "%s" is refused', async (text) => {
    await renderCustomLength();

    await typeText('Minutes', text);

    expect(screen.getByText('Enter whole minutes from 1 to 240.')).toBeVisible();
    expect(getButton('Set length')).toBeDisabled();
  });

  it('steps from a shortcut', async () => {
    await renderCustomLength();

    await pressRadio('35 minutes');
    await pressButton('One minute more');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('36');
  });

  it('of 37 minutes falls back to 25 after a lapse', async () => {
    const device = await renderCustomLength();
    await typeText('Minutes', '37');
    await pressButton('Set length');

    await setProEntitlement(device, false);

    expect(getRadio('25 minutes')).toBeChecked();
  });
});

describe('materials', () => {
  it('are shown to a free user, and a choice opens the Paywall', async () => {
    await renderNewDevice({ initialUrl: '/materials' });
    expect(listNames('radio', /needs Pro/)).toHaveLength(5);

    await pressRadio('Marble, needs Pro');

    expect(getHeading('Build in marble and more')).toBeVisible();
  });

  it('stay on built blocks after a lapse, while new blocks are plain', async () => {
    const device = await renderNewDevice({ isPro: true, initialUrl: '/materials' });
    await pressRadio('Marble');
    await pressButton('Back');
    await completeSession(device);

    await setProEntitlement(device, false);
    await completeSession(device);

    expect(device.getSessions().map(({ material }) => material)).toEqual(['marble', 'plain']);
  });

  it('show Plain as chosen after a lapse', async () => {
    const device = await renderNewDevice({ isPro: true, initialUrl: '/materials' });
    await pressRadio('Marble');

    await setProEntitlement(device, false);

    expect(getRadio('Plain')).toBeChecked();
  });
});

describe('a lapse with five subjects', () => {
  async function renderLapse() {
    const subjects = buildSubjects('Math', 'Biology', 'History', 'Art', 'Latin');
    const device = await renderNewDevice({ subjects, isPro: true });
    await pressRadio('Latin');
    await setProEntitlement(device, false);
  }

  it('keeps the last two visible but locked', async () => {
    await renderLapse();

    expect(listNames('radio').slice(0, 5)).toEqual([
      'Math',
      'Biology',
      'History',
      'Art, needs Pro',
      'Latin, needs Pro',
    ]);
  });

  it('selects the first subject in place of a locked one', async () => {
    await renderLapse();

    expect(getRadio('Math')).toBeChecked();
  });

  it('opens the Paywall from a locked chip', async () => {
    await renderLapse();

    await pressRadio('Art, needs Pro');

    expect(getHeading('Room for every subject')).toBeVisible();
  });

  it('opens the Paywall from a locked row', async () => {
    await renderLapse();
    await pressButton('Manage subjects');

    await pressButton('Art, 0 h, needs Pro');

    expect(getHeading('Room for every subject')).toBeVisible();
  });
});

it.each([
  [0, 'Custom'],
  [1, 'Custom, needs Pro'],
])(
  '%i s past expiresAt plus 3 days, with no relaunch, Tower offers "%s"',
  async (seconds, name) => {
    const device = await renderNewDevice({ isPro: true });

    await skipSeconds(device, (365 + 3) * DAY_SECONDS + seconds);

    expect(getRadio(name)).toBeVisible();
  },
);
