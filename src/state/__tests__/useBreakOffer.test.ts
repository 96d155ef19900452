import { act } from '@testing-library/react-native';

import { launchRunningSession, runTimers } from '../../../tests/support/launchApp';
import { buildSession } from '../../../tests/support/records';
import { renderAppHook } from '../../../tests/support/renderAppHook';
import { useBreakOffer } from '../useBreakOffer';

function buildEarlierSession(dayOfMonth, hour, status = 'completed') {
  return buildSession({ startedAt: new Date(2026, 8, dayOfMonth, hour).getTime(), status });
}

describe('useBreakOffer', () => {
  it.each([
    [1499, undefined],
    [1500, 300],
    [1799, 300],
    [1800, undefined],
  ])('%i s after the start of a 25-minute session offers %s s', async (seconds, expected) => {
    const { app } = await launchRunningSession();
    const offer = renderAppHook(app, useBreakOffer);

    act(() => runTimers(seconds));

    expect(offer.current?.lengthSeconds).toBe(expected);
  });

  it.each([
    ['a block today', buildEarlierSession(15, 6), 900],
    ['a gap today', buildEarlierSession(15, 6, 'abandoned'), 300],
    ['a block yesterday', buildEarlierSession(14, 23), 300],
  ])('after %s and three more blocks today', async (_name, firstSession, expectedSeconds) => {
    const sessions = [firstSession, buildEarlierSession(15, 7), buildEarlierSession(15, 8)];

    const { app } = await launchRunningSession(1500, { sessions });

    expect(renderAppHook(app, useBreakOffer).current.lengthSeconds).toBe(expectedSeconds);
  });

  it('offers nothing after a gap', async () => {
    const { app } = await launchRunningSession(1499);

    app.giveUpSession();
    runTimers(1);

    expect(renderAppHook(app, useBreakOffer).current).toBeNull();
  });

  it('offers nothing when the setting is off', async () => {
    const { app } = await launchRunningSession(1500);

    app.savePreferences({ isBreakOfferEnabled: false });

    expect(renderAppHook(app, useBreakOffer).current).toBeNull();
  });

  it.each(['startBreak', 'declineBreak'])('withdraws the offer after %s', async (action) => {
    const { app } = await launchRunningSession(1500);
    const offer = renderAppHook(app, useBreakOffer);

    act(() => app[action](offer.current));

    expect(offer.current).toBeNull();
  });
});
