import { countRows, loadAreas, loadColumn, loadTableFile, readCity, readField, type City } from './table';

const LOCAL_CITY_COUNT = 6;
const HOLY_CITY_NAMES = ['Makkah', 'Madinah'];

/** Returns the largest cities in `timeZone`, followed by Makkah and Madinah unless they are among them. */
export function listSuggestedCities(timeZone: string): City[] {
  const holyCityRows = HOLY_CITY_NAMES.map((name) => loadColumn('latinNames').indexOf(name));
  return [...new Set([...findLargestCityRows(timeZone), ...holyCityRows])].map(readCity);
}

function findLargestCityRows(timeZone: string): number[] {
  const tableTimeZone = loadTableFile().timeZoneAliases[timeZone] ?? timeZone;
  const isAreaInZone = loadAreas().map((area) => area.tz === tableTimeZone);
  const rowCount = countRows();

  const rowIndexes: number[] = [];
  for (let rowIndex = 0; rowIndex < rowCount && rowIndexes.length < LOCAL_CITY_COUNT; rowIndex++) {
    if (isAreaInZone[readField(rowIndex, 'areaIndex')] && readField(rowIndex, 'population') > 0) {
      rowIndexes.push(rowIndex);
    }
  }
  return rowIndexes;
}
