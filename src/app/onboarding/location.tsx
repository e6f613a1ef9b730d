import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePositionRequest } from '@/components/location/use-position-request';
import { LocationIllustration } from '@/components/onboarding/LocationIllustration';
import { PermissionIntro } from '@/components/onboarding/PermissionIntro';
import { Button, Screen } from '@/components/ui';
import type { PositionFailure } from '@/services/location';
import { chooseInitialLocation, setPositionFailure } from '@/stores/onboarding';

function openCitySearch(failure: PositionFailure | null): void {
  setPositionFailure(failure);
  router.navigate('/onboarding/city');
}

export default function LocationScreen(): ReactNode {
  const { t } = useTranslation();
  const { isLocating, requestLocation } = usePositionRequest({
    onLocation: (location) => {
      chooseInitialLocation(location);
      router.navigate('/onboarding/confirm');
    },
    onFailure: openCitySearch,
  });

  return (
    <Screen
      title=""
      footer={
        <>
          <Button
            label={t('location.useMine')}
            icon="location"
            isBusy={isLocating}
            onPress={requestLocation}
          />
          <Button
            label={t('onboarding.location.manual')}
            variant="plain"
            onPress={() => openCitySearch(null)}
          />
        </>
      }
    >
      <PermissionIntro
        illustration={<LocationIllustration />}
        title={t('onboarding.location.title')}
        message={t('onboarding.location.message')}
        footnote={t('onboarding.location.privacy')}
      />
    </Screen>
  );
}
