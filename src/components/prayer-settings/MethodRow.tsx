import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui';
import { METHOD_IDS, suggestPrayerSettings, type MethodId } from '@/lib/prayer-times';
import { useSettingsStore } from '@/stores/settings-store';

type MethodRowProps = { countryCode: string | null; onChange: (methodId: MethodId) => void };

export function MethodRow({ countryCode, onChange }: MethodRowProps): ReactNode {
  const { t } = useTranslation();
  const methodId = useSettingsStore((settings) => settings.methodId);
  const suggestedId = suggestPrayerSettings(countryCode).methodId;
  const options = [suggestedId, ...METHOD_IDS.filter((id) => id !== suggestedId)].map((id) => ({
    value: id,
    label: t(`prayerSettings.methods.method${id}`),
    description: id === suggestedId && countryCode !== null ? t('prayerSettings.suggested') : undefined,
  }));
  return (
    <SelectRow title={t('prayerSettings.method')} options={options} value={methodId} onChange={onChange} />
  );
}
