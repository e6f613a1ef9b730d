import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Section } from '@/components/ui';
import { useCompanionships } from '@/hooks/use-companionships';

import { RequestRow } from './RequestRow';

export function RequestList({ state }: { state: 'incoming' | 'outgoing' }): ReactNode {
  const { t } = useTranslation();
  const companionships = useCompanionships(state);
  if (companionships.length === 0) return null;
  return (
    <Section title={t(`companions.requests.${state}`)}>
      <ListGroup>
        {companionships.map((companionship) => (
          <RequestRow key={companionship.companionId} companionship={companionship} />
        ))}
      </ListGroup>
    </Section>
  );
}
