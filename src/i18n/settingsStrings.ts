import type { Material } from '@/domain/material';
import type { Appearance } from '@/domain/settings';

export const settingsStrings = {
  title: 'Settings',
  freePlan: 'You’re on the free plan',
  seePlans: 'See plans',
  manage: 'Manage',
  study: 'Study',
  pro: 'Pro',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' } satisfies Record<
    Appearance,
    string
  >,
  sessions: 'Sessions',
  offerBreaks: 'Offer breaks',
  endSound: 'Sound at the end',
  keepScreenOn: 'Keep screen on',
  notificationsOff: 'Notifications are off, so a locked phone stays quiet when time is up.',
  openSystemSettings: 'Open system settings',
  systemSettingsFailed: 'The system settings could not be opened.',
  data: 'Your data stays on this phone',
  exportData: 'Export data',
  exported: 'Your export file is ready.',
  exportFailed: 'The export did not work. Check that your phone has free space, then try again.',
  importData: 'Import data',
  deleteData: 'Delete all data',
  deleteTitle: 'Delete all data?',
  deleteBody:
    'This removes every subject, session and setting from this phone. Pro is not affected.',
  deleteContinue: 'Continue',
  deleteFinalTitle: 'This cannot be undone',
  deleteFinalBody: 'Your whole city will be gone for good. To keep a copy, export your data first.',
  deleteConfirm: 'Delete everything',
  deleted: 'All data has been deleted.',
  deleteFailed: 'Your data could not be deleted, and is unchanged. Please try again.',
  about: 'About',
  restore: 'Restore purchases',
  rate: 'Rate Storey',
  rateRequested: 'Thank you. If no prompt appears, you can rate Storey on its store page.',
  rateUnavailable: 'Rating is not available in this build.',
  version: (version: string): string => `Storey ${version}`,
};

export const materialStrings = {
  title: 'Materials',
  note: 'For new blocks. Built blocks keep theirs.',
  unlock: 'Unlock with Pro',
  names: {
    plain: 'Plain',
    marble: 'Marble',
    granite: 'Granite',
    bronze: 'Bronze',
    glass: 'Glass',
    obsidian: 'Obsidian',
  } satisfies Record<Material, string>,
};
