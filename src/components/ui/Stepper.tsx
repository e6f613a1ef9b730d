import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-formatter';
import { createStyles, RADIUS } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

type StepperProps = {
  /** Names the value in the buttons' accessibility labels. */
  name: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

/** Steps a signed adjustment by 1. */
export function Stepper({ name, value, min, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const sign = value < 0 ? '−' : '+';
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        color="primary"
        label={t('common.decrease', { name })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="bodyStrong" align="center" style={styles.value}>
        {formatNumber(value === 0 ? 0 : `${sign}${Math.abs(value)}`)}
      </Text>
      <IconButton
        icon="add"
        color="primary"
        label={t('common.increase', { name })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.backgroundInset,
  },
  value: { minWidth: 36 },
}));
