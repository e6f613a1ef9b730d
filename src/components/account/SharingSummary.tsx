import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow, Section } from '@/components/ui';

const PRIVATE_SUBJECTS = ['muhasaba', 'khatma', 'location', 'excused'] as const;

/** What an account shares, and what it never does. */
export function SharingSummary(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('account.shared.title')}>
        <ListGroup>
          <ListRow
            leading={<Icon name="person" color="primary" />}
            title={t('account.shared.username')}
            subtitle={t('account.shared.usernameDetail')}
          />
          <ListRow
            leading={<Icon name="mosque" color="primary" />}
            title={t('account.shared.prayers')}
            subtitle={t('account.shared.prayersDetail')}
          />
          <ListRow leading={<Icon name="speech" color="primary" />} title={t('account.shared.messages')} />
          <ListRow
            leading={<Icon name="clock" color="primary" />}
            title={t('account.shared.timeZone')}
            subtitle={t('account.shared.timeZoneDetail')}
          />
        </ListGroup>
      </Section>
      <Section title={t('account.private.title')}>
        <ListGroup>
          {PRIVATE_SUBJECTS.map((subject) => (
            <ListRow
              key={subject}
              leading={<Icon name="lock" color="success" />}
              title={t(`account.private.${subject}`)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
