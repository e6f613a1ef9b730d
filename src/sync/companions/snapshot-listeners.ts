import { SHARED_DAY_COUNT, type Snapshot } from '@/lib/companions';
import { getPrayerLogKey } from '@/lib/prayer-log';
import { addDays, getUtcDate } from '@/lib/time';
import type {
  Companionship,
  Observer,
  SharedPrayer,
  Unsubscribe,
} from '@/services/companions/companions-types';
import { snapshotStore, useSnapshotStore } from '@/stores/companions-snapshot-store';
import { useCompanionsStatusStore } from '@/stores/companions-status-store';

import { combineStopFunctions } from '../stop-functions';
import { announceCompanionships, announceInvitations, announceMessages } from './announce-arrivals';
import type { Session } from './session';

/** Returns an observer that passes on only the values that the server has confirmed. */
export function observeConfirmed<Value>(onValue: (value: Value) => void): Observer<Value> {
  return {
    onValue: (value, { isFromCache }) => {
      if (!isFromCache) onValue(value);
    },
    onError: () => useCompanionsStatusStore.setState({ listenerState: 'failed' }),
  };
}

function saveSnapshot(changes: Partial<Snapshot>): void {
  snapshotStore.save({ ...changes, updatedAt: Date.now() });
}

function watchCompanionPrayers({ backend }: Session, companionId: string): Unsubscribe {
  // No zone's date is more than one day behind the UTC date.
  const fromDate = addDays(getUtcDate(Date.now()), -SHARED_DAY_COUNT);
  const observer = observeConfirmed<SharedPrayer[]>((rows) => {
    const statuses = Object.fromEntries(rows.map((row) => [getPrayerLogKey(row), row.status]));
    const { statusesByCompanion } = useSnapshotStore.getState();
    saveSnapshot({ statusesByCompanion: { ...statusesByCompanion, [companionId]: statuses } });
  });
  return backend.watchSharedPrayers(companionId, fromDate, {
    ...observer,
    // A refusal follows a removal, which the companionships listener reports.
    onError: (error) => error.code !== 'refused' && observer.onError(error),
  });
}

/** Watches the companionships, and the prayers of each accepted companion. */
function watchCompanions(session: Session): Unsubscribe {
  const stopByCompanion = new Map<string, Unsubscribe>();

  const observer = observeConfirmed<Companionship[]>((companionships) => {
    const acceptedIds = companionships
      .filter(({ state }) => state === 'accepted')
      .map((other) => other.companionId);
    const storedStatuses = Object.entries(useSnapshotStore.getState().statusesByCompanion);
    announceCompanionships(companionships);
    saveSnapshot({
      companionships,
      statusesByCompanion: Object.fromEntries(storedStatuses.filter(([id]) => acceptedIds.includes(id))),
    });
    for (const [id, stop] of stopByCompanion) {
      if (acceptedIds.includes(id)) continue;
      stop();
      stopByCompanion.delete(id);
    }
    for (const id of acceptedIds) {
      if (!stopByCompanion.has(id)) stopByCompanion.set(id, watchCompanionPrayers(session, id));
    }
  });

  const stopCompanionships = session.backend.watchCompanionships({
    ...observer,
    onValue: (companionships, metadata) => {
      if (useCompanionsStatusStore.getState().listenerState !== 'failed') {
        useCompanionsStatusStore.setState({ listenerState: metadata.isFromCache ? 'stale' : 'live' });
      }
      observer.onValue(companionships, metadata);
    },
  });
  return () => combineStopFunctions([stopCompanionships, ...stopByCompanion.values()])();
}

/** Keeps the snapshot store current and announces what arrives. */
export function startSnapshotListeners(session: Session): Unsubscribe {
  return combineStopFunctions([
    watchCompanions(session),
    session.backend.watchMessages(
      observeConfirmed((messages) => {
        announceMessages(messages);
        const announcedUntil = Math.max(useSnapshotStore.getState().announcedUntil, messages[0]?.sentAt ?? 0);
        saveSnapshot({ messages, announcedUntil });
      }),
    ),
    session.backend.watchChallenges(
      observeConfirmed((challenges) => {
        announceInvitations(challenges);
        saveSnapshot({ challenges });
      }),
    ),
  ]);
}
