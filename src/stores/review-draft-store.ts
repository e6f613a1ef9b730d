import { z } from 'zod';

import { MAX_REFLECTION_LENGTH, type Reflections } from '@/lib/muhasaba';
import { localDateSchema, type LocalDate } from '@/lib/time';

import { createValueStore } from './persistence';

/** A draft keeps over-long text so that it can be shortened. This bound keeps the key within a storage row. */
const MAX_DRAFT_FIELD_LENGTH = 10 * MAX_REFLECTION_LENGTH;

const draftSchema = z.object({ q1: z.string(), q2: z.string(), q3: z.string() });

/** The unsaved reflections of each week, by week start. Await `load` before changing a draft. */
export const reviewDraftStore = createValueStore<{ drafts: Record<LocalDate, Reflections> }>({
  key: 'review-drafts',
  schema: z.object({ drafts: z.record(localDateSchema, draftSchema) }),
  defaultValue: { drafts: {} },
});

export const useReviewDraftStore = reviewDraftStore.useStore;

export function saveReviewDraft(weekStart: LocalDate, { q1, q2, q3 }: Reflections): void {
  const truncateText = (text: string): string => text.slice(0, MAX_DRAFT_FIELD_LENGTH);
  const draft = { q1: truncateText(q1), q2: truncateText(q2), q3: truncateText(q3) };
  reviewDraftStore.save({ drafts: { ...useReviewDraftStore.getState().drafts, [weekStart]: draft } });
}

export function deleteReviewDraft(weekStart: LocalDate): void {
  const drafts = { ...useReviewDraftStore.getState().drafts };
  delete drafts[weekStart];
  reviewDraftStore.save({ drafts });
}
