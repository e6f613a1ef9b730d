import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/account/AccountSection';
import { BackupSection } from '@/components/backup/BackupSection';
import { formatLocationName } from '@/components/location/format-location-name';
import { AppearanceSections } from '@/components/settings/AppearanceSections';
import { Deferred, IconBadge, ListGroup, ListRow, Screen } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { useSavedLocation } from '@/hooks/use-saved-location';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const locationName = formatLocationName(useSavedLocation(), useFormatter());
  return (
    <Screen title={t('settings.title')}>
      <ListGroup>
        <ListRow
          title={t('prayerSettings.title')}
          subtitle={locationName}
          leading={<IconBadge icon="mosque" />}
          onPress={() => router.navigate('/settings/prayer')}
        />
        <ListRow
          title={t('settings.notifications')}
          leading={<IconBadge icon="alert" />}
          onPress={() => router.navigate('/settings/notifications')}
        />
      </ListGroup>
      <AccountSection />
      <Deferred>
        <AppearanceSections />
        <BackupSection />
        <ListGroup>
          <ListRow
            title={t('about.title')}
            leading={<IconBadge icon="info" />}
            onPress={() => router.navigate('/settings/about')}
          />
        </ListGroup>
      </Deferred>
    </Screen>
  );
}
