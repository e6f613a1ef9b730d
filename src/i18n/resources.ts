import type { Language } from '@/lib/settings';

import { aboutMessages } from './messages/about';
import { accountMessages } from './messages/account';
import { adhkarMessages } from './messages/adhkar';
import { backupMessages } from './messages/backup';
import { calendarMessages } from './messages/calendar';
import { challengesMessages } from './messages/challenges';
import { citationsMessages } from './messages/citations';
import { commonMessages } from './messages/common';
import { companionsMessages } from './messages/companions';
import { datesMessages } from './messages/dates';
import { excusedMessages } from './messages/excused';
import { khatmaMessages } from './messages/khatma';
import { locationMessages } from './messages/location';
import { muhasabaMessages } from './messages/muhasaba';
import { notificationsMessages } from './messages/notifications';
import { onboardingMessages } from './messages/onboarding';
import { prayerSettingsMessages } from './messages/prayer-settings';
import { prayersMessages } from './messages/prayers';
import { qiblaMessages } from './messages/qibla';
import { settingsMessages } from './messages/settings';
import { statsMessages } from './messages/stats';
import { storageMessages } from './messages/storage';
import { todayMessages } from './messages/today';
import { travelMessages } from './messages/travel';
import { widgetsMessages } from './messages/widgets';

/** Each feature keeps its Arabic and English messages side by side in one file. */
const MESSAGES = {
  about: aboutMessages,
  account: accountMessages,
  adhkar: adhkarMessages,
  backup: backupMessages,
  calendar: calendarMessages,
  challenges: challengesMessages,
  citations: citationsMessages,
  common: commonMessages,
  companions: companionsMessages,
  dates: datesMessages,
  excused: excusedMessages,
  khatma: khatmaMessages,
  location: locationMessages,
  muhasaba: muhasabaMessages,
  notifications: notificationsMessages,
  onboarding: onboardingMessages,
  prayerSettings: prayerSettingsMessages,
  prayers: prayersMessages,
  qibla: qiblaMessages,
  settings: settingsMessages,
  stats: statsMessages,
  storage: storageMessages,
  today: todayMessages,
  travel: travelMessages,
  widgets: widgetsMessages,
};

export type Translation = { [Feature in keyof typeof MESSAGES]: (typeof MESSAGES)[Feature]['en'] };

export function getTranslation(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(MESSAGES).map(([feature, messages]) => [feature, messages[language]]),
  );
}
