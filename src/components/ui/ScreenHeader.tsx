import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/hooks/navigation';
import { SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export type ScreenHeaderProps = {
  /** Empty if the content has its own heading. */
  title: string;
  /** A tab's root screen has a larger title and no back button. */
  isTab?: boolean;
  /** Shown at the end of the title row. */
  action?: ReactNode;
};

export function ScreenHeader({ title, isTab = false, action }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={[styles.titleRow, !isTab && styles.withBackButton]}>
        {!isTab && <IconButton icon="back" label={t('common.back')} onPress={navigateBack} />}
        {title !== '' && (
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  withBackButton: { marginStart: -SPACING.md },
  titleRow: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  title: { flexShrink: 1 },
});
