import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeHero } from '@/components/onboarding/WelcomeHero';
import { LanguageControl } from '@/components/settings/LanguageControl';
import { Button, StorageNotice, Text } from '@/components/ui';
import { chooseInitialSettings } from '@/stores/onboarding';
import { SPACING } from '@/theme';

export default function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <WelcomeHero />
      <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
        <StorageNotice />
        <View>
          <Text variant="heading" align="center">
            {t('onboarding.welcome.tagline')}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {t('onboarding.welcome.privacy')}
          </Text>
        </View>
        <LanguageControl onChange={(language) => chooseInitialSettings({ language })} />
        <Button label={t('common.continue')} onPress={() => router.navigate('/onboarding/location')} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
});
