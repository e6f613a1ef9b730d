import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionNotices } from '@/components/companions/ConnectionNotices';
import { Notice, Screen } from '@/components/ui';
import { useNow } from '@/hooks/use-clock';
import type { SignedInUser } from '@/hooks/use-signed-in-user';
import { isolateDirection } from '@/i18n/bidi';
import { getChallengeStatus } from '@/lib/companions';
import type { Challenge } from '@/services/companions/companions-types';

import { ChallengeActions } from './ChallengeActions';
import { ChallengeSummary } from './ChallengeSummary';
import { InvitationActions } from './InvitationActions';
import { MemberList } from './MemberList';
import { TapCounter } from './TapCounter';
import { useChallengeProgress } from './use-challenge-progress';

export function ChallengeDetail({
  challenge,
  user,
}: {
  challenge: Challenge;
  user: SignedInUser;
}): ReactNode {
  const { id, template, target, membership, creatorUsername } = challenge;
  const { userId, visibility } = user;
  const { t } = useTranslation();
  const status = getChallengeStatus(challenge, useNow());
  const { members, total } = useChallengeProgress(challenge, userId, status === 'open');
  const description = t(`challenges.templates.${template}.description`);
  const hasEnded = status === 'done' || status === 'expired';

  const counter = status === 'open' && template !== 'fajrJamaah' && (
    <TapCounter
      userId={userId}
      challengeId={id}
      template={template}
      ownCount={members?.find((member) => member.userId === userId)?.count}
      remainingCount={target - total}
    />
  );

  return (
    <Screen
      title={t('challenges.detail.title')}
      footer={status === 'invited' ? <InvitationActions challengeId={id} /> : counter}
    >
      <ConnectionNotices userId={userId} />
      {status === 'invited' && (
        <Notice
          icon="visibility"
          title={t('challenges.invitedBy', { username: isolateDirection(creatorUsername) })}
          message={`${description} ${t('challenges.detail.invitation')}`}
        />
      )}
      <ChallengeSummary challenge={challenge} status={status} total={total} />
      {template === 'fajrJamaah' && visibility === 'none' && !hasEnded && (
        <Notice
          tone="current"
          icon="visibilityOff"
          message={t('challenges.detail.fajrHidden')}
          actions={[
            {
              label: t('challenges.detail.changeVisibility'),
              onPress: () => router.dismissTo('/companions'),
            },
          ]}
        />
      )}
      {membership === 'joined' && (
        <MemberList members={members} userId={userId} target={target} footer={description} />
      )}
      {status !== 'invited' && <ChallengeActions challenge={challenge} userId={userId} />}
    </Screen>
  );
}
