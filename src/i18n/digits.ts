import type { DigitSystem, Language } from '@/lib/settings';

/** `ar-MA` has the messages of `ar` and Western digits, as in the Maghreb. */
export type Locale = 'ar' | 'ar-MA' | 'en';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

export function getLocale(language: Language, digits: DigitSystem): Locale {
  return language === 'ar' && digits === 'western' ? 'ar-MA' : language;
}

/** Rewrites the ASCII digits and decimal points of `text` in the digits of `locale`. */
export function localizeDigits(text: string, locale: string | undefined): string {
  if (locale !== 'ar') return text;
  return text
    .replace(/(\d)\.(?=\d)/g, '$1٫')
    .replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
}
