import type { Material } from './material';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  installId: string;
  material: Material;
  lastLengthSeconds: number;
  lastSubjectId: string | null;
  appearance: Appearance;
  isBreakOfferEnabled: boolean;
  isEndSoundEnabled: boolean;
  isKeepAwakeEnabled: boolean;
  hasStartedSession: boolean;
  hasDetectedScreenLock: boolean;
  /** The session whose break was last taken or declined. */
  lastBreakSessionId: string | null;
  /** Both are set while a break runs, and null otherwise. */
  breakEndsAt: number | null;
  breakSeconds: number | null;
}

/** The settings that the user sets directly. */
export type Preferences = Pick<
  Settings,
  | 'material'
  | 'lastLengthSeconds'
  | 'lastSubjectId'
  | 'appearance'
  | 'isBreakOfferEnabled'
  | 'isEndSoundEnabled'
  | 'isKeepAwakeEnabled'
>;
