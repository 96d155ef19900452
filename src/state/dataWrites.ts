import { selectSettings, updateSettings } from '@/data/settingsRepository';
import type { Settings } from '@/domain/settings';

import type { ActionContext } from './stores';

/** Call after a committed write to subjects or finished sessions. */
export function publishDataChange({ services, stores }: ActionContext): void {
  stores.data.setState(({ dataVersion }) => ({
    dataVersion: dataVersion + 1,
    settings: selectSettings(services.database),
  }));
}

export function publishSettings({ stores }: ActionContext, changes: Partial<Settings>): void {
  stores.data.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

export function saveSettings(context: ActionContext, changes: Partial<Settings>): void {
  updateSettings(context.services.database, changes);
  publishSettings(context, changes);
}
