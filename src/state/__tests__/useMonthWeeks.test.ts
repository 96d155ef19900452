import { act } from '@testing-library/react-native';

import { launchNewDevice, runTimers } from '../../../tests/support/launchApp';
import { buildSession, buildSubject } from '../../../tests/support/records';
import { renderAppHook } from '../../../tests/support/renderAppHook';
import { setTimeZone } from '../../../tests/support/setTimeZone';
import { useMonthWeeks } from '../historyQueries';

const SUNDAY = 0;

/** Reads a date and time with no offset in the current time zone. */
const parseLocalTime = (text) => new Date(text).getTime();

/** The weeks of November 2018 start on 28 October and on 4, 11, 18 and 25 November. */
async function renderNovemberFlags({ now, createdAt = '2018-10-01T09:00', sessions = [] }) {
  const { app } = await launchNewDevice({
    nowMs: parseLocalTime(now),
    subjects: [buildSubject({ createdAt: parseLocalTime(createdAt) })],
    sessions: sessions.map(([start, status]) =>
      buildSession({ startedAt: parseLocalTime(start), status }),
    ),
  });
  return renderAppHook(app, () => useMonthWeeks('2018-11', SUNDAY).map((week) => week.isFlagged));
}

// On 4 November 2018, New York repeated an hour and São Paulo skipped midnight.
describe.each(['America/New_York', 'America/Sao_Paulo', 'Pacific/Auckland'])(
  'useMonthWeeks in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    it('flags the weeks that are over and have no block', async () => {
      const flags = await renderNovemberFlags({
        now: '2018-11-28T12:00',
        sessions: [
          ['2018-11-10T23:50', 'completed'],
          ['2018-11-12T10:00', 'abandoned'],
        ],
      });

      expect(flags.current).toEqual([true, false, true, true, false]);
    });

    it('counts the blocks of a week that lie in the adjacent months', async () => {
      const flags = await renderNovemberFlags({
        now: '2018-12-15T12:00',
        sessions: [
          ['2018-10-28T00:00', 'completed'],
          ['2018-12-01T23:59', 'completed'],
        ],
      });

      expect(flags.current).toEqual([false, true, true, true, false]);
    });

    it('does not flag the weeks before the first subject', async () => {
      const flags = await renderNovemberFlags({
        now: '2018-12-15T12:00',
        createdAt: '2018-11-11T00:00',
      });

      expect(flags.current).toEqual([false, false, true, true, true]);
    });

    it('flags a week once its last day ends, without a relaunch', async () => {
      const flags = await renderNovemberFlags({ now: '2018-11-03T23:59:59' });
      expect(flags.current[0]).toBe(false);

      act(() => runTimers(1));

      expect(flags.current[0]).toBe(true);
    });
  },
);
