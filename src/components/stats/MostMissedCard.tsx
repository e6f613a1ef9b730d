import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { PRAYER_ICONS } from '@/components/prayers/prayer-icons';
import { Icon, IconBadge, ListGroup, ListRow } from '@/components/ui';
import type { Prayer } from '@/lib/prayer-times';
import { countOutcomes, findMostMissedPrayer, type DaySummary } from '@/lib/stats';
import { getServices } from '@/services';
import { updateSettingsGroup, useSettingsStore } from '@/stores/settings-store';

const SUGGESTED_LEAD_MINUTES = 15;

function MissedPrayerCard({ prayer, missedCount }: { prayer: Prayer; missedCount: number }): ReactNode {
  const { t } = useTranslation();
  const leadMinutes = useSettingsStore((settings) => settings.reminderLeadMinutes[prayer]);
  const name = t(`prayers.names.${prayer}`);

  function setReminder(): void {
    updateSettingsGroup('reminderLeadMinutes', { [prayer]: SUGGESTED_LEAD_MINUTES });
    getServices().haptics.play('confirm');
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconBadge icon={PRAYER_ICONS[prayer]} tone="current" />}
          title={t('stats.mostMissed.title', { prayer: name })}
          subtitle={t('stats.mostMissed.missedCount', { count: missedCount })}
        />
        {leadMinutes === 0 ? (
          <ListRow
            leading={<IconBadge icon="alert" />}
            title={t('stats.mostMissed.setReminder', { prayer: name })}
            subtitle={t('notifications.lead.minutes', { count: SUGGESTED_LEAD_MINUTES })}
            titleColor="primary"
            trailing={<Icon name="add" color="primary" />}
            hasChevron={false}
            onPress={setReminder}
          />
        ) : (
          <ListRow
            leading={<IconBadge icon="check" tone="success" />}
            title={t('stats.mostMissed.reminderSet', { prayer: name })}
            subtitle={t('notifications.lead.minutes', { count: leadMinutes })}
            onPress={() => router.navigate('/settings/notifications')}
          />
        )}
      </ListGroup>
      {leadMinutes > 0 && <NotificationPrompt />}
    </>
  );
}

export function MostMissedCard({ days }: { days: readonly DaySummary[] }): ReactNode {
  const { t } = useTranslation();
  const mostMissed = findMostMissedPrayer(days);
  if (mostMissed) return <MissedPrayerCard {...mostMissed} />;

  const hasLogs = countOutcomes(days).logged > 0;
  const state = hasLogs ? 'noneMissed' : 'noData';
  return (
    <ListGroup>
      <ListRow
        leading={<IconBadge icon={hasLogs ? 'check' : 'chart'} tone={hasLogs ? 'success' : 'neutral'} />}
        title={t(`stats.mostMissed.${state}.title`)}
        subtitle={t(`stats.mostMissed.${state}.message`)}
      />
    </ListGroup>
  );
}
