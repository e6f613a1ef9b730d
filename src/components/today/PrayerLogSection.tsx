import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Notice, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { PRAYERS } from '@/lib/prayer-times';
import type { LocalDate } from '@/lib/time';
import { subscribeToForeground } from '@/sync/app-state';

import { DayStrip } from './DayStrip';
import { LastNightIsha } from './LastNightIsha';
import { PrayerRow } from './PrayerRow';

/** The day strip and the selected day's five prayers. */
export function PrayerLogSection({ today }: { today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatter();
  const [selectedDate, setSelectedDate] = useState(today);
  const { isEstimated } = usePrayerSchedule().getTimes(selectedDate);
  const isTodaySelected = selectedDate === today;

  // Resets `selectedDate`, so that a tap after resuming does not log a previously selected day.
  useEffect(() => subscribeToForeground(() => setSelectedDate(today)), [today]);

  return (
    <>
      <DayStrip today={today} selectedDate={selectedDate} onSelect={setSelectedDate} />
      {isTodaySelected && <LastNightIsha today={today} />}
      <ListGroup>
        {PRAYERS.map((prayer) => (
          <PrayerRow key={prayer} date={selectedDate} prayer={prayer} />
        ))}
        {!isTodaySelected && (
          <ListRow
            title={`${formatWeekday(selectedDate)} ${formatDate(selectedDate)}`}
            isTrailingWide
            trailing={
              <Text variant="label" color="primary">
                {t('today.backToToday')}
              </Text>
            }
            hasChevron={false}
            onPress={() => setSelectedDate(today)}
          />
        )}
      </ListGroup>
      {isEstimated && <Notice tone="neutral" message={t('prayers.estimated')} />}
    </>
  );
}
