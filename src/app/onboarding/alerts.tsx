import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlertPreview } from '@/components/notifications/AlertPreview';
import { Button, Screen, Text } from '@/components/ui';
import { completeOnboarding } from '@/stores/onboarding';
import { requestNotificationPermission } from '@/sync/notification-access';
import { SPACING, useIsStackedLayout } from '@/theme';

export default function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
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
      <View style={styles.content}>
        {/* With large text the illustration would push the reason off the screen. */}
        {!isStacked && <AlertPreview />}
        <View style={styles.text}>
          <Text role="heading" variant="heading" align="center">
            {t('notifications.onboarding.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('notifications.onboarding.message')}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {t('notifications.onboarding.footer')}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
