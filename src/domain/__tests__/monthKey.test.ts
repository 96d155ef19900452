import { setTimeZone } from '../../../tests/support/setTimeZone';
import { getDayStart, getMonthKey, isMonthKey, listMonthKeys, shiftMonthKey } from '../monthKey';

describe('getMonthKey', () => {
  it.each([
    ['UTC', '2026-09-30T23:59:59.999Z', '2026-09'],
    ['UTC', '2026-10-01T00:00:00.000Z', '2026-10'],
    ['America/Los_Angeles', '2026-10-01T06:59:59.999Z', '2026-09'],
    ['America/Los_Angeles', '2026-10-01T07:00:00.000Z', '2026-10'],
    ['Asia/Kathmandu', '2026-09-30T18:14:59.999Z', '2026-09'],
    ['Asia/Kathmandu', '2026-09-30T18:15:00.000Z', '2026-10'],
    ['Pacific/Kiritimati', '2026-12-31T09:59:59.999Z', '2026-12'],
    ['Pacific/Kiritimati', '2026-12-31T10:00:00.000Z', '2027-01'],
    // Daylight saving skipped the midnight that began this month.
    ['America/Asuncion', '2023-10-01T03:59:59.999Z', '2023-09'],
    ['America/Asuncion', '2023-10-01T04:00:00.000Z', '2023-10'],
  ])('in %s puts %s in %s', (timeZone, timestamp, expected) => {
    setTimeZone(timeZone);

    expect(getMonthKey(Date.parse(timestamp))).toBe(expected);
  });
});

describe('getDayStart', () => {
  it.each([
    ['Europe/Berlin', '2026-03', 29, '2026-03-28T23:00:00.000Z'],
    ['Europe/Berlin', '2026-03', 30, '2026-03-29T22:00:00.000Z'],
    ['America/Asuncion', '2023-10', 1, '2023-10-01T04:00:00.000Z'],
  ])('in %s starts %s day %i at %s', (timeZone, monthKey, dayOfMonth, expected) => {
    setTimeZone(timeZone);

    expect(getDayStart(monthKey, dayOfMonth).toISOString()).toBe(expected);
  });
});

describe.each(['UTC', 'America/Asuncion', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'month arithmetic in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    it.each([
      ['2023-09', 1, '2023-10'],
      ['2023-10', -1, '2023-09'],
      ['2024-01', -2, '2023-11'],
      ['2023-12', 1, '2024-01'],
    ])('shifts %s by %i to %s', (monthKey, monthCount, expected) => {
      expect(shiftMonthKey(monthKey, monthCount)).toBe(expected);
    });

    it('lists the months across a year end', () => {
      expect(listMonthKeys('2023-10', '2024-01')).toEqual([
        '2023-10',
        '2023-11',
        '2023-12',
        '2024-01',
      ]);
    });
  },
);

describe('isMonthKey', () => {
  it.each([
    ['2026-01', true],
    ['2026-12', true],
    ['2026-00', false],
    ['2026-13', false],
    ['2026-1', false],
    ['2026-01-01', false],
    ['٢٠٢٦-٠١', false],
  ])('of %s is %s', (value, expected) => {
    expect(isMonthKey(value)).toBe(expected);
  });
});
