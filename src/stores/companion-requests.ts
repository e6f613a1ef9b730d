import { pairCodeSchema, usernameSchema } from '@contract/fields';

import { isolateDirection } from '@/i18n/bidi';
import { CompanionsError } from '@/services/companions/companions-error';

import { useAccountStore } from './account-store';
import { callBackend } from './backend-requests';
import { getFormatter } from './formatter';
import { showToast } from './toast-store';

function isOwnIdentifier(codeOrUsername: string): boolean {
  const { profile } = useAccountStore.getState();
  return (
    profile !== null &&
    (pairCodeSchema.safeParse(codeOrUsername).data === profile.pairCode ||
      usernameSchema.safeParse(codeOrUsername).data === profile.username)
  );
}

/** Sends a request and reports its outcome with a toast. The user's own code does not count toward the lookup limit. */
export async function requestCompanionship(codeOrUsername: string): Promise<void> {
  if (isOwnIdentifier(codeOrUsername)) throw new CompanionsError('selfRequest');
  const { state, username } = await callBackend((backend) => backend.requestCompanionship(codeOrUsername));
  const messageKey =
    state === 'accepted' ? 'companions.arrivals.accepted' : 'companions.addCompanion.pending';
  showToast({ message: getFormatter().t(messageKey, { username: isolateDirection(username) }) });
}
