import type { LocalDate } from '@/lib/time';

import { MUSHAF_PAGE_COUNT, type PageEntry } from './records';

export function sumPages(entries: readonly PageEntry[]): number {
  return entries.reduce((pageCount, entry) => pageCount + entry.pages, 0);
}

/** Returns the last page reached in a plan. Entries merged from a backup can sum above the page count. */
export function countPagesRead(entries: readonly PageEntry[]): number {
  return Math.min(MUSHAF_PAGE_COUNT, sumPages(entries));
}

/** Returns the latest of `minDate` and the dates of `entries`. */
export function findLastEntryDate(entries: readonly PageEntry[], minDate: LocalDate): LocalDate {
  return entries.reduce((lastDate, { date }) => (date > lastDate ? date : lastDate), minDate);
}

/** An entry that covers the pages after `previousPage`. */
export type PositionedEntry = { entry: PageEntry; previousPage: number };

/** Returns the entries of one plan newest first, each with the sum of those before it. */
export function listPositionedEntries(entries: readonly PageEntry[]): PositionedEntry[] {
  let previousPage = sumPages(entries);
  return [...entries]
    .sort(
      (first, second) =>
        Date.parse(second.date) - Date.parse(first.date) || second.createdAt - first.createdAt,
    )
    .map((entry) => {
      previousPage -= entry.pages;
      return { entry, previousPage };
    });
}

/** Returns the largest page count for a new entry, or for `editedEntry`, which may always keep its own. */
export function getMaxEntryPageCount(entries: readonly PageEntry[], editedEntry?: PageEntry): number {
  return MUSHAF_PAGE_COUNT - countPagesRead(entries) + (editedEntry?.pages ?? 0);
}
