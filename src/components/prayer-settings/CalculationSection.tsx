import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatLocationName } from '@/components/location/format-location-name';
import { ListGroup, ListRow, Section, SelectRow } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { useSavedLocation } from '@/hooks/use-saved-location';
import { HIGH_LATITUDE_RULES, UMM_AL_QURA_METHOD_ID } from '@/lib/prayer-times';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

import { AsrSchoolRow } from './AsrSchoolRow';
import { MethodRow } from './MethodRow';

export function CalculationSection(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const location = useSavedLocation();
  const isUmmAlQura = useSettingsStore((settings) => settings.methodId === UMM_AL_QURA_METHOD_ID);
  const highLatitudeRule = useSettingsStore((settings) => settings.highLatitudeRule);
  const ruleOptions = HIGH_LATITUDE_RULES.map((value) => ({
    value,
    label: t(`prayerSettings.highLatitudeRules.${value}.label`),
    description: t(`prayerSettings.highLatitudeRules.${value}.description`),
  }));

  return (
    <Section
      title={t('prayerSettings.calculation')}
      footer={isUmmAlQura ? t('prayerSettings.ummAlQuraNote') : undefined}
    >
      <ListGroup>
        <ListRow
          title={t('prayerSettings.city')}
          subtitle={formatLocationName(location, formatter)}
          onPress={() => router.navigate('/settings/city')}
        />
        <MethodRow countryCode={location.countryCode} onChange={(methodId) => updateSettings({ methodId })} />
        <AsrSchoolRow onChange={(asrSchool) => updateSettings({ asrSchool })} />
        <SelectRow
          title={t('prayerSettings.highLatitudeRule')}
          options={ruleOptions}
          value={highLatitudeRule}
          onChange={(rule) => updateSettings({ highLatitudeRule: rule })}
        />
      </ListGroup>
    </Section>
  );
}
