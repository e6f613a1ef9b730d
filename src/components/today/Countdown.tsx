import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { useNow } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import type { PrayerOccurrence } from '@/lib/prayer-times';

const SECOND_MS = 1000;

/** Holds its own per-second clock, so that a tick renders nothing else. It stops while Today is not focused. */
export function Countdown({ nextPrayer }: { nextPrayer: PrayerOccurrence }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatPrayerName, formatTime } = useFormatter();
  const minuteInstant = useNow();
  const [secondInstant, setSecondInstant] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function advanceSecond(): void {
        setSecondInstant(Date.now());
        timer = setTimeout(advanceSecond, SECOND_MS - (Date.now() % SECOND_MS));
      }
      advanceSecond();
      return () => clearTimeout(timer);
    }, []),
  );

  const duration = formatDuration(nextPrayer.instant - Math.max(minuteInstant, secondInstant));
  return (
    <Text
      role="timer"
      aria-label={t('today.countdownLabel', {
        prayer: formatPrayerName(nextPrayer),
        time: formatTime(nextPrayer.instant),
        duration,
      })}
      variant="display"
      color="onSky"
      align="center"
      direction="ltr"
      maxFontSizeMultiplier={1.2}
      style={styles.digits}
    >
      {duration}
    </Text>
  );
}

const styles = StyleSheet.create({
  // iOS draws the digits too high when the line height is below the font's own 1.5 em.
  digits: { fontVariant: ['tabular-nums'], lineHeight: 78, marginVertical: -5 },
});
