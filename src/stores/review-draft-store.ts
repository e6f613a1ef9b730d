import { z } from 'zod';

import type { Reflections } from '@/lib/muhasaba';
import { MAX_DRAFT_FIELD_LENGTH, reviewDraftsSchema } from '@/lib/muhasaba/records';
import type { LocalDate } from '@/lib/time';

import { createValueStore } from './persistence';

/** Await `load` before changing a draft. */
export const reviewDraftStore = createValueStore<{ drafts: Record<LocalDate, Reflections> }>({
  key: 'review-drafts',
  schema: z.object({ drafts: reviewDraftsSchema }),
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
