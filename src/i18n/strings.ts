import { breakStrings } from './breakStrings';
import { cityStrings } from './cityStrings';
import { importStrings } from './importStrings';
import { legalStrings } from './legalStrings';
import { materialStrings } from './materialStrings';
import { paywallStrings } from './paywallStrings';
import { sessionStrings } from './sessionStrings';
import { settingsStrings } from './settingsStrings';
import { shareStrings } from './shareStrings';
import { subjectStrings } from './subjectStrings';
import { towerStrings } from './towerStrings';

/** Every on-screen text, in British English. */
export const strings = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    dismiss: 'Dismiss',
    done: 'Done',
    goToTower: 'Go to Tower',
    needsPro: (label: string): string => `${label}, needs Pro`,
    saveFailed: 'That could not be saved. Check that your phone has free space, then try again.',
    tryAgain: 'Try again',
    working: 'Working',
  },
  tabs: { tower: 'Tower', city: 'City', settings: 'Settings' },
  errors: {
    unopenable_database: {
      title: 'Storey could not open your data',
      body: 'Nothing has been changed or deleted. Check that your phone has free space, then try again.',
    },
    newer_database: {
      title: 'Storey needs an update',
      body: 'Your data was saved by a newer version. It is untouched: update Storey to open it.',
    },
    crash: {
      title: 'Something went wrong',
      body: 'Your blocks are safe, and a running session carries on.',
    },
    notFound: {
      title: 'Nothing is built here',
      body: 'That link does not lead to a screen in Storey.',
    },
  },
  tower: towerStrings,
  session: sessionStrings,
  break: breakStrings,
  subjects: subjectStrings,
  city: cityStrings,
  share: shareStrings,
  paywall: paywallStrings,
  settings: settingsStrings,
  materials: materialStrings,
  import: importStrings,
  legal: legalStrings,
} as const;
