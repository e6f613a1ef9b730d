import type { Profile } from '@/services/companions/companions-types';
import { selectIsOffline, useCompanionsStatusStore } from '@/stores/companions-status-store';
import { useLocationStore } from '@/stores/location-store';
import { selectOutbox, useOutboxStore } from '@/stores/outbox-store';
import { useSettingsStore } from '@/stores/settings-store';

import { subscribeToForeground } from '../app-state';
import { combineStopFunctions } from '../stop-functions';
import { createProfileSender } from './profile-sender';
import { sendSharedPrayers, sendTaps } from './send-outbox';
import type { Session } from './session';

const RETRY_INTERVAL_MS = 30_000;
/** Taps made within this time share one request. */
const TAP_BATCH_DELAY_MS = 1_500;

/**
 * Returns a function that starts `task`, or runs it once more if it is already running. Nothing starts while
 * the server is unreachable: Firestore would buffer each attempt and later send them all, outdated or not.
 */
function createSerialRunner(session: Session, task: (session: Session) => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested && session.isActive() && !selectIsOffline(useCompanionsStatusStore.getState())) {
      isRequested = false;
      await task(session);
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}

/** Sends the outbox and the profile settings: now, at each change, on reconnecting, on resuming and on a timer. */
export function startSenders(session: Session, initialProfile: Profile): () => void {
  const runPrayerSender = createSerialRunner(session, sendSharedPrayers);
  const runTapSender = createSerialRunner(session, sendTaps);
  const runProfileSender = createSerialRunner(session, createProfileSender(session, initialProfile));
  let tapTimer: ReturnType<typeof setTimeout> | undefined;

  function runSenders(): void {
    runPrayerSender();
    runTapSender();
    runProfileSender();
  }

  function scheduleTapSender(): void {
    tapTimer ??= setTimeout(() => {
      tapTimer = undefined;
      runTapSender();
    }, TAP_BATCH_DELAY_MS);
  }

  const retryTimer = setInterval(runSenders, RETRY_INTERVAL_MS);
  const stop = combineStopFunctions([
    () => clearInterval(retryTimer),
    () => clearTimeout(tapTimer),
    subscribeToForeground(runSenders),
    useSettingsStore.subscribe(runProfileSender),
    useLocationStore.subscribe(runProfileSender),
    useCompanionsStatusStore.subscribe((status, previous) => {
      if (selectIsOffline(previous) && !selectIsOffline(status)) runSenders();
    }),
    useOutboxStore.subscribe((state, previousState) => {
      const outbox = selectOutbox(state, session.userId);
      const previous = selectOutbox(previousState, session.userId);
      if (outbox.taps !== previous.taps) scheduleTapSender();
      if (outbox.prayers !== previous.prayers || outbox.visibility !== previous.visibility) runPrayerSender();
    }),
  ]);
  runSenders();
  return stop;
}
