import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertPreview } from '@/components/notifications/AlertPreview';
import { PermissionIntro } from '@/components/onboarding/PermissionIntro';
import { Button, Screen } from '@/components/ui';
import { completeOnboarding } from '@/stores/onboarding';
import { requestNotificationPermission } from '@/sync/notification-access';

export default function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const [isRequesting, setIsRequesting] = useState(false);

  async function allowAlerts(): Promise<void> {
    setIsRequesting(true);
    await requestNotificationPermission();
    completeOnboarding();
    setIsRequesting(false);
  }

  return (
    <Screen
      title=""
      footer={
        <>
          <Button label={t('notifications.allow')} icon="alert" isBusy={isRequesting} onPress={allowAlerts} />
          <Button label={t('notifications.onboarding.later')} variant="plain" onPress={completeOnboarding} />
        </>
      }
    >
      <PermissionIntro
        illustration={<AlertPreview />}
        title={t('notifications.onboarding.title')}
        message={t('notifications.onboarding.message')}
        footnote={t('notifications.onboarding.footer')}
      />
    </Screen>
  );
}
