import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListGroup, Section } from '@/components/ui';
import { useCompanionships } from '@/hooks/use-companionships';

import { CompanionRow } from './CompanionRow';
import { useUpdatedLabel } from './use-updated-label';

export function CompanionList(): ReactNode {
  const { t } = useTranslation();
  const companions = useCompanionships('accepted');
  const updatedLabel = useUpdatedLabel();
  if (companions.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="people"
          title={t('companions.empty.title')}
          message={t('companions.empty.message')}
          action={{
            label: t('companions.addCompanion.title'),
            onPress: () => router.navigate('/companions/add'),
          }}
        />
      </Card>
    );
  }
  return (
    <Section title={updatedLabel}>
      <ListGroup>
        {companions.map((companion) => (
          <CompanionRow key={companion.companionId} companion={companion} />
        ))}
      </ListGroup>
    </Section>
  );
}
