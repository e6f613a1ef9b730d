import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, Section, SwitchRow, type IconName } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { getReminderInstant, REMINDER_KINDS, type ReminderKind } from '@/lib/notifications';
import { updateSettingsGroup, useSettingsStore } from '@/stores/settings-store';

import { NotificationPrompt } from './NotificationPrompt';

const REMINDER_ICONS: Record<ReminderKind, IconName> = {
  morningAdhkar: 'sun',
  eveningAdhkar: 'sunset',
  khatmaCatchUp: 'book',
  eveningLog: 'journal',
  fridayReview: 'calendar',
};

type DailyReminderSectionProps = {
  title: string;
  kinds?: readonly ReminderKind[];
  /** False on a screen that shows `NotificationPrompt` itself. */
  hasPrompt?: boolean;
};

export function DailyReminderSection({
  title,
  kinds = REMINDER_KINDS,
  hasPrompt = true,
}: DailyReminderSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const schedule = usePrayerSchedule();
  const today = useToday();
  const reminders = useSettingsStore((settings) => settings.reminders);
  return (
    <Section title={title} footer={t('notifications.reminders.footer')}>
      <ListGroup>
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`notifications.alerts.${kind}.title`)}
            subtitle={t(`notifications.reminders.hints.${kind}`, {
              time: formatTime(getReminderInstant(kind, today, schedule)),
            })}
            leading={<Icon name={REMINDER_ICONS[kind]} />}
            isOn={reminders[kind]}
            onChange={(isOn) => updateSettingsGroup('reminders', { [kind]: isOn })}
          />
        ))}
      </ListGroup>
      {hasPrompt && kinds.some((kind) => reminders[kind]) && <NotificationPrompt />}
    </Section>
  );
}
