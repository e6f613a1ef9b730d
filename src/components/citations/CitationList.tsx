import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { Citation } from '@/content/types';
import { useFormatter } from '@/hooks/use-formatter';
import { SPACING } from '@/theme';

import { formatGrade, formatReference } from './format-citation';

type CitationListProps = {
  citations: readonly Citation[];
  /** Also shows each source's own Arabic words. */
  hasExcerpts?: boolean;
};

export function CitationList({ citations, hasExcerpts = false }: CitationListProps): ReactNode {
  const formatter = useFormatter();
  return (
    <View style={styles.list}>
      {citations.map((citation, index) => {
        const grade = formatGrade(citation, formatter);
        return (
          <View key={index}>
            {hasExcerpts && 'excerpt' in citation && (
              <Text variant="scripture" direction="rtl" accessibilityLanguage="ar" style={styles.excerpt}>
                {citation.excerpt}
              </Text>
            )}
            <Text variant="label" color="textSecondary">
              {formatReference(citation, formatter)}
            </Text>
            {grade !== '' && (
              <Text variant="secondary" color="textSecondary">
                {grade}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  excerpt: { paddingHorizontal: SPACING.xs, marginBottom: SPACING.xs },
});
