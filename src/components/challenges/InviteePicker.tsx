import { CHALLENGE_MAX_INVITEES } from '@contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/companions/Avatar';
import { ListGroup, OptionRow, Section } from '@/components/ui';
import { useCompanionships } from '@/hooks/use-companionships';
import { isolateDirection } from '@/i18n/bidi';

type InviteePickerProps = { inviteeIds: string[]; onChange: (inviteeIds: string[]) => void };

export function InviteePicker({ inviteeIds, onChange }: InviteePickerProps): ReactNode {
  const { t } = useTranslation();
  const companions = useCompanionships('accepted');

  /** Also drops anyone who stopped being a companion while the form was open. */
  function toggleInvitee(toggledId: string): void {
    const companionIds = companions.map(({ companionId }) => companionId);
    onChange(companionIds.filter((id) => inviteeIds.includes(id) !== (id === toggledId)));
  }

  return (
    <Section
      title={t('challenges.form.members')}
      footer={t('challenges.form.membersFooter', { max: CHALLENGE_MAX_INVITEES })}
    >
      <ListGroup>
        {companions.map(({ companionId, username }) => (
          <OptionRow
            key={companionId}
            role="checkbox"
            leading={<Avatar username={username} />}
            title={isolateDirection(username)}
            isSelected={inviteeIds.includes(companionId)}
            onPress={() => toggleInvitee(companionId)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
