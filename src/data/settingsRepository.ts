import type { Settings } from '@/domain/settings';

import type { Database } from './Database';

const COLUMNS: Record<keyof Settings, string> = {
  installId: 'install_id',
  material: 'material',
  lastLengthSeconds: 'last_length_seconds',
  lastSubjectId: 'last_subject_id',
  appearance: 'appearance',
  isBreakOfferEnabled: 'is_break_offer_enabled',
  isEndSoundEnabled: 'is_end_sound_enabled',
  isKeepAwakeEnabled: 'is_keep_awake_enabled',
  hasStartedSession: 'has_started_session',
  hasDetectedScreenLock: 'has_detected_screen_lock',
  lastBreakSessionId: 'last_break_session_id',
  breakEndsAt: 'break_ends_at',
  breakSeconds: 'break_seconds',
};

type SettingsRow = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? 0 | 1 : Settings[Key];
};

export function selectSettings(database: Database): Settings {
  const columnList = Object.entries(COLUMNS).map(([field, column]) => `${column} AS ${field}`);
  const [row] = database.query<SettingsRow>(`SELECT ${columnList.join(', ')} FROM settings`);
  if (!row) throw new Error('Table settings has no row');
  return {
    ...row,
    isBreakOfferEnabled: row.isBreakOfferEnabled === 1,
    isEndSoundEnabled: row.isEndSoundEnabled === 1,
    isKeepAwakeEnabled: row.isKeepAwakeEnabled === 1,
    hasStartedSession: row.hasStartedSession === 1,
    hasDetectedScreenLock: row.hasDetectedScreenLock === 1,
  };
}

export function insertDefaultSettings(database: Database, installId: string): void {
  database.run('INSERT INTO settings (id, install_id) VALUES (1, ?)', [installId]);
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  const fields = Object.keys(changes) as (keyof Settings)[];
  database.run(
    `UPDATE settings SET ${fields.map((field) => `${COLUMNS[field]} = ?`).join(', ')}`,
    Object.values(changes).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}
