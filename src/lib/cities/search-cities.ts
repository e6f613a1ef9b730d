import { filterRows, listRowsInAreas, scanRows } from './row-queries';
import { loadSearchIndex } from './search-index';
import { hasArabicLetter, NAME_MARKER, removeArticles, splitSearchWords, WORD_MARKER } from './search-keys';
import { loadAreaIndexes, loadAreas, loadColumn, loadTableFile, readCity, type City } from './table';

/** Longer than any city name followed by its country. */
const MAX_QUERY_LENGTH = 100;
/** "United Arab Emirates" has three words. */
const MAX_QUALIFIER_WORD_COUNT = 3;
const COMMA = /[,،]/;
/** The table gives a city one country. This city is also found by the name of a second one. */
const DISPUTED_CITY = { latinName: 'Jerusalem', secondCountryCode: 'PS' };

/** Decodes the table now, so that the first search does not. Call it when a search field appears. */
export function preloadCities(): void {
  loadSearchIndex('latin');
  loadSearchIndex('arabic');
  loadColumn('regionNames');
  loadAreas();
  loadAreaIndexes();
}

/**
 * Returns up to `limit` cities that match `query`, written in Arabic or Latin letters: exact matches, then
 * prefixes, word prefixes and substrings, each by descending population. A country or region may follow the
 * name, as in "Tripoli, Libya" or "Portland Maine".
 */
export function searchCities(query: string, limit: number = 30): City[] {
  if (query.length > MAX_QUERY_LENGTH) return [];

  const [name = '', qualifier = ''] = query.split(COMMA);
  const nameWords = splitSearchWords(name);
  if (nameWords.length === 0) return [];

  const rowIndexes = findRows(nameWords, findQualifierRows(splitSearchWords(qualifier)), limit);
  return (rowIndexes.length > 0 ? rowIndexes : findRowsByTrailingQualifier(nameWords, limit)).map(readCity);
}

/** Reads the last of `words` as a country or region, and those before as the city's name. */
function findRowsByTrailingQualifier(words: string[], limit: number): number[] {
  for (let wordCount = Math.min(MAX_QUALIFIER_WORD_COUNT, words.length - 1); wordCount > 0; wordCount--) {
    const qualifierRows = findQualifierRows(words.slice(-wordCount));
    if (qualifierRows) return findRows(words.slice(0, -wordCount), qualifierRows, limit);
  }
  return [];
}

/** Returns, in table order, the rows whose country or region name starts with `words`, or null if there are none. */
function findQualifierRows(words: string[]): number[] | null {
  if (words.length === 0) return null;

  const pattern = NAME_MARKER + words.join('');
  const { countries } = loadTableFile();
  const areaIndexes = new Set<number>();
  loadAreas().forEach((area, areaIndex) => {
    if (countries[area.countryCode]?.keys.includes(pattern) || area.regionKeys.includes(pattern)) {
      areaIndexes.add(areaIndex);
    }
  });
  if (areaIndexes.size === 0) return null;

  const rowIndexes = listRowsInAreas(areaIndexes);
  if (!countries[DISPUTED_CITY.secondCountryCode]?.keys.includes(pattern)) return rowIndexes;
  const disputedRow = loadColumn('latinNames').indexOf(DISPUTED_CITY.latinName);
  return [...rowIndexes, disputedRow].sort((first, second) => first - second);
}

/** Returns the best `limit` rows for the name `words`, among `qualifierRows` unless that is null. */
function findRows(words: string[], qualifierRows: number[] | null, limit: number): number[] {
  const fullKey = words.join('');
  const keyWithoutArticles = removeArticles(words).join('');
  const searchIndex = loadSearchIndex(hasArabicLetter(fullKey) ? 'arabic' : 'latin');

  const rowIndexes = new Set<number>();
  for (const pattern of listPatternsByRank(fullKey, keyWithoutArticles)) {
    if (rowIndexes.size >= limit) break;

    const matchingRows = qualifierRows
      ? filterRows(searchIndex, pattern, qualifierRows)
      : scanRows(searchIndex, pattern, limit);
    matchingRows.forEach((rowIndex) => rowIndexes.add(rowIndex));
  }
  return [...rowIndexes].slice(0, limit);
}

/** Returns the substrings to find in a line of keys, best match first. */
function listPatternsByRank(fullKey: string, keyWithoutArticles: string): Set<string> {
  return new Set([
    NAME_MARKER + fullKey + NAME_MARKER,
    NAME_MARKER + keyWithoutArticles + NAME_MARKER,
    NAME_MARKER + fullKey,
    NAME_MARKER + keyWithoutArticles,
    WORD_MARKER + keyWithoutArticles,
    fullKey,
    keyWithoutArticles,
  ]);
}
