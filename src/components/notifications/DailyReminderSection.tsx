import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Section, type IconName } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { getReminderInstant, REMINDER_KINDS, type ReminderKind } from '@/lib/notifications';

import { ReminderGroup } from './ReminderGroup';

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
  hasPrompt,
}: DailyReminderSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const schedule = usePrayerSchedule();
  const today = useToday();
  const rows = kinds.map((kind) => ({
    kind,
    title: t(`notifications.alerts.${kind}.title`),
    subtitle: t(`notifications.reminders.hints.${kind}`, {
      time: formatTime(getReminderInstant(kind, today, schedule)),
    }),
    leading: <Icon name={REMINDER_ICONS[kind]} />,
  }));
  return (
    <Section title={title} footer={t('notifications.reminders.footer')}>
      <ReminderGroup rows={rows} hasPrompt={hasPrompt} />
    </Section>
  );
}
