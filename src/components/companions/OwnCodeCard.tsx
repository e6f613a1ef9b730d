import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button, Card, EqualColumns, Section, Text } from '@/components/ui';
import { isolateDirection } from '@/i18n/bidi';
import { createPairLink, formatPairCode } from '@/lib/companions';
import { getServices } from '@/services';
import { showToast } from '@/stores/toast-store';
import { COLORS, RADIUS, SPACING } from '@/theme';

const QR_SIZE = 168;

export function OwnCodeCard({ username, pairCode }: { username: string; pairCode: string }): ReactNode {
  const { t } = useTranslation();
  const code = formatPairCode(pairCode);

  async function copyCode(): Promise<void> {
    await getServices().textSharing.copy(code);
    showToast({ message: t('companions.addCompanion.copied') });
  }

  function shareCode(): void {
    void getServices().textSharing.share(t('companions.addCompanion.shareText', { code }));
  }

  return (
    <Section title={t('companions.addCompanion.ownCode')}>
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={t('companions.addCompanion.qrLabel')}
          style={styles.quietZone}
        >
          <QRCode
            value={createPairLink(pairCode)}
            size={QR_SIZE}
            color={COLORS.light.textPrimary}
            backgroundColor={COLORS.light.surface}
          />
        </View>
        <View>
          <Text
            selectable
            variant="figure"
            direction="ltr"
            align="center"
            maxFontSizeMultiplier={1.6}
            style={styles.code}
          >
            {code}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {isolateDirection(username)}
          </Text>
        </View>
        <EqualColumns>
          <Button
            label={t('companions.addCompanion.copy')}
            icon="copy"
            variant="tonal"
            isCompact
            onPress={copyCode}
          />
          <Button
            label={t('companions.addCompanion.share')}
            icon="share"
            variant="tonal"
            isCompact
            onPress={shareCode}
          />
        </EqualColumns>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  // Scanners need dark modules on a light margin, in the dark theme too.
  quietZone: { padding: SPACING.lg, borderRadius: RADIUS.control, backgroundColor: COLORS.light.surface },
  code: { letterSpacing: 3 },
});
