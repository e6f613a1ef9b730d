import { getTranslation } from '../../src/i18n/resources';

import type { Language } from './open-app';

/** Returns the message at the dotted `key`, without interpolation. */
export function getMessage(language: Language, key: string): string {
  return key.split('.').reduce((messages: any, name) => messages[name], getTranslation(language));
}
