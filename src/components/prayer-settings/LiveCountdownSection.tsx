import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { isAnyAlertOn, NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { ListGroup, Notice, Section, SwitchRow } from '@/components/ui';
import { getServices } from '@/services';
import { useNotificationStore } from '@/stores/notification-store';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

/** Says that the system settings block the countdown, with a link to them. Renders nothing if they do not. */
function BlockedCountdownNotice(): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useNotificationStore((state) => state.isLiveCountdownBlocked);
  const hasPermission = useNotificationStore(({ access }) => access?.permission === 'granted');
  const isAndroid = Platform.OS === 'android';
  // On Android, `NotificationPrompt` reports a missing permission.
  if (!isBlocked || (isAndroid && !hasPermission)) return null;
  return (
    <Notice
      icon="alertOff"
      title={t('notifications.countdownBlocked.title')}
      message={
        isAndroid
          ? t('notifications.countdownBlocked.android', { channel: t('widgets.liveCountdown') })
          : t('notifications.countdownBlocked.ios')
      }
      actions={[{ label: t('common.openSettings'), onPress: () => getServices().system.openSettings() }]}
    />
  );
}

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
      {isOn && <BlockedCountdownNotice />}
      {hasPrompt && <NotificationPrompt isAccessRequired />}
    </Section>
  );
}
