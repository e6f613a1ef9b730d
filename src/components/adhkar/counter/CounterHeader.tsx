import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet, IconButton, Text } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { SPACING } from '@/theme';

import { TextSizeSheet } from './TextSizeSheet';

type CounterHeaderProps = {
  title: string;
  subtitle: ReactNode;
  /** False at a count of 0, which disables undo and reset. */
  hasCount: boolean;
  onUndo: () => void;
  onReset: () => void;
};

const MAX_FONT_SCALE = 1.2;

export function CounterHeader({ title, subtitle, hasCount, onUndo, onReset }: CounterHeaderProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'textSize' | 'reset' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
      <IconButton
        icon="textSize"
        label={t('adhkar.counter.textSize')}
        onPress={() => setOpenSheet('textSize')}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="bodyStrong" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </Text>
      </View>
      <IconButton icon="undo" label={t('adhkar.counter.undo')} isDisabled={!hasCount} onPress={onUndo} />
      <IconButton
        icon="reset"
        label={t('adhkar.counter.reset')}
        isDisabled={!hasCount}
        onPress={() => setOpenSheet('reset')}
      />
      {openSheet === 'textSize' && <TextSizeSheet onClose={closeSheet} />}
      {openSheet === 'reset' && (
        <ConfirmSheet
          title={t('adhkar.counter.resetTitle')}
          message={t('adhkar.counter.resetMessage')}
          confirmLabel={t('adhkar.counter.resetConfirm')}
          onConfirm={() => {
            onReset();
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1 },
});
