import { z } from 'zod';

/** Epoch milliseconds before the year 2200. Formatting an instant outside the range of `Date` throws. */
export const instantSchema = z.int().nonnegative().lt(Date.UTC(2200, 0));

/** Ids become part of storage keys, so they are restricted to ASCII. */
export const recordIdSchema = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/);

/** The schema fields of `StoredRecord`, to spread into a record's schema. */
export const storedRecordFields = { updatedAt: instantSchema, isDeleted: z.literal(true).optional() };
