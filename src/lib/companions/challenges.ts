import { getChallengeState, type ChallengeState } from '@contract/challenge-state';
import type { ChallengeMemberDocument } from '@contract/documents';
import { CHALLENGE_TEMPLATES } from '@contract/enums';
import type { FieldErrorCode } from '@contract/error-codes';
import { challengeTargetSchema, challengeTitleSchema, inviteeIdsSchema } from '@contract/fields';
import { CHALLENGE_MAX_DURATION_DAYS } from '@contract/limits';
import { z } from 'zod';

import { parseInteger } from '@/lib/input';
import { addDays, countDaysBetween, getUtcDate, type LocalDate } from '@/lib/time';

import { getRemoteDate } from './sharing';
import type { Snapshot } from './stored-state';

type Challenge = NonNullable<Snapshot['challenges']>[number];

export type ChallengeStatus = ChallengeState | 'invited';

function getChallengeDate(challenge: Challenge, now: number): LocalDate {
  return getRemoteDate(now, challenge.timeZone, getUtcDate(now));
}

/** An invitation to a challenge that has ended has that challenge's state. */
export function getChallengeStatus(challenge: Challenge, now: number): ChallengeStatus {
  const state = getChallengeState(challenge, getChallengeDate(challenge, now));
  return state === 'open' && challenge.membership === 'invited' ? 'invited' : state;
}

/** Includes today, so the result is 1 on the end date. */
export function countRemainingDays(challenge: Challenge, now: number): number {
  return countDaysBetween(getChallengeDate(challenge, now), challenge.endDate) + 1;
}

/** The end date of a challenge that lasts `dayCount` days including `startDate`. */
export function calculateChallengeEndDate(startDate: LocalDate, dayCount: number): LocalDate {
  return addDays(startDate, dayCount - 1);
}

type LocalTaps = { userId: string; installationId: string | null; count: number };

/** Returns `members`, with the user's count raised by the taps that the server has not counted yet. */
export function addLocalTaps(
  members: readonly ChallengeMemberDocument[],
  { userId, installationId, count }: LocalTaps,
): ChallengeMemberDocument[] {
  return members.map((member) => {
    if (member.userId !== userId || installationId === null) return member;
    const countedTaps = member.countsByInstallation[installationId] ?? 0;
    return { ...member, count: member.count + Math.max(0, count - countedTaps) };
  });
}

const typedIntegerSchema = z.string().transform((text) => {
  const parsed = parseInteger(text);
  return 'value' in parsed ? parsed.value : NaN;
});

const DAY_COUNT_ERROR: { error: FieldErrorCode } = { error: 'endDateInvalid' };

export const challengeDayCountSchema = typedIntegerSchema.pipe(
  z.int(DAY_COUNT_ERROR).min(1, DAY_COUNT_ERROR).max(CHALLENGE_MAX_DURATION_DAYS, DAY_COUNT_ERROR),
);

export const challengeFormSchema = z.object({
  template: z.enum(CHALLENGE_TEMPLATES),
  title: challengeTitleSchema,
  target: typedIntegerSchema.pipe(challengeTargetSchema),
  dayCount: challengeDayCountSchema,
  inviteeIds: inviteeIdsSchema,
});
export type ChallengeFormValues = z.input<typeof challengeFormSchema>;
export type ChallengeDraft = z.output<typeof challengeFormSchema>;
