import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Gradient, IconBadge, Text } from '@/components/ui';
import { PRAYER_ACTIONS } from '@/services/notifications';
import { createStyles, RADIUS, SKY_GRADIENTS, SPACING } from '@/theme';

/** An illustration of an adhan alert with its actions. */
export function AlertPreview(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Gradient stops={SKY_GRADIENTS.dusk} />
      <Card>
        <View style={styles.heading}>
          <IconBadge icon="alert" tone="current" />
          <View style={styles.text}>
            <Text variant="secondary" color="textSecondary">
              {t('common.appName')}
            </Text>
            <Text variant="bodyStrong">
              {t('notifications.alerts.adhan', { prayer: t('prayers.names.maghrib') })}
            </Text>
          </View>
        </View>
        <View style={styles.actions}>
          {PRAYER_ACTIONS.map((action) => (
            <Text key={action} variant="label" color="textSecondary">
              {t(`notifications.actions.${action}`)}
            </Text>
          ))}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
