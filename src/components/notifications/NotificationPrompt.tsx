import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { Settings } from '@/lib/settings';
import { getServices } from '@/services';
import type { NotificationAccess, NotificationRequest } from '@/services/notifications';
import { useNotificationStore } from '@/stores/notification-store';
import { useSettingsStore } from '@/stores/settings-store';
import { requestExactScheduling, requestNotificationPermission } from '@/sync/notification-access';
import { updateNotifications } from '@/sync/notification-sync';

const OPEN_SETTINGS_ACTION = {
  labelKey: 'common.openSettings',
  run: (): Promise<void> => getServices().system.openSettings(),
} as const;

const ACTIONS_BY_PROBLEM = {
  requestable: { labelKey: 'notifications.allow', run: requestNotificationPermission },
  denied: OPEN_SETTINGS_ACTION,
  adhanChannelOff: OPEN_SETTINGS_ACTION,
  reminderChannelOff: OPEN_SETTINGS_ACTION,
  inexact: { labelKey: 'common.openSettings', run: requestExactScheduling },
  failed: { labelKey: 'common.retry', run: (): Promise<void> => updateNotifications({ isForced: true }) },
} as const;

type Problem = keyof typeof ACTIONS_BY_PROBLEM;

function isAnyAdhanOn({ adhanOn }: Settings): boolean {
  return Object.values(adhanOn).includes(true);
}

export function isAnyAlertOn(settings: Settings): boolean {
  return (
    isAnyAdhanOn(settings) ||
    Object.values(settings.reminderLeadMinutes).some((minutes) => minutes > 0) ||
    Object.values(settings.reminders).includes(true)
  );
}

function isReminder({ kind }: NotificationRequest): boolean {
  return kind !== 'adhan' && kind !== 'renewal';
}

function findAccessProblem(
  access: NotificationAccess | null,
  needsAdhanChannel: boolean,
  needsReminderChannel: boolean,
): Problem | null {
  if (!access) return null;
  if (access.permission !== 'granted') return access.permission;
  if (needsAdhanChannel && !access.isAdhanChannelOn) return 'adhanChannelOff';
  if (needsReminderChannel && !access.isReminderChannelOn) return 'reminderChannelOff';
  return access.canScheduleExactly ? null : 'inexact';
}

/**
 * Says why alerts would not arrive, with the action that resolves it. Renders nothing if they will, or if all are turned off
 * and `isAccessRequired` is false.
 */
export function NotificationPrompt({ isAccessRequired = false }: { isAccessRequired?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isNeeded = useSettingsStore(isAnyAlertOn) || isAccessRequired;
  const needsAdhanChannel = useSettingsStore(isAnyAdhanOn);
  // The plan decides and not the settings, since the khatma reminder is on by default, even without a khatma.
  const needsReminderChannel = useNotificationStore(({ scheduled }) => scheduled?.some(isReminder) ?? false);
  const problem = useNotificationStore(
    ({ access, hasUpdateFailed }) =>
      findAccessProblem(access, needsAdhanChannel, needsReminderChannel) ??
      (hasUpdateFailed ? 'failed' : null),
  );
  if (!isNeeded || !problem) return null;

  const { labelKey, run } = ACTIONS_BY_PROBLEM[problem];
  return (
    <Notice
      icon={problem === 'inexact' ? 'clock' : 'alertOff'}
      tone={problem === 'failed' ? 'negative' : 'primary'}
      title={t(`notifications.prompts.${problem}.title`)}
      message={t(`notifications.prompts.${problem}.message`)}
      actions={[{ label: t(labelKey), onPress: run }]}
    />
  );
}
