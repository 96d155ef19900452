import { getOutcomes, launchRunningSession, runTimers } from '../../../tests/support/launchApp';
import { setTimeZone } from '../../../tests/support/setTimeZone';

describe('clock changes', () => {
  it.each([
    [20, 'running'],
    [20.001, 'left_app'],
  ])('a setback of %d s in the foreground gives %s', async (setbackSeconds, expected) => {
    const { device } = await launchRunningSession(60);

    device.clock.shiftWallClock(-setbackSeconds);
    runTimers(1);

    expect(getOutcomes(device)).toEqual([expected]);
  });

  it.each([
    [5, 20, 'running'],
    [5, 20.001, 'left_app'],
    [25, 10, 'left_app'],
  ])('%d s away with a setback of %d s gives %s', async (awaySeconds, setbackSeconds, expected) => {
    const { device } = await launchRunningSession(60);

    device.simulateBackground();
    device.clock.shiftWallClock(-setbackSeconds);
    runTimers(awaySeconds);
    device.simulateForeground();

    expect(getOutcomes(device)).toEqual([expected]);
  });

  it('recognizes a lock after a small setback to before the start', async () => {
    const { device } = await launchRunningSession(1);
    device.clock.shiftWallClock(-10);
    runTimers(1);

    device.simulateScreenLock();
    runTimers(600);
    device.simulateForeground();

    expect(getOutcomes(device)).toEqual(['running']);
  });

  it('leaves a gap when small setbacks reach more than 20 s before the start', async () => {
    const { device } = await launchRunningSession(1);

    for (const setbackSeconds of [15, 15]) {
      device.clock.shiftWallClock(-setbackSeconds);
      runTimers(1);
    }

    expect(getOutcomes(device)).toEqual(['left_app']);
  });

  it('takes 25 minutes across the end of daylight saving', async () => {
    setTimeZone('America/New_York');
    const nowMs = Date.parse('2026-11-01T01:50:00-04:00');

    const { device } = await launchRunningSession(1500, { nowMs });

    expect(device.getSessions()).toMatchObject([
      { status: 'completed', endedAt: Date.parse('2026-11-01T01:15:00-05:00') },
    ]);
  });

  it('keeps the month of the start across the month end', async () => {
    const nowMs = new Date(2026, 8, 30, 23, 50).getTime();

    const { device } = await launchRunningSession(1500, { nowMs });

    expect(device.getSessions()).toMatchObject([{ status: 'completed', monthKey: '2026-09' }]);
  });

  it('keeps the month of the start across a time zone change', async () => {
    setTimeZone('Asia/Tokyo');
    const nowMs = Date.parse('2026-10-01T00:10:00+09:00');
    const { device } = await launchRunningSession(60, { nowMs });

    setTimeZone('Pacific/Honolulu');
    runTimers(1440);

    expect(device.getSessions()).toMatchObject([{ status: 'completed', monthKey: '2026-10' }]);
  });
});
