import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PRAYER_ICONS } from '@/components/prayers/prayer-icons';
import { Icon, ListGroup, Section, SelectRow } from '@/components/ui';
import { PRAYERS } from '@/lib/prayer-times';
import { REMINDER_LEAD_MINUTES } from '@/lib/settings';
import { updateSettingsGroup, useSettingsStore } from '@/stores/settings-store';

export function PrayerReminderSection(): ReactNode {
  const { t } = useTranslation();
  const leadMinutes = useSettingsStore((settings) => settings.reminderLeadMinutes);
  const options = REMINDER_LEAD_MINUTES.map((count) => ({
    value: count,
    label: count === 0 ? t('notifications.lead.off') : t('notifications.lead.minutes', { count }),
  }));
  return (
    <Section title={t('notifications.lead.title')}>
      <ListGroup>
        {PRAYERS.map((prayer) => (
          <SelectRow
            key={prayer}
            title={t('notifications.lead.rowTitle', { prayer: t(`prayers.names.${prayer}`) })}
            leading={<Icon name={PRAYER_ICONS[prayer]} />}
            options={options}
            value={leadMinutes[prayer]}
            onChange={(minutes) => updateSettingsGroup('reminderLeadMinutes', { [prayer]: minutes })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
