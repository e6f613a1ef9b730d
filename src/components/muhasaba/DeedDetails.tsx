import type { ReactNode } from 'react';

import { CitationList } from '@/components/citations/CitationList';
import { Card, Notice, Text } from '@/components/ui';
import type { Deed } from '@/content/deeds';
import { useFormatter } from '@/hooks/use-formatter';

/** A deed's virtue or warning with its sources, and the remedy of a shortcoming. */
export function DeedDetails({ deed }: { deed: Deed }): ReactNode {
  const { t, language } = useFormatter();
  return (
    <>
      {deed.remedy && (
        <Notice
          tone="success"
          icon="heart"
          title={t('muhasaba.log.remedy')}
          message={deed.remedy[language]}
        />
      )}
      <Card>
        <Text role="heading" variant="label" color="textSecondary">
          {t(`muhasaba.${deed.kind}.virtue`)}
        </Text>
        <Text>{deed.virtue[language]}</Text>
        <CitationList citations={deed.citations} hasExcerpts />
      </Card>
    </>
  );
}
