import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CitationList } from '@/components/citations/CitationList';
import { Card, Text, Touchable } from '@/components/ui';
import type { Dhikr } from '@/content/adhkar';
import { useFormatter } from '@/hooks/use-formatter';
import { MIN_TARGET_SIZE, SPACING } from '@/theme';

export function VirtueCard({ dhikr }: { dhikr: Dhikr }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="current">
        {t('adhkar.counter.virtue')}
      </Text>
      <Text>{dhikr.virtue[language]}</Text>
      <CitationList citations={dhikr.citations} hasExcerpts={isExpanded} />
      {dhikr.citations.some((citation) => 'excerpt' in citation) && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label" color="primary">
            {t(isExpanded ? 'adhkar.counter.hideExcerpts' : 'adhkar.counter.showExcerpts')}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  toggle: {
    minHeight: MIN_TARGET_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
  },
});
