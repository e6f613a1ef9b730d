import { z } from 'zod';

import { parseInteger } from '@/lib/input';

import { MUSHAF_PAGE_COUNT } from './records';

/** The longest new plan, and the longest single extension. */
export const MAX_PLAN_DAY_COUNT = 365;

export type PageInputMode = 'count' | 'endPage';

type IntegerError = 'empty' | 'notNumber' | 'notInteger' | 'belowMinimum' | 'aboveMaximum';

/** The issue messages of `dayCountSchema`. */
export type DayCountError = IntegerError;

/** The issue messages of `createPageCountSchema` and `createEndPageSchema`. */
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

/** Parses a number of pages, of which the plan has room for `remainingPageCount`. */
export function createPageCountSchema(remainingPageCount: number): IntegerSchema {
  return createIntegerSchema(MUSHAF_PAGE_COUNT).pipe(z.number().max(remainingPageCount, 'aboveRemaining'));
}

/** Parses the last page read into the number of pages since `pagesRead`. */
export function createEndPageSchema(pagesRead: number): IntegerSchema {
  return createIntegerSchema(MUSHAF_PAGE_COUNT)
    .pipe(z.number().gt(pagesRead, 'alreadyRead'))
    .transform((endPage) => endPage - pagesRead);
}
