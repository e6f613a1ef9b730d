import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Notice, Screen, SearchField } from '@/components/ui';
import { preloadCities, type City } from '@/lib/cities';
import { createCityLocation, type LocationDraft } from '@/lib/location';
import { getServices } from '@/services';
import type { PositionFailure } from '@/services/location';
import { SPACING } from '@/theme';

import { CityResults } from './CityResults';
import { usePositionRequest } from './use-position-request';

type CityPickerProps = {
  initialFailure?: PositionFailure | null;
  onSelect: (location: LocationDraft) => void;
};

/** A screen that chooses a location by search or by the device's position. */
export function CityPicker({ initialFailure = null, onSelect }: CityPickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [failure, setFailure] = useState(initialFailure);
  const deferredQuery = useDeferredValue(query);
  const { isLocating, requestLocation, cancelRequest } = usePositionRequest({
    onLocation: onSelect,
    onFailure: setFailure,
  });

  useEffect(() => {
    preloadCities();
  }, []);

  function selectCity(city: City): void {
    cancelRequest();
    onSelect(createCityLocation(city));
  }

  return (
    <Screen title={t('location.title')} isScrollable={false}>
      <SearchField label={t('location.search')} value={query} onChangeText={setQuery} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {query === '' && failure && (
          <Notice
            icon="locationOff"
            tone="current"
            message={t(`location.failures.${failure}`)}
            actions={
              failure === 'denied'
                ? [{ label: t('common.openSettings'), onPress: getServices().system.openSettings }]
                : []
            }
          />
        )}
        {query === '' && (
          <Button
            label={t('location.useMine')}
            icon="location"
            variant="tonal"
            isBusy={isLocating}
            onPress={() => void requestLocation()}
          />
        )}
        <CityResults query={deferredQuery} onSelect={selectCity} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingBottom: SPACING.xl } });
