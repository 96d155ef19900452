import { buildSession } from '../../../tests/support/records';
import { setTimeZone } from '../../../tests/support/setTimeZone';
import { groupSessionsByDay } from '../monthDays';
import { groupDaysByWeek, isWeekFlagged } from '../monthWeeks';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

function getWeeks(monthKey, weekStartsOn, sessions = []) {
  return groupDaysByWeek(monthKey, groupSessionsByDay(monthKey, sessions), weekStartsOn);
}

describe('groupDaysByWeek', () => {
  it.each([
    ['Europe/Berlin', '2026-03', MONDAY, [1, 7, 7, 7, 7, 2]],
    ['America/New_York', '2026-11', SUNDAY, [7, 7, 7, 7, 2]],
    ['Africa/Cairo', '2024-04', SATURDAY, [5, 7, 7, 7, 4]],
    ['America/Sao_Paulo', '2018-11', SUNDAY, [3, 7, 7, 7, 6]],
    ['America/Sao_Paulo', '2018-11', MONDAY, [4, 7, 7, 7, 5]],
    ['America/Asuncion', '2023-10', SUNDAY, [7, 7, 7, 7, 3]],
    ['Australia/Lord_Howe', '2026-10', MONDAY, [4, 7, 7, 7, 6]],
  ])('in %s clips %s, from weekday %i, to %j days', (timeZone, monthKey, weekday, expected) => {
    setTimeZone(timeZone);

    expect(getWeeks(monthKey, weekday).map((week) => week.days.length)).toEqual(expected);
  });

  it.each([
    ['Europe/Berlin', '2026-03', MONDAY, 0, '2026-02-23T00:00+01:00', '2026-03-02T00:00+01:00'],
    ['Europe/Berlin', '2026-03', MONDAY, 4, '2026-03-23T00:00+01:00', '2026-03-30T00:00+02:00'],
    ['America/Sao_Paulo', '2018-11', SUNDAY, 0, '2018-10-28T00:00-03:00', '2018-11-04T01:00-02:00'],
    ['America/Sao_Paulo', '2018-11', SUNDAY, 1, '2018-11-04T01:00-02:00', '2018-11-11T00:00-02:00'],
  ])('in %s bounds %s, weekday %i, week %i', (timeZone, monthKey, weekday, index, start, end) => {
    setTimeZone(timeZone);

    expect(getWeeks(monthKey, weekday)[index]).toMatchObject({
      startMs: Date.parse(start),
      endMs: Date.parse(end),
    });
  });

  it.each([
    [MONDAY, [1500, 0, 0, 0, 0]],
    [SUNDAY, [0, 1500, 0, 0, 0]],
  ])('from weekday %i sums a Sunday block as %j', (weekday, expected) => {
    const session = buildSession({ startedAt: new Date(2026, 8, 6, 12).getTime() });

    const weeks = getWeeks('2026-09', weekday, [session]);

    expect(weeks.map((week) => week.completedSeconds)).toEqual(expected);
  });
});

describe('isWeekFlagged', () => {
  const week = { startMs: 1000, endMs: 2000, days: [], completedSeconds: 0 };
  const context = { nowMs: 5000, firstActivityAt: 0, hasBlockInAdjacentMonth: false };

  it.each([
    ['has just ended', { nowMs: 2000 }, true],
    ['is not over', { nowMs: 1999 }, false],
    ['contains the first activity', { firstActivityAt: 1999 }, true],
    ['ended before the first activity', { firstActivityAt: 2000 }, false],
    ['precedes any activity', { firstActivityAt: null }, false],
    ['has a block in the adjacent month', { hasBlockInAdjacentMonth: true }, false],
  ])('for an empty week that %s', (_name, overrides, expected) => {
    expect(isWeekFlagged(week, { ...context, ...overrides })).toBe(expected);
  });

  it('is false for a week with a block', () => {
    expect(isWeekFlagged({ ...week, completedSeconds: 60 }, context)).toBe(false);
  });
});
