import type { ReactNode } from 'react';

import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { ListGroup, Section, SwitchRow } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { getReminderInstant } from '@/lib/notifications';
import { updateSettingsGroup, useSettingsStore } from '@/stores/settings-store';

const REMINDER_NAMES = ['eveningLog', 'fridayReview'] as const;

export function RemindersSection(): ReactNode {
  const { t, formatTime } = useFormatter();
  const schedule = usePrayerSchedule();
  const today = useToday();
  const reminders = useSettingsStore((settings) => settings.reminders);
  return (
    <Section title={t('muhasaba.reminders.section')} footer={t('muhasaba.reminders.footer')}>
      <ListGroup>
        {REMINDER_NAMES.map((name) => (
          <SwitchRow
            key={name}
            title={t(`notifications.alerts.${name}.title`)}
            subtitle={t(`notifications.reminders.hints.${name}`, {
              time: formatTime(getReminderInstant(name, today, schedule)),
            })}
            isOn={reminders[name]}
            onChange={(isOn) => updateSettingsGroup('reminders', { [name]: isOn })}
          />
        ))}
      </ListGroup>
      {REMINDER_NAMES.some((name) => reminders[name]) && <NotificationPrompt />}
    </Section>
  );
}
