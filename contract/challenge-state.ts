import type { ChallengeDocument } from './documents';

export type ChallengeState = 'open' | 'done' | 'expired';

/** `today` is the current date in the challenge's `timeZone`. A challenge is still open on its `endDate`. */
export function getChallengeState(
  challenge: Pick<ChallengeDocument, 'state' | 'endDate'>,
  today: string,
): ChallengeState {
  return challenge.state === 'open' && today > challenge.endDate ? 'expired' : challenge.state;
}
