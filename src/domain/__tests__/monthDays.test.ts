import { buildSession } from '../../../tests/support/records';
import { setTimeZone } from '../../../tests/support/setTimeZone';
import { groupSessionsByDay } from '../monthDays';

describe('groupSessionsByDay', () => {
  it.each([
    ['2026-02', 28],
    ['2028-02', 29],
    ['2026-09', 30],
    ['2026-10', 31],
  ])('gives %s %i days', (monthKey, expectedCount) => {
    expect(groupSessionsByDay(monthKey, [])).toHaveLength(expectedCount);
  });

  it('lists gaps but counts only blocks', () => {
    const sessions = [
      buildSession({ plannedSeconds: 900 }),
      buildSession({ status: 'abandoned' }),
      buildSession({ plannedSeconds: 2700 }),
    ];

    expect(groupSessionsByDay('2026-09', sessions)[14]).toEqual({
      dayOfMonth: 15,
      sessions,
      completedSeconds: 3600,
      blockCount: 2,
    });
  });

  it.each([
    ['a 23-hour day', 'Europe/Berlin', '2026-03', '2026-03-29T23:59:59+02:00', 29],
    ['the day after a 23-hour day', 'Europe/Berlin', '2026-03', '2026-03-30T00:00:00+02:00', 30],
    ['a 25-hour day', 'America/New_York', '2026-11', '2026-11-01T23:59:59-05:00', 1],
    ['a day with no midnight', 'America/Sao_Paulo', '2018-11', '2018-11-04T01:00:00-02:00', 4],
    ['the eve of that day', 'America/Sao_Paulo', '2018-11', '2018-11-03T23:59:59-03:00', 3],
    ['the month end', 'Asia/Tokyo', '2026-09', '2026-09-30T23:50:00+09:00', 30],
    ['the 1st, after a flight west', 'Pacific/Honolulu', '2026-10', '2026-10-01T00:10:00+09:00', 1],
    ['the 30th, after a flight east', 'Asia/Tokyo', '2026-09', '2026-09-30T23:00:00-10:00', 30],
  ])('assigns a session on %s', (_name, timeZone, monthKey, timestamp, expectedDay) => {
    setTimeZone(timeZone);
    const session = buildSession({ startedAt: Date.parse(timestamp), monthKey });

    const days = groupSessionsByDay(monthKey, [session]);

    expect(days.filter((day) => day.blockCount > 0)).toMatchObject([{ dayOfMonth: expectedDay }]);
  });
});
