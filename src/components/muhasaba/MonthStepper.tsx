import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { addMonths, getDateParts, type LocalMonth } from '@/lib/time';

type MonthStepperProps = { month: LocalMonth; lastMonth: LocalMonth; onChange: (month: LocalMonth) => void };

export function MonthStepper({ month, lastMonth, onChange }: MonthStepperProps): ReactNode {
  const { t, formatMonthName, formatNumber } = useFormatter();
  const dateParts = getDateParts(`${month}-01`);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="back"
        color="primary"
        background="primaryContainer"
        label={t('muhasaba.history.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text role="heading" aria-live="polite" variant="bodyStrong" align="center" style={styles.title}>
        {`${formatMonthName(dateParts.month, 'gregorian')} ${formatNumber(dateParts.year)}`}
      </Text>
      <IconButton
        icon="forward"
        color="primary"
        background="primaryContainer"
        label={t('muhasaba.history.nextMonth')}
        isDisabled={month >= lastMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
