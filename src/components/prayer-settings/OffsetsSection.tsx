import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section, Stepper } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrayerSchedule, useSavedLocation } from '@/hooks/use-saved-location';
import { listClampedPrayers, MAX_OFFSET_MINUTES, PRAYERS } from '@/lib/prayer-times';
import { updateSettingsGroup, useSettingsStore } from '@/stores/settings-store';

export function OffsetsSection(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const today = useToday();
  const settings = useSettingsStore();
  const times = usePrayerSchedule().getTimes(today);
  const clampedPrayers = listClampedPrayers(today, useSavedLocation(), settings);

  return (
    <Section title={t('prayerSettings.offsets')} footer={t('prayerSettings.offsetsFooter')}>
      <ListGroup>
        {PRAYERS.map((prayer) => {
          const name = t(`prayers.names.${prayer}`);
          const time = formatTime(times[prayer]);
          return (
            <ListRow
              key={prayer}
              title={name}
              subtitle={clampedPrayers.includes(prayer) ? `${time}\n${t('prayerSettings.clamped')}` : time}
              isTrailingWide
              trailing={
                <Stepper
                  name={t('prayerSettings.offsetName', { prayer: name })}
                  value={settings.offsets[prayer]}
                  min={-MAX_OFFSET_MINUTES}
                  max={MAX_OFFSET_MINUTES}
                  onChange={(minutes) => updateSettingsGroup('offsets', { [prayer]: minutes })}
                />
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
