import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdhanSection } from '@/components/notifications/AdhanSection';
import { DailyReminderSection } from '@/components/notifications/DailyReminderSection';
import { NextAlertCard } from '@/components/notifications/NextAlertCard';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { PrayerReminderSection } from '@/components/notifications/PrayerReminderSection';
import { Screen } from '@/components/ui';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.notifications')}>
      <NotificationPrompt />
      <NextAlertCard />
      <AdhanSection hasPrompt={false} />
      <PrayerReminderSection />
      <DailyReminderSection title={t('notifications.reminders.title')} hasPrompt={false} />
    </Screen>
  );
}
