import { getBreakSeconds, isBreakOfferOpen } from '../studyBreak';

describe('isBreakOfferOpen', () => {
  it.each([
    [-1001, false],
    [0, true],
    [299_999, true],
    [300_000, false],
  ])('%i ms after the end of a session is %s', (elapsedMs, expected) => {
    expect(isBreakOfferOpen(1_500_000, 1_500_000 + elapsedMs)).toBe(expected);
  });
});

describe('getBreakSeconds', () => {
  it.each([
    [1, 300],
    [3, 300],
    [4, 900],
    [5, 300],
    [8, 900],
  ])('after block %i of the day is %i', (dayBlockCount, expected) => {
    expect(getBreakSeconds(dayBlockCount)).toBe(expected);
  });
});
