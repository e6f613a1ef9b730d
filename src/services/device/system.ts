import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import type { SystemService } from '../system';

export const deviceSystem: SystemService = {
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  createId: randomUUID,
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
  openSettings: () => Linking.openSettings(),
};
