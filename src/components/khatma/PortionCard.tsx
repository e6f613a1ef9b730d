import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { Portion } from '@/lib/khatma';
import { createStyles, RADIUS, SPACING, useIsStackedLayout } from '@/theme';

import { formatPageRange } from './format-ranges';

export function PortionCard({ portion, onLog }: { portion: Portion; onLog: () => void }): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { firstPage, lastPage, unreadPageCount } = portion;
  const isDone = unreadPageCount === 0;
  const isHorizontal = !isStacked || isDone;
  const isPartlyRead = !isDone && unreadPageCount <= lastPage - firstPage;

  return (
    <View style={[styles.card, isDone && styles.done, isHorizontal && styles.horizontal]}>
      <View style={isHorizontal && styles.text}>
        <Text variant="label" color={isDone ? 'success' : 'current'}>
          {t(isDone ? 'khatma.portion.done' : 'khatma.portion.title')}
        </Text>
        <Text variant="bodyStrong">{formatPageRange(firstPage, lastPage, formatter)}</Text>
        {isPartlyRead && (
          <Text variant="secondary" color="textSecondary">
            {t('khatma.portion.remaining', { pages: t('khatma.pageCount', { count: unreadPageCount }) })}
          </Text>
        )}
      </View>
      {isDone ? (
        <Icon name="checkCircle" size={30} color="success" />
      ) : (
        <Button
          isCompact
          variant="plain"
          icon="check"
          label={t('khatma.portion.action')}
          accessibilityLabel={t('khatma.portion.actionLabel')}
          onPress={onLog}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.currentContainer,
  },
  done: { backgroundColor: colors.successContainer },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  action: { backgroundColor: colors.surface },
}));
