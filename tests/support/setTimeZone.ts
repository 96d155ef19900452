/** Defined by timeZoneEnvironment.js. */
declare function setProcessTimeZone(timeZone: string): void;

/** Changes the time zone until the end of the current test, and asserts that it did change. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
  // Both sides are resolved, because ICU reports some zones under an alias.
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(
    new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
  );
}
