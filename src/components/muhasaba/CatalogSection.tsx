import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge, IconButton, ListGroup, ListRow, Section } from '@/components/ui';
import type { Deed } from '@/content/deeds';
import { useFormatter } from '@/hooks/use-formatter';
import { SPACING, useIsStackedLayout } from '@/theme';

type CatalogSectionProps = {
  title?: string;
  deeds: readonly Deed[];
  /** Omits each deed's virtue. */
  isCompact?: boolean;
  onLog: (deed: Deed) => void;
  onShowDetails: (deed: Deed) => void;
};

export function CatalogSection({
  title,
  deeds,
  isCompact = false,
  onLog,
  onShowDetails,
}: CatalogSectionProps): ReactNode {
  const { t, language } = useFormatter();
  const isStacked = useIsStackedLayout();
  return (
    <Section title={title}>
      <ListGroup>
        {deeds.map((deed) => (
          <View key={deed.id} style={styles.row}>
            <View style={styles.logButton}>
              <ListRow
                title={deed.title[language]}
                subtitle={isCompact ? undefined : deed.virtue[language]}
                leading={
                  !isStacked && (
                    <IconBadge icon="add" tone={deed.kind === 'good' ? 'success' : 'neutral'} size={28} />
                  )
                }
                hasChevron={false}
                onPress={() => onLog(deed)}
              />
            </View>
            <IconButton
              icon="info"
              color="textSecondary"
              label={t('muhasaba.catalog.showDetails', { title: deed.title[language] })}
              onPress={() => onShowDetails(deed)}
            />
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  logButton: { flex: 1 },
});
