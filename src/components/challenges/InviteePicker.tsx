import { CHALLENGE_MAX_INVITEES } from '@contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/companions/Avatar';
import { Icon, ListGroup, ListRow, Section } from '@/components/ui';
import { useCompanionships } from '@/hooks/use-companionships';
import { isolateDirection } from '@/i18n/bidi';
import { createStyles, RADIUS } from '@/theme';

type InviteePickerProps = { inviteeIds: string[]; onChange: (inviteeIds: string[]) => void };

function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={18} color="onPrimary" />}
    </View>
  );
}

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
          <ListRow
            key={companionId}
            role="checkbox"
            leading={<Avatar username={username} />}
            title={isolateDirection(username)}
            aria-checked={inviteeIds.includes(companionId)}
            trailing={<CheckMark isChecked={inviteeIds.includes(companionId)} />}
            hasChevron={false}
            onPress={() => toggleInvitee(companionId)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
