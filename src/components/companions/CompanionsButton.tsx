import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { useAccountStore } from '@/stores/account-store';
import { countNewItems, useSnapshotStore } from '@/stores/companions-snapshot-store';
import { COLORS, RADIUS, SPACING } from '@/theme';

/** Opens Companions from Today's header, with the number of new items. It exists only while signed in. */
export function CompanionsButton(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const now = useNow();
  const hasProfile = useAccountStore(({ profile }) => profile !== null);
  const newCount = useSnapshotStore((snapshot) => countNewItems(snapshot, now));
  if (!hasProfile) return null;
  return (
    <View>
      <IconButton
        icon="people"
        label={newCount > 0 ? t('companions.titleWithNew', { value: newCount }) : t('companions.title')}
        color="onSky"
        background="onSkyContainer"
        onPress={() => router.navigate('/companions')}
      />
      {newCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1} style={styles.count}>
            {formatNumber(newCount)}
          </Text>
        </View>
      )}
    </View>
  );
}

// The sky is dark in both themes, so the badge has the same colours in both.
const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    end: -2,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: COLORS.light.onSkyAccent,
    pointerEvents: 'none',
  },
  count: { color: COLORS.light.textPrimary },
});
