import { useState, type ReactNode } from 'react';

import { ReminderGroup } from '@/components/notifications/ReminderGroup';
import { ConfirmSheet, ListRow, Section } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { getEndDate, type KhatmaPlan } from '@/lib/khatma';
import { getReminderInstant } from '@/lib/notifications';
import { abandonPlan } from '@/stores/khatma-actions';

/** The active plan's reminder, extension and abandonment. */
export function PlanSection({ plan, onExtend }: { plan: KhatmaPlan; onExtend: () => void }): ReactNode {
  const { t, formatDate, formatTime } = useFormatter();
  const today = useToday();
  const reminderInstant = getReminderInstant('khatmaCatchUp', today, usePrayerSchedule());
  const [isConfirmingAbandon, setIsConfirmingAbandon] = useState(false);

  return (
    <Section title={t('khatma.plan.title')}>
      <ReminderGroup
        rows={[
          {
            kind: 'khatmaCatchUp',
            title: t('khatma.plan.reminder'),
            subtitle: t('khatma.plan.reminderDescription', { time: formatTime(reminderInstant) }),
          },
        ]}
      >
        <ListRow
          title={t('khatma.plan.extend')}
          subtitle={t('khatma.plan.endsOn', { date: formatDate(getEndDate(plan), 'full') })}
          onPress={onExtend}
        />
        <ListRow
          title={t('khatma.plan.abandon')}
          titleColor="negative"
          hasChevron={false}
          onPress={() => setIsConfirmingAbandon(true)}
        />
      </ReminderGroup>
      {isConfirmingAbandon && (
        <ConfirmSheet
          title={t('khatma.plan.abandonTitle')}
          message={t('khatma.plan.abandonMessage')}
          confirmLabel={t('khatma.plan.abandonConfirm')}
          cancelLabel={t('khatma.plan.abandonCancel')}
          onConfirm={() => abandonPlan(plan, today)}
          onClose={() => setIsConfirmingAbandon(false)}
        />
      )}
    </Section>
  );
}
