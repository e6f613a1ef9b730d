import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui';
import { ASR_SCHOOLS, type PrayerSettings } from '@/lib/prayer-times';
import { useSettingsStore } from '@/stores/settings-store';

export function AsrSchoolRow({
  onChange,
}: {
  onChange: (asrSchool: PrayerSettings['asrSchool']) => void;
}): ReactNode {
  const { t } = useTranslation();
  const asrSchool = useSettingsStore((settings) => settings.asrSchool);
  const options = ASR_SCHOOLS.map((value) => ({
    value,
    label: t(`prayerSettings.asrSchools.${value}.label`),
    description: t(`prayerSettings.asrSchools.${value}.description`),
  }));
  return (
    <SelectRow
      title={t('prayerSettings.asrSchool')}
      options={options}
      value={asrSchool}
      onChange={onChange}
    />
  );
}
