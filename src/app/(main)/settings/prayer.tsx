import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdhanSection } from '@/components/notifications/AdhanSection';
import { CalculationSection } from '@/components/prayer-settings/CalculationSection';
import { LiveCountdownSection } from '@/components/prayer-settings/LiveCountdownSection';
import { OffsetsSection } from '@/components/prayer-settings/OffsetsSection';
import { DayTimesCard } from '@/components/prayers/DayTimesCard';
import { Screen } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { usePrayerSchedule } from '@/hooks/use-saved-location';

export default function PrayerSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const schedule = usePrayerSchedule();
  const today = useToday();
  return (
    <Screen title={t('prayerSettings.title')}>
      <DayTimesCard schedule={schedule} date={today} />
      <CalculationSection />
      <OffsetsSection />
      <AdhanSection />
      <LiveCountdownSection />
    </Screen>
  );
}
