import { selectSettings, updateSettings } from '@/data/settingsRepository';
import type { Settings } from '@/domain/settings';

import { runOrDefault } from './bestEffort';
import type { ActionContext } from './stores';

/** Call after a committed write to subjects or finished sessions. */
export function publishDataChange({ services, stores }: ActionContext): void {
  stores.data.setState(({ dataVersion, settings }) => ({
    dataVersion: dataVersion + 1,
    // The write has committed, so a failed read must not report it as failed.
    settings: runOrDefault(() => selectSettings(services.database), settings),
  }));
}

export function publishSettings({ stores }: ActionContext, changes: Partial<Settings>): void {
  stores.data.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

export function saveSettings(context: ActionContext, changes: Partial<Settings>): void {
  updateSettings(context.services.database, changes);
  publishSettings(context, changes);
}
