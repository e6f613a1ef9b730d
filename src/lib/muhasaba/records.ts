import { z } from 'zod';

import { instantSchema, recordIdSchema, storedRecordFields } from '@/lib/records/record-fields';
import { localDateSchema } from '@/lib/time';

export const MAX_COVENANT_LENGTH = 500;
export const MAX_DEED_TEXT_LENGTH = 300;
export const MAX_REFLECTION_LENGTH = 1000;
/** A draft keeps over-long text so that it can be shortened. This bound keeps the drafts within a storage row. */
export const MAX_DRAFT_FIELD_LENGTH = 10 * MAX_REFLECTION_LENGTH;

export const covenantSchema = z.object({
  date: localDateSchema,
  text: z.string().max(MAX_COVENANT_LENGTH),
  confirmedAt: instantSchema.nullable(),
  ...storedRecordFields,
});

export const deedEntrySchema = z.object({
  id: recordIdSchema,
  date: localDateSchema,
  kind: z.enum(['good', 'shortcoming']),
  catalogId: recordIdSchema.nullable(),
  text: z.string().max(MAX_DEED_TEXT_LENGTH),
  createdAt: instantSchema,
  ...storedRecordFields,
});

const reflectionSchema = z.string().max(MAX_REFLECTION_LENGTH);

export const weeklyReviewSchema = z.object({
  /** A Saturday. */
  weekStart: localDateSchema,
  q1: reflectionSchema,
  q2: reflectionSchema,
  q3: reflectionSchema,
  savedAt: instantSchema,
  ...storedRecordFields,
});

const draftFieldSchema = z.string().max(MAX_DRAFT_FIELD_LENGTH);

/** The unsaved reflections of each week, by week start. */
export const reviewDraftsSchema = z.record(
  localDateSchema,
  z.object({ q1: draftFieldSchema, q2: draftFieldSchema, q3: draftFieldSchema }),
);

export type Covenant = z.infer<typeof covenantSchema>;
export type DeedEntry = z.infer<typeof deedEntrySchema>;
export type WeeklyReview = z.infer<typeof weeklyReviewSchema>;
