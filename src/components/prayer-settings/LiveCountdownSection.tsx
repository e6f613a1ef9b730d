import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { isAnyAlertOn, NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { ListGroup, Section, SwitchRow } from '@/components/ui';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

export function LiveCountdownSection(): ReactNode {
  const { t } = useTranslation();
  const isOn = useSettingsStore((settings) => settings.liveCountdown);
  // Only Android shows the countdown as a notification. While an alert is on, `AdhanSection` has the prompt.
  const hasAlerts = useSettingsStore(isAnyAlertOn);
  const hasPrompt = isOn && Platform.OS === 'android' && !hasAlerts;
  return (
    <Section>
      <ListGroup>
        <SwitchRow
          title={t('prayerSettings.liveCountdown')}
          subtitle={t('prayerSettings.liveCountdownHint')}
          isOn={isOn}
          onChange={(liveCountdown) => updateSettings({ liveCountdown })}
        />
      </ListGroup>
      {hasPrompt && <NotificationPrompt isAccessRequired />}
    </Section>
  );
}
