import type { CityTableFile } from '@/content/cities/format';
import { createKeyLine } from '@/lib/cities/search-keys';

/** Countries whose short CLDR name is the usual one: "Palestine", not "Palestinian Territories". */
const SHORT_NAME_COUNTRY_CODES = ['HK', 'MO', 'PS'];

const ALIASES: Record<string, string[]> = {
  AE: ['UAE', 'Emirates'],
  GB: ['UK', 'Britain', 'بريطانيا', 'إنجلترا'],
  SA: ['KSA', 'السعودية'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'أمريكا'],
};

/** Returns the country's names and search keys. They are generated because Hermes has no Intl.DisplayNames. */
export function createCountry(countryCode: string): CityTableFile['countries'][string] {
  const name = { ar: getCountryName(countryCode, 'ar'), en: getCountryName(countryCode, 'en') };
  return { name, keys: createKeyLine([name.ar, name.en, countryCode, ...(ALIASES[countryCode] ?? [])]) };
}

function getCountryName(countryCode: string, locale: string): string {
  const style = SHORT_NAME_COUNTRY_CODES.includes(countryCode) ? 'short' : 'long';
  const name = new Intl.DisplayNames(locale, { type: 'region', style, fallback: 'none' }).of(countryCode);
  if (!name) throw new Error(`countryCode "${countryCode}" has no name in locale "${locale}".`);
  return name;
}
