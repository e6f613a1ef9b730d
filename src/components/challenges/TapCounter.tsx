import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, Touchable } from '@/components/ui';
import { getServices } from '@/services';
import { addTap } from '@/stores/outbox-store';
import { createStyles, RADIUS, SPACING } from '@/theme';

type TapCounterProps = {
  userId: string;
  challengeId: string;
  template: 'istighfar' | 'custom';
  /** Undefined while the members are not known. */
  ownCount: number | undefined;
  remainingCount: number;
};

export function TapCounter({
  userId,
  challengeId,
  template,
  ownCount,
  remainingCount,
}: TapCounterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function countTap(): void {
    addTap(userId, challengeId);
    getServices().haptics.play(remainingCount === 1 ? 'success' : 'tick');
  }

  return (
    <Touchable disabled={remainingCount <= 0} onPress={countTap} style={styles.counter}>
      <Text variant="heading" color="onPrimary" align="center" maxFontSizeMultiplier={1.4}>
        {t(`challenges.detail.count.${template}`)}
      </Text>
      {ownCount !== undefined && (
        <Text aria-live="polite" variant="secondary" color="onPrimary" align="center">
          {t('challenges.detail.ownCount', { value: ownCount })}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  counter: {
    minHeight: 104,
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.primary,
  },
}));
