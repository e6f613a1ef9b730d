import { pairCodeSchema } from '@contract/fields';
import { PAIR_CODE_LENGTH } from '@contract/limits';

const PAIR_LINK_PREFIX = 'deemah://companions/add?code=';

/** Returns the link that a user's QR code holds. It opens Add Companion with `pairCode` filled in. */
export function createPairLink(pairCode: string): string {
  return PAIR_LINK_PREFIX + pairCode;
}

/** Returns the pair code of a link made by `createPairLink`, or null for any other text. */
export function parsePairLink(text: string): string | null {
  if (!text.startsWith(PAIR_LINK_PREFIX)) return null;
  return pairCodeSchema.safeParse(text.slice(PAIR_LINK_PREFIX.length)).data ?? null;
}

/** Splits `pairCode` into two groups for reading aloud. `pairCodeSchema` ignores the separator. */
export function formatPairCode(pairCode: string): string {
  return `${pairCode.slice(0, PAIR_CODE_LENGTH / 2)}-${pairCode.slice(PAIR_CODE_LENGTH / 2)}`;
}
