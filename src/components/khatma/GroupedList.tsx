import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Section } from '@/components/ui';
import { createStyles, RADIUS, SPACING } from '@/theme';

type GroupedListProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  title?: string;
  /** Scrolls with the list, above `title`. */
  header?: ReactNode;
};

/** A virtualized list that looks like a `ListGroup`, for a `Screen` that does not scroll. */
export function GroupedList<Item>({
  items,
  getKey,
  renderRow,
  title,
  header,
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Section title={title}>{null}</Section>
        </View>
      }
      style={[styles.list, { marginBottom: -bottomInset }]}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.xl }]}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  // The list spans the screen's padding so that its rows and scroll indicator reach the screen's edges.
  list: { marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  row: { borderWidth: 1, borderBottomWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  first: { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
}));
