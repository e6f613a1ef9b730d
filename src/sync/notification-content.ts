import type { Formatter } from '@/i18n/formatter';
import { NOTIFICATION_PATHS, type PlannedNotification } from '@/lib/notifications';
import { MINUTE_MS } from '@/lib/time';
import type { NotificationLabels, NotificationRequest } from '@/services/notifications';
import { getFormatter } from '@/stores/formatter';
import { useLocationStore } from '@/stores/location-store';
import { useNotificationStore } from '@/stores/notification-store';

type NotificationText = Pick<NotificationRequest, 'title' | 'body'>;

/** The city tells a traveller which location the time was calculated for. */
function formatTimeAndCity(instant: number, { t, language, formatTime }: Formatter): string {
  const city = useLocationStore.getState().location?.city;
  return city
    ? t('common.joined', { first: formatTime(instant), second: city[language] })
    : formatTime(instant);
}

function formatText(notification: PlannedNotification, formatter: Formatter): NotificationText {
  const { t, formatPrayerName } = formatter;
  switch (notification.kind) {
    case 'adhan':
      return {
        title: t('notifications.alerts.adhan', { prayer: formatPrayerName(notification.ref) }),
        body: formatTimeAndCity(notification.instant, formatter),
      };
    case 'beforePrayer': {
      const { ref, leadMinutes, instant } = notification;
      return {
        title: t('notifications.alerts.beforePrayer', { prayer: formatPrayerName(ref), count: leadMinutes }),
        body: formatTimeAndCity(instant + leadMinutes * MINUTE_MS, formatter),
      };
    }
    default:
      return {
        title: t(`notifications.alerts.${notification.kind}.title`),
        body: t(`notifications.alerts.${notification.kind}.body`),
      };
  }
}

/** Adds the text, in the current language, and the path to `notification`. */
export function createNotificationRequest(notification: PlannedNotification): NotificationRequest {
  const { id, kind, instant } = notification;
  const { title, body } = formatText(notification, getFormatter());
  const url = NOTIFICATION_PATHS[kind];
  // An Android alarm stays inexact until it is scheduled again, so the permission is part of the signature.
  const isExact = useNotificationStore.getState().access?.canScheduleExactly;
  return {
    id,
    kind,
    instant,
    title,
    body,
    url,
    signature: JSON.stringify([instant, title, body, url, isExact]),
  };
}

export function getNotificationLabels(): NotificationLabels {
  const { t } = getFormatter();
  return {
    channels: { adhan: t('notifications.channels.adhan'), reminders: t('notifications.channels.reminders') },
    actions: { mosque: t('notifications.actions.mosque'), home: t('notifications.actions.home') },
  };
}
