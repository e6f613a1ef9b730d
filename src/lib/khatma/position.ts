import mushaf from '@/content/mushaf.json';
import type { LocalizedText } from '@/content/types';

import { MUSHAF_PAGE_COUNT, type JuzBoundaries } from './records';

export const JUZ_COUNT = 30;

const EVEN_JUZ_PAGE_COUNT = 20;

export const JUZ_START_PAGES: Record<JuzBoundaries, readonly number[]> = {
  madinah: mushaf.juzStartPages,
  twentyPages: Array.from({ length: JUZ_COUNT }, (_, index) => index * EVEN_JUZ_PAGE_COUNT + 1),
};

export type JuzProgress = {
  /** The juz of the next unread page, or the last juz when every page is read. */
  juzNumber: number;
  completedJuzCount: number;
  /** Pages of `juzNumber` that are not read yet. */
  unreadPageCount: number;
  /** Whether the last page read ends a juz. */
  isAtJuzEnd: boolean;
};

export function calculateJuzProgress(pagesRead: number, boundaries: JuzBoundaries): JuzProgress {
  const endPages = [...JUZ_START_PAGES[boundaries].slice(1).map((page) => page - 1), MUSHAF_PAGE_COUNT];
  const completedJuzCount = endPages.filter((page) => page <= pagesRead).length;
  return {
    juzNumber: Math.min(JUZ_COUNT, completedJuzCount + 1),
    completedJuzCount,
    unreadPageCount: (endPages[completedJuzCount] ?? pagesRead) - pagesRead,
    isAtJuzEnd: endPages.includes(pagesRead),
  };
}

/** Returns the first surah that starts on `page` or, if none does, the one that continues through it. */
export function getSurahName(page: number): LocalizedText {
  const surah =
    mushaf.surahs.find(({ startPage }) => startPage === page) ??
    mushaf.surahs.filter(({ startPage }) => startPage < page).pop();
  if (!surah) throw new RangeError(`page must be at least 1, received ${page}`);
  return surah.name;
}
