/** The latest transition to the background, recorded by native code. It survives process death. */
export interface BackgroundEvent {
  backgroundedAt: number;
  isScreenLocked: boolean;
}
