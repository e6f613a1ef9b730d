import { getNextUpdatedAt } from '@/lib/records';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/lib/settings';

import { createValueStore } from './persistence';

export const settingsStore = createValueStore({
  key: 'settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
});

export const useSettingsStore = settingsStore.useStore;

export function updateSettings(changes: Partial<Omit<Settings, 'updatedAt'>>): void {
  settingsStore.save({ ...changes, updatedAt: getNextUpdatedAt(useSettingsStore.getState(), Date.now()) });
}

type SettingsGroupName = 'offsets' | 'adhanOn' | 'reminderLeadMinutes' | 'reminders';

/** Changes some entries of a nested setting, such as one prayer's offset, and keeps the others. */
export function updateSettingsGroup<Name extends SettingsGroupName>(
  name: Name,
  changes: Partial<Settings[Name]>,
): void {
  updateSettings({ [name]: { ...useSettingsStore.getState()[name], ...changes } });
}
