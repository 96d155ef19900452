import type { AppDriver } from '../support/createAppDriver';

/** One state of one screen, for the screenshots and the accessibility tests. */
export interface Scenario {
  /** `screen_state`, the start of the screenshot's file name. */
  name: string;
  /** Also captured at other sizes, with large text, with long names and in other locales. */
  isMain?: boolean;
  /** `arrange` pauses the clock to hold a transient state. axe needs timers, so it cannot run. */
  isPaused?: boolean;
  /** Takes a fresh install to the state. */
  arrange: (app: AppDriver) => Promise<unknown>;
}
