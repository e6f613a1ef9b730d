import arabicNameCorrections from './data/arabic-name-corrections.json';
import geonamesArabicNames from './data/geonames-arabic-names.json';
import latinNameCorrections from './data/latin-name-corrections.json';

type NamesById = Record<string, string | undefined>;

/** Excludes Persian and Urdu letters. */
const ARABIC_SPELLING = /^[\u0621-\u0652 -]+$/;
/** "Governorate of", "Province of" and the like: the name of a division, not of the city. */
const DIVISION_PREFIX = /^(محافظة|ولاية|مقاطعة|منطقة|إمارة|إقليم|شعبية|بلدية|دائرة|قضاء|ناحية|مديرية) /;
/** A disambiguation after the name, as in "بورتلاند، أوريغون". */
const DISAMBIGUATION_SUFFIX = /\s*[،,(].*$/;

export function getLatinName(geonameId: string, sourceName: string): string {
  return (latinNameCorrections as NamesById)[geonameId] ?? sourceName;
}

/** Returns the corrected Arabic name, else GeoNames' if it is well-formed, else an empty string. */
export function getArabicName(geonameId: string): string {
  const correctedName = (arabicNameCorrections as NamesById)[geonameId];
  if (correctedName !== undefined) return correctedName;

  const sourceName = ((geonamesArabicNames as NamesById)[geonameId] ?? '').replace(DISAMBIGUATION_SUFFIX, '');
  return ARABIC_SPELLING.test(sourceName) && !DIVISION_PREFIX.test(sourceName) ? sourceName : '';
}
