import { filterRows, listRowsInAreas, scanColumn } from './row-queries';
import { hasArabicLetter, NAME_MARKER, removeArticles, splitSearchWords, WORD_MARKER } from './search-keys';
import { loadAreas, loadTableFile, readCity, type City } from './table';

/** Longer than any city name followed by its country. */
const MAX_QUERY_LENGTH = 100;
/** "United Arab Emirates" has three words. */
const MAX_QUALIFIER_WORD_COUNT = 3;
const COMMA = /[,،]/;

/**
 * Returns up to `limit` cities that match `query`, written in Arabic or Latin letters: exact matches, then
 * prefixes, word prefixes and substrings, each by descending population. A country or region may follow the
 * name, as in "Tripoli, Libya" or "Portland Maine".
 */
export function searchCities(query: string, limit = 30): City[] {
  if (query.length > MAX_QUERY_LENGTH) return [];

  const [name = '', qualifier = ''] = query.split(COMMA);
  const nameWords = splitSearchWords(name);
  if (nameWords.length === 0) return [];

  const rowIndexes = findRows(nameWords, findAreaIndexes(splitSearchWords(qualifier)), limit);
  return (rowIndexes.length > 0 ? rowIndexes : findRowsByTrailingQualifier(nameWords, limit)).map(readCity);
}

/** Reads the last of `words` as a country or region, and those before as the city's name. */
function findRowsByTrailingQualifier(words: string[], limit: number): number[] {
  for (let wordCount = Math.min(MAX_QUALIFIER_WORD_COUNT, words.length - 1); wordCount > 0; wordCount--) {
    const areaIndexes = findAreaIndexes(words.slice(-wordCount));
    if (areaIndexes) return findRows(words.slice(0, -wordCount), areaIndexes, limit);
  }
  return [];
}

/** Returns the areas whose country or region name starts with `words`, or null if there are none. */
function findAreaIndexes(words: string[]): Set<number> | null {
  if (words.length === 0) return null;

  const pattern = NAME_MARKER + words.join('');
  const { countries } = loadTableFile();
  const areaIndexes = new Set<number>();
  loadAreas().forEach((area, areaIndex) => {
    if (countries[area.countryCode]?.keys.includes(pattern) || area.regionKeys.includes(pattern)) {
      areaIndexes.add(areaIndex);
    }
  });
  return areaIndexes.size > 0 ? areaIndexes : null;
}

/** Returns the best `limit` rows for the name `words`, within `areaIndexes` unless that is null. */
function findRows(words: string[], areaIndexes: Set<number> | null, limit: number): number[] {
  const fullKey = words.join('');
  const bareKey = removeArticles(words).join('');
  const columnName = hasArabicLetter(fullKey) ? 'arabicKeys' : 'latinKeys';
  const areaRows = areaIndexes && listRowsInAreas(areaIndexes);

  const rowIndexes = new Set<number>();
  for (const pattern of listPatternsByRank(fullKey, bareKey)) {
    if (rowIndexes.size >= limit) break;

    const matchingRows = areaRows
      ? filterRows(columnName, pattern, areaRows)
      : scanColumn(columnName, pattern, limit);
    matchingRows.forEach((rowIndex) => rowIndexes.add(rowIndex));
  }
  return [...rowIndexes].slice(0, limit);
}

/** Returns the substrings to find in a line of keys, best match first. `bareKey` has no articles. */
function listPatternsByRank(fullKey: string, bareKey: string): Set<string> {
  return new Set([
    NAME_MARKER + fullKey + NAME_MARKER,
    NAME_MARKER + bareKey + NAME_MARKER,
    NAME_MARKER + fullKey,
    NAME_MARKER + bareKey,
    WORD_MARKER + bareKey,
    fullKey,
    bareKey,
  ]);
}
