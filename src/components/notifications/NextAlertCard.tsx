import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconBadge, Skeleton, Text } from '@/components/ui';
import { useNow, useToday } from '@/hooks/use-clock';
import { useExcusedPeriods } from '@/hooks/use-excused-periods';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { isPrayerExcused } from '@/lib/excused';
import { findNextPrayer } from '@/lib/prayer-times';
import { getLocalDate } from '@/lib/time';
import { useNotificationStore } from '@/stores/notification-store';
import { showToast } from '@/stores/toast-store';
import { scheduleTestNotification } from '@/sync/notification-access';
import { SPACING, useIsStackedLayout } from '@/theme';

const CARD_HEIGHT = 164;

/** Shows the next alert and sends a test one. Renders nothing while alerts cannot arrive. */
export function NextAlertCard(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const schedule = usePrayerSchedule();
  const isStacked = useIsStackedLayout();
  const now = useNow();
  const today = useToday();
  const isPaused = isPrayerExcused(useExcusedPeriods(), findNextPrayer(schedule, now));
  const { access, scheduled, hasUpdateFailed } = useNotificationStore();
  if (hasUpdateFailed || (access && access.permission !== 'granted')) return null;
  if (!scheduled) return <Skeleton height={CARD_HEIGHT} />;

  const nextAlert = scheduled.find(({ instant }) => instant > now);

  function sendTestAlert(): void {
    scheduleTestNotification().then(
      () => showToast({ message: t('notifications.next.testSent') }),
      () => showToast({ message: t('notifications.next.testFailed') }),
    );
  }

  return (
    <Card>
      <View style={styles.summary}>
        {!isStacked && (
          <IconBadge
            icon={nextAlert ? 'alert' : 'alertOff'}
            tone={nextAlert ? 'current' : 'neutral'}
            size={48}
          />
        )}
        <View style={styles.text}>
          {nextAlert && (
            <Text variant="label" color="current">
              {t('notifications.next.title')}
            </Text>
          )}
          <Text variant="bodyStrong">{nextAlert?.title ?? t('notifications.next.none')}</Text>
          {nextAlert && (
            <Text variant="secondary" color="textSecondary">
              {t('common.joined', {
                first: formatRelativeDate(getLocalDate(nextAlert.instant, schedule.tz), today),
                second: formatTime(nextAlert.instant),
              })}
            </Text>
          )}
          {(isPaused || !nextAlert) && (
            <Text variant="secondary" color="textSecondary">
              {t(isPaused ? 'notifications.next.paused' : 'notifications.next.noneHint')}
            </Text>
          )}
        </View>
      </View>
      <Button label={t('notifications.next.sendTest')} variant="tonal" isCompact onPress={sendTestAlert} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
