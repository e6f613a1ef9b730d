import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatLocationName } from '@/components/location/format-location-name';
import { CityBanner } from '@/components/onboarding/CityBanner';
import { AsrSchoolRow } from '@/components/prayer-settings/AsrSchoolRow';
import { MethodRow } from '@/components/prayer-settings/MethodRow';
import { DayTimesCard } from '@/components/prayers/DayTimesCard';
import { Button, ListGroup, ListRow, Screen, Section } from '@/components/ui';
import { useNow } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { createPrayerSchedule } from '@/lib/prayer-times';
import { getLocalDate } from '@/lib/time';
import { chooseInitialSettings, setPositionFailure, useOnboardingStore } from '@/stores/onboarding';
import { useSettingsStore } from '@/stores/settings-store';

function openCitySearch(): void {
  setPositionFailure(null);
  router.navigate('/onboarding/city');
}

export default function ConfirmScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const settings = useSettingsStore();
  const location = useOnboardingStore((state) => state.location);
  if (!location) return <Redirect href="/onboarding" />;

  return (
    <Screen
      title={t('onboarding.confirm.title')}
      footer={<Button label={t('common.continue')} onPress={() => router.navigate('/onboarding/alerts')} />}
    >
      <CityBanner name={formatLocationName(location, formatter)} />
      <DayTimesCard
        schedule={createPrayerSchedule(location, settings)}
        date={getLocalDate(now, location.tz)}
      />
      <Section footer={t('onboarding.confirm.footer')}>
        <ListGroup>
          <ListRow title={t('onboarding.confirm.city')} onPress={openCitySearch} />
          <MethodRow
            countryCode={location.countryCode}
            onChange={(methodId) => chooseInitialSettings({ methodId })}
          />
          <AsrSchoolRow onChange={(asrSchool) => chooseInitialSettings({ asrSchool })} />
        </ListGroup>
      </Section>
    </Screen>
  );
}
