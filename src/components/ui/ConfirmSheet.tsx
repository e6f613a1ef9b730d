import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsStackedLayout } from '@/theme';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isBusy,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  // With large text the buttons follow the message, since pinned buttons would hide the end of a warning.
  const isStacked = useIsStackedLayout();
  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={onClose} />
    </View>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={!isStacked && buttons}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {error !== undefined && <Notice tone="negative" message={error} />}
      {isStacked && buttons}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xs },
  buttons: { gap: SPACING.sm },
});
