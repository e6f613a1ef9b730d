import type { Language, Visibility } from '@contract/enums';
import { isStatusShared } from '@contract/visibility';

import { getChallengeStatus, isVisibilityRaised, listPrayerRefs, listUploadRefs } from '@/lib/companions';
import { isPrayerExcused } from '@/lib/excused';
import { getPrayerLogKey, type PrayerStatus } from '@/lib/prayer-log';
import type { PrayerRef } from '@/lib/prayer-times';
import { getLocalDate, getMonth, type LocalDate } from '@/lib/time';

import { accountStore, hydrateCompanionsStores, useAccountStore } from './account-store';
import { callBackend } from './backend-requests';
import { useSnapshotStore } from './companions-snapshot-store';
import { excusedPeriodStore, getExcusedPeriods } from './excused-period-store';
import { getSavedTimeZone } from './location-store';
import { enqueuePrayers, getOutbox, updateOutbox } from './outbox-store';
import { SINGLE_PARTITION_ID } from './persistence';
import { prayerLogStore, selectPrayerLog, usePrayerLogStore } from './prayer-log-store';
import { useSettingsStore } from './settings-store';

/** Returns the settings that the profile mirrors: pushes use the language, and companions the zone. */
export function getProfileSettings(): { language: Language; timeZone: string } {
  return { language: useSettingsStore.getState().language, timeZone: getSavedTimeZone() };
}

/** Resolves to whether everything that `getSharedStatus` reads for `refs` is in memory. */
export async function loadSharingRecords(refs: readonly PrayerRef[]): Promise<boolean> {
  const results = await Promise.all([
    prayerLogStore.load(refs.map(({ date }) => getMonth(date))),
    excusedPeriodStore.load([SINGLE_PARTITION_ID]),
  ]);
  return results.every(Boolean);
}

function getLoggedStatus(ref: PrayerRef): PrayerStatus | undefined {
  return selectPrayerLog(usePrayerLogStore.getState().partitions, ref)?.status;
}

/** Returns the status that companions may see, or null for an unlogged, excused or hidden prayer. */
export function getSharedStatus(ref: PrayerRef, visibility: Visibility): PrayerStatus | null {
  const status = getLoggedStatus(ref);
  const isShared = status && isStatusShared(status, visibility) && !isPrayerExcused(getExcusedPeriods(), ref);
  return isShared ? status : null;
}

function listRefsInSharingWindow(): PrayerRef[] {
  const now = Date.now();
  const fajrStartDates = (useSnapshotStore.getState().challenges ?? [])
    .filter(({ template }) => template === 'fajrJamaah')
    .filter((challenge) => ['open', 'invited'].includes(getChallengeStatus(challenge, now)))
    .map(({ startDate }) => startDate);
  return listUploadRefs(getLocalDate(now, getSavedTimeZone()), fajrStartDates);
}

/** Queues only prayers that have a status to share, so that a phone without logs deletes no row. */
async function enqueueRecentPrayers(userId: string, visibility: Visibility): Promise<void> {
  const refs = listRefsInSharingWindow();
  await loadSharingRecords(refs);
  enqueuePrayers(
    userId,
    refs.filter((ref) => getSharedStatus(ref, visibility) !== null),
  );
}

/** Resolves to the signed-in user's id, or to null if the server holds and will hold none of their prayers. */
async function findSharingUserId(): Promise<string | null> {
  if (!(await hydrateCompanionsStores())) return null;
  const { account, profile, needsProfile } = useAccountStore.getState();
  if (!account || needsProfile) return null;
  const isHidden = profile?.visibility === 'none' && getOutbox(account.userId).visibility === null;
  return isHidden ? null : account.userId;
}

export async function enqueueLoggedPrayer(ref: PrayerRef): Promise<void> {
  const userId = await findSharingUserId();
  if (userId !== null) enqueuePrayers(userId, [ref]);
}

/** Queues the logged prayers of `dates` that are now excused, or that are recent enough to be shared again. */
export async function enqueueExcusedDates(dates: readonly LocalDate[]): Promise<void> {
  const userId = await findSharingUserId();
  if (userId === null) return;
  const refs = listPrayerRefs(dates);
  await loadSharingRecords(refs);
  const recentKeys = new Set(listRefsInSharingWindow().map(getPrayerLogKey));
  const periods = getExcusedPeriods();
  enqueuePrayers(
    userId,
    refs.filter(
      (ref) =>
        getLoggedStatus(ref) && (isPrayerExcused(periods, ref) || recentKeys.has(getPrayerLogKey(ref))),
    ),
  );
}

/** Takes effect on this device at once, and on the server when the outbox is sent. */
export async function changeVisibility(visibility: Visibility): Promise<void> {
  const { account, profile } = useAccountStore.getState();
  if (!account || !profile) return;
  const previousVisibility = getOutbox(account.userId).visibility ?? profile.visibility;
  if (visibility === previousVisibility) return;
  updateOutbox(account.userId, { visibility });
  if (isVisibilityRaised(previousVisibility, visibility))
    await enqueueRecentPrayers(account.userId, visibility);
}

export async function createProfile(userId: string, username: string, visibility: Visibility): Promise<void> {
  // Queued first, because a request that times out may still create the profile.
  await enqueueRecentPrayers(userId, visibility);
  await callBackend((backend) => backend.createProfile({ username, visibility, ...getProfileSettings() }));
  accountStore.save({ needsProfile: false });
}
