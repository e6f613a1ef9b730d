import { isStatusShared } from '@contract/visibility';
import type { Language, Visibility } from '@contract/enums';

import { listPrayerRefs, listSharedDates } from '@/lib/companions';
import { addDays, DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS } from '@/lib/time';
import type {
  Account,
  Challenge,
  ChallengeMember,
  Companionship,
  SharedPrayer,
} from '@/services/companions/companions-types';

import { getTestEmail, MAIN_TEST_USERNAME } from '../emulators/test-logins';
import type { BackendState } from '../stand-ins/backend-state';
import { RIYADH } from './locations';

const STATUS_CYCLE = ['mosque', 'mosque', 'home', 'mosque', 'home', 'mosque', 'missed', 'mosque'] as const;

/** A user id has no underscore, so `shares_all` has the id `sharesAll`. */
export function getSampleUserId(username: string): string {
  return username.replace(/_(\w)/g, (_, character: string) => character.toUpperCase());
}

export function createCompanionship(username: string, state: Companionship['state']): Companionship {
  return {
    companionId: getSampleUserId(username),
    username,
    state,
    timeZone: RIYADH.tz,
    createdAt: Date.now(),
  };
}

export function createMember(username: string, count: number): ChallengeMember {
  return { userId: getSampleUserId(username), username, count, countsByInstallation: {} };
}

function createSharedPrayers(userId: string, visibility: Visibility, cycleOffset: number): SharedPrayer[] {
  // Today is logged until Dhuhr.
  const refs = listPrayerRefs(listSharedDates(getLocalDate(Date.now(), RIYADH.tz))).slice(0, -3);
  return refs
    .map((ref, index) => ({
      ...ref,
      userId,
      status: STATUS_CYCLE[(index + cycleOffset) % STATUS_CYCLE.length] ?? 'home',
    }))
    .filter(({ status }) => isStatusShared(status, visibility));
}

export function createChallenge(fields: Partial<Challenge> & Pick<Challenge, 'id' | 'title'>): Challenge {
  const today = getLocalDate(Date.now(), RIYADH.tz);
  return {
    template: 'istighfar',
    target: 1000,
    total: 0,
    startDate: addDays(today, -12),
    endDate: addDays(today, 8),
    timeZone: RIYADH.tz,
    createdBy: 'sharesAll',
    creatorUsername: 'shares_all',
    state: 'open',
    membership: 'joined',
    joinedCount: 3,
    createdAt: Date.now(),
    ...fields,
  };
}

/** Returns the main test login with a companion of each visibility, requests, messages and each kind of challenge. */
export function createSampleBackendState(language: Language): BackendState & { account: Account } {
  const username = MAIN_TEST_USERNAME;
  const userId = getSampleUserId(username);
  const now = Date.now();
  const pickText = (ar: string, en: string): string => (language === 'ar' ? ar : en);
  const createMembers = (...counts: number[]): ChallengeMember[] =>
    ['shares_all', username, 'prayed_only'].map((name, index) => createMember(name, counts[index] ?? 0));
  const yesterday = addDays(getLocalDate(now, RIYADH.tz), -1);
  return {
    account: { userId, email: getTestEmail(username) },
    profile: {
      userId,
      username,
      pairCode: 'K7QM4XPA',
      visibility: 'prayedOnly',
      language,
      timeZone: RIYADH.tz,
      pushToken: null,
    },
    companionships: [
      createCompanionship('shares_all', 'accepted'),
      createCompanionship('prayed_only', 'accepted'),
      createCompanionship('no_sharing', 'accepted'),
      createCompanionship('requester', 'incoming'),
      createCompanionship('addressee', 'outgoing'),
    ],
    sharedPrayers: [
      ...createSharedPrayers('sharesAll', 'all', 7),
      ...createSharedPrayers('prayedOnly', 'prayedOnly', 3),
    ],
    messages: [
      {
        id: 'reminder',
        senderId: 'sharesAll',
        type: 'reminder',
        presetId: 'mosque',
        note: pickText('سأمرّ عليك قبل العصر', 'I’ll come by before Asr'),
        sentAt: now - 20 * MINUTE_MS,
      },
      {
        id: 'dua',
        senderId: 'prayedOnly',
        type: 'dua',
        presetId: 'steadfastness',
        note: '',
        sentAt: now - DAY_MS + 2 * HOUR_MS,
      },
    ],
    challenges: [
      createChallenge({
        id: 'fajr',
        title: pickText('أربعون فجرًا في جماعة', '40 Fajr prayers in congregation'),
        template: 'fajrJamaah',
        target: 40,
        total: 26,
        createdBy: userId,
        creatorUsername: username,
      }),
      createChallenge({
        id: 'istighfar',
        title: pickText('استغفار جماعي', 'Istighfar together'),
        total: 612,
      }),
      createChallenge({
        id: 'invitation',
        title: pickText('صلة الرحم', 'Visiting family'),
        template: 'custom',
        target: 20,
        total: 3,
        membership: 'invited',
        joinedCount: 2,
      }),
      createChallenge({
        id: 'done',
        title: pickText('استغفار الجمعة', 'Friday istighfar'),
        target: 300,
        total: 300,
        state: 'done',
      }),
      createChallenge({
        id: 'expired',
        title: pickText('صيام الاثنين', 'Monday fasts'),
        template: 'custom',
        target: 12,
        total: 7,
        endDate: yesterday,
      }),
    ],
    membersByChallenge: {
      fajr: createMembers(11, 9, 6),
      istighfar: createMembers(300, 212, 100),
      invitation: [createMember('shares_all', 2), createMember('prayed_only', 1)],
      done: createMembers(120, 100, 80),
      expired: createMembers(3, 2, 2),
    },
  };
}
