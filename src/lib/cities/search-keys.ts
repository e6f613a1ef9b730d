import { normalizeSearchText } from '@/lib/input';

/** Encloses each whole name in a line of search keys. */
export const NAME_MARKER = '|';
/** Precedes each word after the first in a line of search keys. */
export const WORD_MARKER = ' ';

const WORD_SEPARATORS = /[^a-z0-9\u0621-\u06d3]+/;
const ARABIC_LETTER = /[\u0621-\u06d3]/;
const ARABIC_ARTICLE = /^ال(?=..)/;
/** "al" and "el", also as assimilated to the next consonant: Ar Riyadh, Ech Chettia. */
const LATIN_ARTICLE = /^[ae](l|d|dh|n|r|s|sh|ch|t|th|z)$/;

export function hasArabicLetter(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/** Returns the normalized words of `text`, without punctuation. */
export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(WORD_SEPARATORS).filter(Boolean);
}

/** Removes the Arabic definite article in either script. The last word is never taken for an article. */
export function removeArticles(words: string[]): string[] {
  return words
    .filter((word, index) => index === words.length - 1 || !LATIN_ARTICLE.test(word))
    .map((word) => word.replace(ARABIC_ARTICLE, ''));
}

/**
 * Returns the line of search keys for a place with the given `names`: each name without spaces, with and
 * without its articles, then its later words. "Ras Al Khaimah" gives "|rasalkhaimah|raskhaimah| khaimah".
 */
export function createKeyLine(names: string[]): string {
  const wordLists = names.map(splitSearchWords).filter((words) => words.length > 0);
  if (wordLists.length === 0) return '';

  const nameKeys = new Set(wordLists.flatMap((words) => [words.join(''), removeArticles(words).join('')]));
  const laterWords = new Set(wordLists.flatMap((words) => removeArticles(words).slice(1)));
  return ['', ...nameKeys, ['', ...laterWords].join(WORD_MARKER)].join(NAME_MARKER);
}

/**
 * Equals `createKeyLine([name])` if `name` has no diacritics, articles or punctuation, as most do. It is fast
 * enough to run on the whole table, which therefore stores only the lines that differ.
 */
export function createDefaultKeyLine(name: string): string {
  if (name === '') return '';

  const key = name.toLowerCase();
  const spaceIndex = key.indexOf(WORD_MARKER);
  if (spaceIndex === -1) return NAME_MARKER + key + NAME_MARKER;
  return NAME_MARKER + key.replaceAll(WORD_MARKER, '') + NAME_MARKER + key.slice(spaceIndex);
}
