import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge, Text, type IconName } from '@/components/ui';
import { SPACING } from '@/theme';

type FormIntroProps = { icon: IconName; title?: string; message?: string };

export function FormIntro({ icon, title, message }: FormIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <IconBadge icon={icon} size={64} />
      {title !== undefined && (
        <Text role="heading" variant="heading" align="center">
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

const styles = StyleSheet.create({ intro: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm } });
