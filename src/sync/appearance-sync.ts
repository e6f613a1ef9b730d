import { i18n } from '@/i18n';
import { getLocale } from '@/i18n/digits';
import type { Settings } from '@/lib/settings';
import { getServices } from '@/services';
import { useSettingsStore } from '@/stores/settings-store';

function applyAppearance(settings: Settings, previousSettings?: Settings): void {
  const locale = getLocale(settings.language, settings.digits);
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
  if (settings.theme !== previousSettings?.theme) getServices().system.setTheme(settings.theme);
}

/** Keeps i18next's locale and the OS-drawn theme equal to the settings. */
export function startAppearanceSync(): () => void {
  applyAppearance(useSettingsStore.getState());
  return useSettingsStore.subscribe(applyAppearance);
}
