import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { useSavedLocation } from '@/hooks/use-saved-location';
import { findMethodToOffer, type LocationDraft } from '@/lib/location';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';
import { showToast } from '@/stores/toast-store';
import { acceptTravelOffer, dismissTravelOffer, useTravelOfferStore } from '@/stores/travel-store';

function OfferNotice({ offer }: { offer: LocationDraft }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const location = useSavedLocation();
  const methodId = useSettingsStore((settings) => findMethodToOffer(location, offer, settings.methodId));

  function updateLocation(): void {
    acceptTravelOffer(offer);
    showToast({ message: t('travel.updated') });
  }

  const sentences: string[] = [
    location.city ? t('travel.message', { city: location.city[language] }) : t('travel.messageUnnamed'),
  ];
  const updateActions = [{ label: t('travel.update'), onPress: updateLocation }];
  if (methodId !== null) {
    sentences.push(t('travel.usualMethod', { method: t(`prayerSettings.methods.method${methodId}`) }));
    updateActions.push({
      label: t('travel.updateWithMethod'),
      onPress: () => {
        updateSettings({ methodId });
        updateLocation();
      },
    });
  }

  return (
    <Notice
      icon="travel"
      title={offer.city ? t('travel.title', { city: offer.city[language] }) : t('travel.titleUnnamed')}
      message={sentences.join(' ')}
      actions={[...updateActions, { label: t('travel.dismiss'), onPress: () => dismissTravelOffer(offer) }]}
    />
  );
}

/** Offers the device's position as the new location after travel. */
export function TravelBanner(): ReactNode {
  const offer = useTravelOfferStore((state) => state.offer);
  return offer && <OfferNotice offer={offer} />;
}
