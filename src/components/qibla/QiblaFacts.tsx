import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { useSavedLocation } from '@/hooks/use-saved-location';
import type { Qibla } from '@/lib/qibla';
import { createStyles, SPACING, useIsStackedLayout } from '@/theme';

import { formatBearing, formatDistance } from './format-qibla';

type QiblaFactsProps = { qibla: Qibla; isFromDevicePosition: boolean };

function LabeledValue({ value, label }: { value: string; label: string }): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={!isStacked && styles.column}>
      <Text variant="figure" align="center">
        {value}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

/** The bearing, the distance and the location from which both are calculated. */
export function QiblaFacts({ qibla, isFromDevicePosition }: QiblaFactsProps): ReactNode {
  const formatter = useFormatter();
  const { t, language } = formatter;
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { city } = useSavedLocation();
  const savedLocationText = city
    ? t('qibla.fromCity', { city: city[language] })
    : t('qibla.fromSavedLocation');

  return (
    <Card>
      <View style={[styles.facts, !isStacked && styles.row]}>
        {qibla.bearing !== null && (
          <>
            <LabeledValue value={formatBearing(qibla.bearing, formatter)} label={t('qibla.bearing')} />
            <View style={styles.divider} />
          </>
        )}
        <LabeledValue value={formatDistance(qibla.distanceKm, formatter)} label={t('qibla.distance')} />
      </View>
      <View style={styles.origin}>
        <Icon name={isFromDevicePosition ? 'location' : 'pin'} size={16} />
        <Text variant="caption" color="textSecondary" style={styles.originText}>
          {isFromDevicePosition ? t('qibla.fromPosition') : savedLocationText}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  facts: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.border },
  origin: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  originText: { flexShrink: 1 },
}));
