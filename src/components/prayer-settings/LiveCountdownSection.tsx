import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, SwitchRow } from '@/components/ui';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

export function LiveCountdownSection(): ReactNode {
  const { t } = useTranslation();
  const isOn = useSettingsStore((settings) => settings.liveCountdown);
  return (
    <ListGroup>
      <SwitchRow
        title={t('prayerSettings.liveCountdown')}
        subtitle={t('prayerSettings.liveCountdownHint')}
        isOn={isOn}
        onChange={(liveCountdown) => updateSettings({ liveCountdown })}
      />
    </ListGroup>
  );
}
