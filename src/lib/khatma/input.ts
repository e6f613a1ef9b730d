import { z } from 'zod';

import { parseInteger } from '@/lib/input';

import { MUSHAF_PAGE_COUNT } from './records';

/** The longest new plan, and the longest single extension. */
export const MAX_PLAN_DAY_COUNT = 365;

export type PageInputMode = 'count' | 'endPage';

type IntegerError = 'empty' | 'notNumber' | 'notInteger' | 'belowMinimum' | 'aboveMaximum';

/** The issue messages of `dayCountSchema`. */
export type DayCountError = IntegerError;

/** The issue messages of `createPageInputSchema`. */
export type PageInputError = IntegerError | 'aboveRemaining' | 'alreadyRead';

type IntegerSchema = z.ZodType<number, string>;

/** Parses text into an integer from 1 to `maxValue`. */
function createIntegerSchema(maxValue: number): IntegerSchema {
  return z.string().transform((text, context) => {
    const result = parseInteger(text);
    if ('error' in result) context.addIssue(result.error);
    else if (result.value < 1) context.addIssue('belowMinimum');
    else if (result.value > maxValue) context.addIssue('aboveMaximum');
    else return result.value;
    return z.NEVER;
  });
}

export const dayCountSchema = createIntegerSchema(MAX_PLAN_DAY_COUNT);

/** The entry starts after `previousPage` and can hold up to `maxPageCount` pages. */
export type EntryLimits = { previousPage: number; maxPageCount: number };

/** Parses a page count or an end page, according to `mode`, into the entry's page count. */
export function createPageInputSchema(mode: PageInputMode, limits: EntryLimits): IntegerSchema {
  return createIntegerSchema(MUSHAF_PAGE_COUNT)
    .transform((value) => (mode === 'count' ? value : value - limits.previousPage))
    .pipe(z.number().min(1, 'alreadyRead').max(limits.maxPageCount, 'aboveRemaining'));
}
