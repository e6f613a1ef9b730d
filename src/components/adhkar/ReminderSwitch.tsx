import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { ListGroup, SwitchRow } from '@/components/ui';
import { updateSettingsGroup, useSettingsStore } from '@/stores/settings-store';

export function ReminderSwitch({ category }: { category: 'morning' | 'evening' }): ReactNode {
  const { t } = useTranslation();
  const reminderName = `${category}Adhkar` as const;
  const isOn = useSettingsStore(({ reminders }) => reminders[reminderName]);
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t(`adhkar.reminders.${category}`)}
          subtitle={t('adhkar.reminders.note')}
          isOn={isOn}
          onChange={(value) => updateSettingsGroup('reminders', { [reminderName]: value })}
        />
      </ListGroup>
      {isOn && <NotificationPrompt />}
    </>
  );
}
