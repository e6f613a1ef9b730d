import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompanionsButton } from '@/components/companions/CompanionsButton';
import { formatLocationName } from '@/components/location/format-location-name';
import { Gradient, IconButton, Text } from '@/components/ui';
import { useNow, useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrayerSchedule, useSavedLocation } from '@/hooks/use-saved-location';
import { findNextPrayer } from '@/lib/prayer-times';
import { RADIUS, SPACING } from '@/theme';

import { Countdown } from './Countdown';
import { SunPath } from './SunPath';
import { useSkyGradient } from './use-sky-gradient';

/** Larger text would push the day's prayers off the first screen. */
const MAX_FONT_SCALE = 1.5;

export function SkyHeader(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const location = useSavedLocation();
  const schedule = usePrayerSchedule();
  const gradient = useSkyGradient();
  const now = useNow();
  const today = useToday();
  const nextPrayer = findNextPrayer(schedule, now);

  return (
    <View style={styles.header}>
      <Gradient stops={gradient} />
      <View style={styles.topRow}>
        <View style={styles.dates}>
          <Text role="heading" variant="bodyStrong" color="onSky" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {`${formatter.formatWeekday(today)} ${formatter.formatHijriDate(today)}`}
          </Text>
          <Text variant="secondary" color="onSky" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('common.joined', {
              first: formatter.formatDate(today, 'full'),
              second: formatLocationName(location, formatter),
            })}
          </Text>
        </View>
        <CompanionsButton />
        <IconButton
          icon="settings"
          label={t('settings.title')}
          color="onSky"
          background="onSkyContainer"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <Text
        variant="heading"
        color="onSky"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.nextPrayer}
      >
        {t('today.nextPrayer', { prayer: formatter.formatPrayerName(nextPrayer) })}
      </Text>
      <Countdown nextPrayer={nextPrayer} />
      <SunPath times={schedule.getTimes(today)} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden', borderBottomStartRadius: RADIUS.sheet, borderBottomEndRadius: RADIUS.sheet },
  topRow: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  dates: { flex: 1 },
  nextPrayer: { marginTop: SPACING.sm, marginBottom: -SPACING.sm },
});
