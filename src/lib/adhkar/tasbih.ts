import { z } from 'zod';

import { ADHKAR, type Dhikr } from '@/content/adhkar';

export const TASBIH_TARGETS = [10, 33, 100, 500, 1000] as const;

const PHRASE_IDS = [
  'after-prayer-subhan-allah',
  'after-prayer-alhamdulillah',
  'after-prayer-allahu-akbar',
  'after-prayer-istighfar',
  'morning-forgiveness-and-repentance',
  'morning-glory-and-praise',
  'morning-tahlil',
] as const;

type PhraseId = (typeof PHRASE_IDS)[number];

export const tasbihSchema = z.object({
  phraseId: z.enum(PHRASE_IDS),
  target: z.literal(TASBIH_TARGETS),
  /** The total over all rounds, by phrase id. */
  totals: z.partialRecord(z.enum(PHRASE_IDS), z.int().nonnegative()),
});

export const DEFAULT_TASBIH: z.infer<typeof tasbihSchema> = {
  phraseId: PHRASE_IDS[0],
  target: 33,
  totals: {},
};

type TasbihPhrase = Dhikr & { id: PhraseId };

export function getTasbihPhrase(phraseId: PhraseId): TasbihPhrase {
  const dhikr = [...ADHKAR.afterPrayer, ...ADHKAR.morning].find(({ id }) => id === phraseId);
  if (!dhikr) throw new Error(`No bundled dhikr has phraseId=${phraseId}`);
  return { ...dhikr, id: phraseId };
}

export function listTasbihPhrases(): TasbihPhrase[] {
  return PHRASE_IDS.map(getTasbihPhrase);
}

/** Splits `total` into rounds of `target`. A finished round stays full until the next one begins. */
export function calculateRoundProgress(
  total: number,
  target: number,
): { roundNumber: number; count: number } {
  const roundNumber = Math.max(1, Math.ceil(total / target));
  return { roundNumber, count: total - (roundNumber - 1) * target };
}
