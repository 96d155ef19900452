import { setTimeZone } from '../../../tests/support/setTimeZone';
import { createFormatters } from '../createFormatters';

const enGbFormatters = createFormatters('en-GB', null);

it.each([
  [0, '0 h', '0 h'],
  [900, '0.25 h', '0.25 h'],
  [1500, '0.42 h', '0.42 h'],
  [5400, '1.5 h', '1.5 h'],
  [35_940, '9.98 h', '9.98 h'],
  [36_000, '10 h', '10 h'],
  [44_280, '12.3 h', '12 h'],
  [4_444_920, '1,234.7 h', '1,235 h'],
])('%i s is %s, or %s above a tower', (seconds, expected, expectedShort) => {
  expect(enGbFormatters.formatHours(seconds)).toBe(expected);
  expect(enGbFormatters.formatShortHours(seconds)).toBe(expectedShort);
});

it.each([
  [0, '0 min'],
  [3540, '59 min'],
  [3600, '1 h'],
  [5100, '1 h 25 min'],
])('a duration of %i s is %s', (seconds, expected) => {
  expect(enGbFormatters.formatDuration(seconds)).toBe(expected);
});

it.each([
  [0, '0:00'],
  [1, '0:01'],
  [59_001, '1:00'],
  [1_026_000, '17:06'],
  [3_599_000, '59:59'],
  [3_723_000, '1:02:03'],
])('a countdown of %i ms is %s', (remainingMs, expected) => {
  expect(enGbFormatters.formatCountdown(remainingMs)).toBe(expected);
});

it.each([
  ['en-GB', '1,234.7 h', '17:06'],
  ['de-DE', '1.234,7 h', '17:06'],
  ['ar-EG', '١٬٢٣٤٫٧ h', '١٧:٠٦'],
  ['th-TH', '1,234.7 h', '17:06'],
])('numbers in %s read %s and %s', (locale, expectedHours, expectedCountdown) => {
  const formatters = createFormatters(locale, null);

  expect(formatters.formatHours(4_444_920)).toBe(expectedHours);
  expect(formatters.formatCountdown(1_026_000)).toBe(expectedCountdown);
});

// Separators and era names vary between ICU versions.
it.each([
  ['en-GB', /^October 2026$/],
  ['de-DE', /^Oktober 2026$/],
  ['ar-EG', /^أكتوبر ٢٠٢٦$/],
  ['th-TH', /^ตุลาคม .*2026$/],
])('the month 2026-10 in %s is Gregorian', (locale, expected) => {
  expect(createFormatters(locale, null).formatMonthAndYear('2026-10')).toMatch(expected);
});

it.each([
  ['en-GB', /^Tuesday,? 15 September$/],
  ['de-DE', /^Dienstag, 15\. September$/],
])('a day in %s matches %s', (locale, expected) => {
  expect(createFormatters(locale, null).formatDay(new Date(2026, 8, 15))).toMatch(expected);
});

it.each([
  ['en-GB', null, /^14:05$/],
  ['en-GB', false, /^2:05\spm$/],
  ['en-US', null, /^2:05\sPM$/],
  ['en-US', true, /^14:05$/],
])('a time in %s with uses24HourClock %s matches %s', (locale, uses24HourClock, expected) => {
  const timeMs = new Date(2026, 8, 15, 14, 5).getTime();

  expect(createFormatters(locale, uses24HourClock).formatTime(timeMs)).toMatch(expected);
});

it('a formatter that is already in use follows a change of time zone', () => {
  const { formatTime } = createFormatters('en-GB', true);
  const timeMs = Date.parse('2026-09-15T12:00Z');
  setTimeZone('Europe/Berlin');
  expect(formatTime(timeMs)).toBe('14:00');

  setTimeZone('Asia/Kathmandu');

  expect(formatTime(timeMs)).toBe('17:45');
});
