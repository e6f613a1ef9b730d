import { calculateJuzProgress, getSurahName } from './position';

it.each([
  ['madinah', 0, { juzNumber: 1, completedJuzCount: 0, unreadPageCount: 21, isAtJuzEnd: false }],
  ['madinah', 20, { juzNumber: 1, completedJuzCount: 0, unreadPageCount: 1, isAtJuzEnd: false }],
  ['madinah', 21, { juzNumber: 2, completedJuzCount: 1, unreadPageCount: 20, isAtJuzEnd: true }],
  ['madinah', 604, { juzNumber: 30, completedJuzCount: 30, unreadPageCount: 0, isAtJuzEnd: true }],
  ['twentyPages', 20, { juzNumber: 2, completedJuzCount: 1, unreadPageCount: 20, isAtJuzEnd: true }],
  ['twentyPages', 600, { juzNumber: 30, completedJuzCount: 29, unreadPageCount: 4, isAtJuzEnd: false }],
])('derives the juz progress with %s boundaries after %i pages', (boundaries, pagesRead, expected) => {
  expect(calculateJuzProgress(pagesRead, boundaries)).toEqual(expected);
});

it.each([
  [1, 'الفاتحة'],
  [49, 'البقرة'],
  [50, 'آل عمران'],
  [225, 'هود'],
])('names the surah on page %i', (page, expected) => {
  expect(getSurahName(page).ar).toBe(expected);
});

it('names the first of several surahs that start on one page', () => {
  expect(getSurahName(604).ar).toBe('الإخلاص');
});
