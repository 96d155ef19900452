export const PRESET_LENGTHS_SECONDS: readonly number[] = [900, 1500, 2700, 3600];
const DEFAULT_LENGTH_SECONDS = 1500;
export const MIN_LENGTH_MINUTES = 1;
export const MAX_LENGTH_MINUTES = 240;

export function isPresetLength(lengthSeconds: number): boolean {
  return PRESET_LENGTHS_SECONDS.includes(lengthSeconds);
}

export function isValidLengthMinutes(minutes: number): boolean {
  return (
    Number.isInteger(minutes) && minutes >= MIN_LENGTH_MINUTES && minutes <= MAX_LENGTH_MINUTES
  );
}

/** Returns the length of a new session. A custom length needs Pro. */
export function getEffectiveLengthSeconds(lastLengthSeconds: number, isPro: boolean): number {
  return isPro || isPresetLength(lastLengthSeconds) ? lastLengthSeconds : DEFAULT_LENGTH_SECONDS;
}
