// Hermes has no Intl.PluralRules, without which i18next picks the wrong Arabic plural forms.
import 'intl-pluralrules';

import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { localizeDigits } from './digits';
import { getTranslation, type Translation } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** Writes every interpolated number in the locale's digits. Strings, such as usernames, are left as they are. */
const digitFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, locale) =>
    typeof value === 'number' ? localizeDigits(String(value), locale) : value,
};

export const i18n = createInstance().use(digitFormatter).use(initReactI18next);

void i18n.init({
  lng: 'ar',
  fallbackLng: 'ar',
  initAsync: false,
  resources: { ar: { translation: getTranslation('ar') }, en: { translation: getTranslation('en') } },
  interpolation: { escapeValue: false, alwaysFormat: true },
});
