import { useEffect, useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import { useSavedLocation } from '@/hooks/use-saved-location';
import { calculateQibla } from '@/lib/qibla';
import { subscribeToForeground } from '@/sync/app-state';
import { SPACING } from '@/theme';

import { CompassFailureNotice } from './CompassFailureNotice';
import { CompassStatus } from './CompassStatus';
import { QiblaDial } from './QiblaDial';
import { QiblaFacts } from './QiblaFacts';
import { useCompass } from './use-compass';
import { useDevicePosition } from './use-device-position';

/** Prefers the device's position: the saved location can be on the other side of the Kaaba. */
export function QiblaCompass(): ReactNode {
  const { t } = useTranslation();
  const [refreshCount, refreshSensors] = useReducer((count: number) => count + 1, 0);
  const savedLocation = useSavedLocation();
  const position = useDevicePosition(refreshCount);
  const qibla = calculateQibla(position ?? savedLocation);
  const compass = useCompass(qibla.bearing, refreshCount);

  // The permission and the position can change while the app is in the background.
  useEffect(() => subscribeToForeground(refreshSensors), []);

  return (
    <>
      <View style={styles.compassArea}>
        <CompassStatus bearing={qibla.bearing} isFromDevicePosition={position !== null} compass={compass} />
        <QiblaDial bearing={qibla.bearing} compass={compass} />
      </View>
      {compass.failure && <CompassFailureNotice failure={compass.failure} onRetry={refreshSensors} />}
      {qibla.bearing !== null && qibla.isSensitiveToPosition && (
        <Notice tone="neutral" icon="mosque" message={t('qibla.nearKaaba')} />
      )}
      <QiblaFacts qibla={qibla} isFromDevicePosition={position !== null} />
    </>
  );
}

const styles = StyleSheet.create({ compassArea: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm } });
