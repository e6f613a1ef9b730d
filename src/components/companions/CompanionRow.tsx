import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useCompanionToday } from '@/hooks/use-companionships';
import { useFormatter } from '@/hooks/use-formatter';
import { isolateDirection } from '@/i18n/bidi';
import type { Companionship } from '@/services/companions/companions-types';
import { SPACING, useIsStackedLayout } from '@/theme';

import { Avatar } from './Avatar';
import { StatusCell } from './StatusCell';
import { useSharedDay } from './use-shared-day';

/** Fits the longest prayer name at the default text size, and five cells in a 320 pt screen. */
const CELL_WIDTH = 48;

export function CompanionRow({ companion }: { companion: Companionship }): ReactNode {
  const { companionId, username } = companion;
  const { formatWeekday } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsStackedLayout();
  const companionToday = useCompanionToday(companion);
  const otherWeekday = companionToday === useToday() ? undefined : formatWeekday(companionToday);
  const prayers = useSharedDay(companionId, companionToday);

  return (
    <Touchable onPress={() => router.navigate(`/companions/${companionId}`)} style={styles.row}>
      <View style={styles.header}>
        {!isStacked && <Avatar username={username} />}
        <View style={styles.names}>
          <Text variant="bodyStrong">{isolateDirection(username)}</Text>
          {otherWeekday !== undefined && (
            <Text variant="caption" color="textSecondary">
              {otherWeekday}
            </Text>
          )}
        </View>
        <Icon name="forward" size={20} />
      </View>
      <View style={styles.cells}>
        {prayers.map(({ prayer, name, status, description }) => (
          <StatusCell
            key={prayer}
            status={status}
            label={name}
            description={description}
            style={{ flexGrow: 1, flexBasis: CELL_WIDTH * fontScale }}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
});
