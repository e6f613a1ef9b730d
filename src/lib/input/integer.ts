import { normalizeDigits } from '@contract/digits';

import { removeInvisibleCharacters } from './invisible-characters';

type ParsedInteger = { value: number } | { error: 'empty' | 'notNumber' | 'notInteger' };

const MINUS_SIGNS = /[\u2010-\u2014\u2212]/g;
const SPACES_AFTER_SIGN = /^([+-])\s+/;
const THOUSANDS_SEPARATORS = /[,\u060c\u066c\s]/g;
const GROUPED_INTEGER = /^[+-]?[1-9]\d{0,2}([,\u060c\u066c\s]\d{3})+$/;
const DECIMAL_SEPARATORS = /[,\u060c\u066b]/g;
/** Allows at most two trailing zeros: "1.000" means 1 in some locales and 1000 in others. */
const INTEGER = /^[+-]?\d+(\.0{0,2})?$/;
const DECIMAL = /^[+-]?\d*\.\d+$/;

/** Parses the text of a number field in any supported digit set. The caller checks the range of `value`. */
export function parseInteger(text: string): ParsedInteger {
  const trimmedText = normalizeDigits(removeInvisibleCharacters(text))
    .trim()
    .replace(MINUS_SIGNS, '-')
    .replace(SPACES_AFTER_SIGN, '$1');
  if (trimmedText === '') return { error: 'empty' };

  const numeral = GROUPED_INTEGER.test(trimmedText)
    ? trimmedText.replace(THOUSANDS_SEPARATORS, '')
    : trimmedText.replace(DECIMAL_SEPARATORS, '.');
  if (!INTEGER.test(numeral)) return { error: DECIMAL.test(numeral) ? 'notInteger' : 'notNumber' };

  // `|| 0` converts negative zero to zero.
  return { value: Number(numeral) || 0 };
}
