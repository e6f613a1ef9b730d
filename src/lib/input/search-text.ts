import { normalizeDigits } from '@contract/digits';

import { removeInvisibleCharacters } from './invisible-characters';

/** Latin accents, tashkil, combining hamza and madda, and Quranic annotation marks. */
const COMBINING_MARKS = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;
const TATWEEL_AND_APOSTROPHES = /[\u0640'`‘’ʻʼʾʿ]/g;
const WORD_SEPARATORS = /[\s\-\u2010-\u2014.,،]+/g;

/** Letter variants that have no Unicode decomposition. */
const BASE_LETTERS: Record<string, string> = {
  '\u0671': 'ا', // alef wasla
  '\u0649': 'ي', // alef maqsura
  '\u06cc': 'ي', // Farsi ya
  '\u0629': 'ه', // ta marbuta
  '\u06a9': 'ك', // keheh
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/**
 * Returns the form of `text` that search compares: lower case, words separated by one space, with no
 * accents, tashkil or apostrophes, and with one form each of alef, ya and ta marbuta.
 */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(removeInvisibleCharacters(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(TATWEEL_AND_APOSTROPHES, '')
    .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}
