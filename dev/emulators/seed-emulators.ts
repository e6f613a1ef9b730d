import { randomUUID } from 'node:crypto';

import type { SharedPrayerStatus, Visibility } from '@contract/enums';
import { isStatusShared } from '@contract/visibility';
import { inMemoryPersistence } from 'firebase/auth';

import { SHARED_DAY_COUNT } from '@/lib/companions';
import { PRAYERS } from '@/lib/prayer-times';
import { addDays, getLocalDate } from '@/lib/time';
import { CompanionsError } from '@/services/companions/companions-error';
import {
  createFirebaseBackend,
  type FirebaseBackend,
} from '@/services/companions/firebase/create-firebase-backend';

import { EMULATOR_HOST, EMULATOR_OPTIONS } from './emulator-config';
import { getTestEmail, MAIN_TEST_USERNAME, TEST_PASSWORD } from './test-logins';

const TIME_ZONE = 'Asia/Riyadh';

const PRAYERS_LOGGED_TODAY = PRAYERS.slice(0, 3);
const STATUS_CYCLE: SharedPrayerStatus[] = [
  'mosque',
  'mosque',
  'home',
  'mosque',
  'home',
  'missed',
  'mosque',
  'home',
];

interface TestUser {
  backend: FirebaseBackend;
  userId: string;
  visibility: Visibility;
}

function getDate(dayOffset: number): string {
  return addDays(getLocalDate(Date.now(), TIME_ZONE), dayOffset);
}

async function shareRecentPrayers({ backend, userId, visibility }: TestUser): Promise<void> {
  const keys = Array.from({ length: SHARED_DAY_COUNT }, (_, daysAgo) =>
    (daysAgo === 0 ? PRAYERS_LOGGED_TODAY : PRAYERS).map((prayer) => ({
      userId,
      date: getDate(-daysAgo),
      prayer,
    })),
  ).flat();
  for (const [index, key] of keys.entries()) {
    const status = STATUS_CYCLE[index % STATUS_CYCLE.length];
    if (status && isStatusShared(status, visibility)) await backend.setSharedPrayer({ ...key, status });
  }
}

async function createChallenges(
  mainUser: TestUser,
  companion: TestUser,
  otherCompanion: TestUser,
): Promise<void> {
  const fajrId = randomUUID();
  await mainUser.backend.createChallenge({
    challengeId: fajrId,
    template: 'fajrJamaah',
    title: '٤٠ فجرًا في جماعة',
    target: 40,
    endDate: getDate(30),
    inviteeIds: [companion.userId, otherCompanion.userId],
  });
  await companion.backend.joinChallenge(fajrId);
  await otherCompanion.backend.joinChallenge(fajrId);

  const istighfarId = randomUUID();
  await companion.backend.createChallenge({
    challengeId: istighfarId,
    template: 'istighfar',
    title: 'استغفار الأسبوع',
    target: 1000,
    endDate: getDate(7),
    inviteeIds: [mainUser.userId],
  });
  await companion.backend.reportChallengeCount({
    challengeId: istighfarId,
    installationId: randomUUID(),
    count: 300,
  });
}

/** Creates the test logins and their data through the app's own client service, unless they exist. */
export async function seedEmulators(): Promise<void> {
  const backends: FirebaseBackend[] = [];

  async function createUser(username: string, visibility: Visibility): Promise<TestUser> {
    const backend = createFirebaseBackend({
      options: EMULATOR_OPTIONS,
      persistence: inMemoryPersistence,
      emulatorHost: EMULATOR_HOST,
    });
    backends.push(backend);
    const { userId } = await backend.signUp(getTestEmail(username), TEST_PASSWORD);
    await backend.createProfile({ username, visibility, language: 'ar', timeZone: TIME_ZONE });
    return { backend, userId, visibility };
  }

  try {
    const mainUser = await createUser(MAIN_TEST_USERNAME, 'prayedOnly');
    const sharesAll = await createUser('shares_all', 'all');
    const sharesPrayed = await createUser('prayed_only', 'prayedOnly');
    const sharesNothing = await createUser('no_sharing', 'none');
    const requester = await createUser('requester', 'all');
    await createUser('test_new', 'none');

    for (const companion of [sharesAll, sharesPrayed, sharesNothing]) {
      await companion.backend.requestCompanionship(MAIN_TEST_USERNAME);
      await mainUser.backend.answerRequest(companion.userId, 'accepted');
    }
    await requester.backend.requestCompanionship(MAIN_TEST_USERNAME);
    await createChallenges(mainUser, sharesAll, sharesPrayed);
    await sharesAll.backend.sendDua({ recipientId: mainUser.userId, presetId: 'acceptance' });
    await sharesPrayed.backend.sendReminder({
      messageId: randomUUID(),
      recipientId: mainUser.userId,
      presetId: 'fajr',
    });
    await shareRecentPrayers(sharesAll);
    await shareRecentPrayers(sharesPrayed);
  } catch (error) {
    const isAlreadySeeded = error instanceof CompanionsError && error.code === 'emailInUse';
    if (!isAlreadySeeded) throw error;
  } finally {
    await Promise.all(backends.map((backend) => backend.close()));
  }
}
