import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CityPicker } from '@/components/location/CityPicker';
import { chooseInitialLocation, useOnboardingStore } from '@/stores/onboarding';

export default function OnboardingCityScreen(): ReactNode {
  const positionFailure = useOnboardingStore((state) => state.positionFailure);
  return (
    <CityPicker
      initialFailure={positionFailure}
      onSelect={(location) => {
        chooseInitialLocation(location);
        router.dismissTo('/onboarding/confirm');
      }}
    />
  );
}
