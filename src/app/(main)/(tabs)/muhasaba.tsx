import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CovenantSection } from '@/components/muhasaba/CovenantSection';
import { DailyLogSection } from '@/components/muhasaba/DailyLogSection';
import { HistoryLinks } from '@/components/muhasaba/HistoryLinks';
import { ReviewSection } from '@/components/muhasaba/ReviewSection';
import { DailyReminderSection } from '@/components/notifications/DailyReminderSection';
import { Screen, Tag } from '@/components/ui';

export default function MuhasabaScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.tabs.muhasaba')}
      isTab
      action={<Tag icon="lock" label={t('muhasaba.private')} />}
    >
      <CovenantSection />
      <DailyLogSection />
      <ReviewSection />
      <HistoryLinks />
      <DailyReminderSection title={t('muhasaba.reminders')} kinds={['eveningLog', 'fridayReview']} />
    </Screen>
  );
}
