import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CityPicker } from '@/components/location/CityPicker';
import { formatLocationName } from '@/components/location/format-location-name';
import { ConfirmSheet } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/use-formatter';
import { useSavedLocation } from '@/hooks/use-saved-location';
import { findMethodToOffer, type LocationDraft } from '@/lib/location';
import type { MethodId } from '@/lib/prayer-times';
import { changeLocation } from '@/stores/location-actions';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

export default function CityScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const location = useSavedLocation();
  const methodId = useSettingsStore((settings) => settings.methodId);
  const [offeredMethodId, setOfferedMethodId] = useState<MethodId | null>(null);

  function selectLocation(newLocation: LocationDraft): void {
    const methodToOffer = findMethodToOffer(location, newLocation, methodId);
    changeLocation(newLocation);
    if (methodToOffer === null) navigateBack();
    else setOfferedMethodId(methodToOffer);
  }

  function closeOffer(): void {
    setOfferedMethodId(null);
    navigateBack();
  }

  return (
    <>
      <CityPicker onSelect={selectLocation} />
      {offeredMethodId !== null && (
        <ConfirmSheet
          title={t('prayerSettings.methodOffer.title')}
          message={t('prayerSettings.methodOffer.message', {
            city: formatLocationName(location, formatter),
            method: t(`prayerSettings.methods.method${offeredMethodId}`),
          })}
          confirmLabel={t('prayerSettings.methodOffer.confirm')}
          cancelLabel={t('prayerSettings.methodOffer.cancel')}
          isDestructive={false}
          onConfirm={() => {
            updateSettings({ methodId: offeredMethodId });
            closeOffer();
          }}
          onClose={closeOffer}
        />
      )}
    </>
  );
}
