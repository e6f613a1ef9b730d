import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge, Text, type IconName } from '@/components/ui';
import { SPACING } from '@/theme';

type FormIntroProps = { icon: IconName; title?: string; message?: string };

export function FormIntro({ icon, title, message }: FormIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <View style={styles.badge}>
        <IconBadge icon={icon} size={64} />
      </View>
      {title !== undefined && (
        <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      )}
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
  intro: { gap: SPACING.sm, padding: SPACING.sm },
});
