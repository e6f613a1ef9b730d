import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PRAYER_ICONS } from '@/components/prayers/prayer-icons';
import { Icon, ListGroup, Section, SwitchRow } from '@/components/ui';
import { PRAYERS } from '@/lib/prayer-times';
import { updateSettingsGroup, useSettingsStore } from '@/stores/settings-store';

import { NotificationPrompt } from './NotificationPrompt';

/** `hasPrompt` is false on a screen that shows `NotificationPrompt` itself. */
export function AdhanSection({ hasPrompt = true }: { hasPrompt?: boolean }): ReactNode {
  const { t } = useTranslation();
  const adhanOn = useSettingsStore((settings) => settings.adhanOn);
  return (
    <Section title={t('notifications.adhan.title')} footer={t('notifications.adhan.footer')}>
      {hasPrompt && <NotificationPrompt />}
      <ListGroup>
        {PRAYERS.map((prayer) => (
          <SwitchRow
            key={prayer}
            title={t(`prayers.names.${prayer}`)}
            aria-label={t('notifications.adhan.switchLabel', { prayer: t(`prayers.names.${prayer}`) })}
            leading={<Icon name={PRAYER_ICONS[prayer]} />}
            isOn={adhanOn[prayer]}
            onChange={(isOn) => updateSettingsGroup('adhanOn', { [prayer]: isOn })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
