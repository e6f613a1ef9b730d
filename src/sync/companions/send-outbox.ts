import type { CompanionsErrorCode } from '@/services/companions/companions-error';
import { getErrorCode } from '@/services/companions/get-error-code';
import { accountStore, useAccountStore } from '@/stores/account-store';
import { useCompanionsStatusStore } from '@/stores/companions-status-store';
import { getFormatter } from '@/stores/formatter';
import {
  dequeuePrayer,
  ensureInstallationId,
  getOutbox,
  updateOutbox,
  updateTaps,
} from '@/stores/outbox-store';
import { getSharedStatus, loadSharingRecords } from '@/stores/prayer-sharing';
import { showToast } from '@/stores/toast-store';

import type { Session } from './session';

/** Repeating a write that failed with one of these codes cannot succeed. */
const REFUSAL_CODES: readonly CompanionsErrorCode[] = [
  'refused',
  'invalidInput',
  'challengeNotFound',
  'challengeClosed',
];

type WriteKind = 'visibility' | 'prayer' | 'taps';

/** Awaits `write`, and tells the user if it is refused. Only `postponed` leaves its entry in the outbox. */
async function settleWrite(
  session: Session,
  kind: WriteKind,
  write: Promise<void>,
): Promise<'sent' | 'refused' | 'postponed'> {
  const errorCode = await write.then(() => null, getErrorCode);
  if (!session.isActive()) return 'postponed';
  const isRefused = errorCode !== null && REFUSAL_CODES.includes(errorCode);
  useCompanionsStatusStore.setState({ hasSendFailed: errorCode !== null && !isRefused });
  if (errorCode === null) return 'sent';
  if (!isRefused) return 'postponed';
  showToast({ message: getFormatter().t(`companions.refused.${kind}`) });
  return 'refused';
}

async function sendVisibility(session: Session): Promise<void> {
  const { backend, userId } = session;
  const { visibility } = getOutbox(userId);
  if (visibility === null) return;
  const outcome = await settleWrite(session, 'visibility', backend.updateProfile(userId, { visibility }));
  if (outcome === 'postponed') return;
  const { profile } = useAccountStore.getState();
  if (outcome === 'sent' && profile) accountStore.save({ profile: { ...profile, visibility } });
  if (getOutbox(userId).visibility === visibility) updateOutbox(userId, { visibility: null });
}

/** Sends the visibility first, since the rules check each prayer against it, and then each queued prayer. */
export async function sendSharedPrayers(session: Session): Promise<void> {
  const { backend, userId } = session;
  await sendVisibility(session);
  const entries = Object.entries(getOutbox(userId).prayers);
  if (entries.length === 0 || !(await loadSharingRecords(entries.map(([, ref]) => ref)))) return;

  const visibility = useAccountStore.getState().profile?.visibility;
  if (!session.isActive() || !visibility || getOutbox(userId).visibility !== null) return;
  if (visibility === 'none') {
    // The server deletes every row of a hidden profile.
    updateOutbox(userId, { prayers: {} });
    return;
  }
  await Promise.all(
    entries.map(async ([key, { date, prayer, revision }]) => {
      const status = getSharedStatus({ date, prayer }, visibility);
      const write =
        status === null
          ? backend.deleteSharedPrayer({ userId, date, prayer })
          : backend.setSharedPrayer({ userId, date, prayer, status });
      if ((await settleWrite(session, 'prayer', write)) !== 'postponed') dequeuePrayer(userId, key, revision);
    }),
  );
}

export async function sendTaps(session: Session): Promise<void> {
  const { backend, userId } = session;
  const entries = Object.entries(getOutbox(userId).taps).filter(
    ([, taps]) => taps.count > taps.reportedCount,
  );
  await Promise.all(
    entries.map(async ([challengeId, { count, reportedCount }]) => {
      const write = backend.reportChallengeCount({
        challengeId,
        installationId: ensureInstallationId(),
        count,
      });
      const outcome = await settleWrite(session, 'taps', write);
      if (outcome === 'sent') updateTaps(userId, challengeId, { reportedCount: count });
      if (outcome === 'refused') updateTaps(userId, challengeId, { count: reportedCount });
    }),
  );
}
