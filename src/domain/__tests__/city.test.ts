import { setTimeZone } from '../../../tests/support/setTimeZone';
import { getSessionTotals, isMonthLocked, listCityMonths, sumSeconds } from '../city';

const buildTotals = (monthKey) => ({ monthKey, completedSeconds: 900, blockCount: 1, gapCount: 2 });

describe.each(['UTC', 'America/Asuncion', 'Pacific/Kiritimati'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['2024-02', false, false],
    ['2024-01', false, false],
    ['2023-11', false, false],
    ['2023-10', false, true],
    ['2023-10', true, false],
  ])('month %s in January 2024, with isPro %s, has isLocked %s', (monthKey, isPro, expected) => {
    expect(isMonthLocked(monthKey, '2024-01', isPro)).toBe(expected);
  });

  it.each([
    [[], ['2023-11']],
    [['2023-09'], ['2023-09', '2023-10', '2023-11']],
    [['2023-12'], ['2023-11', '2023-12']],
  ])('the City of November 2023 with sessions in %j shows %j', (storedKeys, expected) => {
    const months = listCityMonths(storedKeys.map(buildTotals), '2023-11', true);

    expect(months.map((month) => month.monthKey)).toEqual(expected);
  });
});

it('counts an empty month in the free window', () => {
  const months = listCityMonths(['2026-06', '2026-09'].map(buildTotals), '2026-09', false);

  expect(months).toMatchObject([
    { monthKey: '2026-06', isLocked: true, blockCount: 1 },
    { monthKey: '2026-07', isLocked: false, blockCount: 0 },
    { monthKey: '2026-08', isLocked: false, blockCount: 0 },
    { monthKey: '2026-09', isLocked: false, blockCount: 1 },
  ]);
});

it('sums the completed seconds of months', () => {
  expect(sumSeconds(['2026-08', '2026-09'].map(buildTotals))).toBe(1800);
});

it.each([
  [[], { completedSeconds: 0, blockCount: 0, gapCount: 0 }],
  [['abandoned'], { completedSeconds: 0, blockCount: 0, gapCount: 1 }],
  [['completed', 'abandoned', 'completed'], { completedSeconds: 3000, blockCount: 2, gapCount: 1 }],
])('25-minute sessions with the statuses %j total %j', (statuses, expected) => {
  const sessions = statuses.map((status) => ({ status, plannedSeconds: 1500 }));

  expect(getSessionTotals(sessions)).toEqual(expected);
});
