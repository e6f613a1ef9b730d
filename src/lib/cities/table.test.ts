import { loadSearchIndex } from './search-index';
import { createKeyLine } from './search-keys';
import { countRows, loadColumn, loadTableFile, readCity, readField } from './table';

const ARAB_COUNTRY_CODES = 'AE BH DJ DZ EG EH IQ JO KM KW LB LY MA MR OM PS QA SA SD SO SY TN YE'.split(' ');
const cities = Array.from({ length: countRows() }, (_, rowIndex) => readCity(rowIndex));

describe('the city table', () => {
  it('has more than 25,000 cities', () => {
    expect(cities.length).toBeGreaterThan(25_000);
  });

  it.each(['ar', 'en'] as const)('distinguishes every city in %s by name, region and country', (language) => {
    const labels = cities.map((city) => `${city.name[language]}|${city.region}|${city.countryCode}`);
    expect(new Set(labels).size).toBe(cities.length);
  });

  it('has an Arabic name for each Arab city above 100,000 people', () => {
    const largeCities = cities.filter((_, rowIndex) => readField(rowIndex, 'population') > 100_000);
    const arabCities = largeCities.filter((city) => ARAB_COUNTRY_CODES.includes(city.countryCode));
    expect(arabCities.filter((city) => city.name.ar === city.name.en)).toEqual([]);
  });

  it('has only Arabic letters in Arabic names', () => {
    expect(loadColumn('arabicNames').filter((name) => /[^\u0621-\u0652 -]/.test(name))).toEqual([]);
  });

  it('has only valid time zones', () => {
    for (const timeZone of new Set(cities.map((city) => city.tz))) {
      expect(() => new Intl.DateTimeFormat('en-US', { timeZone })).not.toThrow();
    }
  });

  it('has only ASCII outside the Arabic columns', () => {
    const { records, latinNames, regionNames, latinKeys, areas } = loadTableFile();
    expect(/[^\n -~]/.exec(records + latinNames + regionNames + latinKeys + areas)?.[0]).toBeUndefined();
  });

  it('has search keys that match the current normalization', () => {
    const arabicKeys = loadSearchIndex('arabic').lines;
    const staleNames = loadColumn('arabicNames').filter(
      (name, rowIndex) => name && !arabicKeys[rowIndex]?.includes(`|${createKeyLine([name]).split('|')[1]}|`),
    );
    expect(staleNames).toEqual([]);
  });

  it.each(['searchCities', 'preloadCities'])('is evaluated by %s, not on import', (functionName) => {
    const loadTable = jest.fn(loadTableFile);
    jest.resetModules();
    jest.isolateModules(() => {
      jest.doMock('@/content/cities/table.json', loadTable);
      const cityModule = jest.requireActual('@/lib/cities');
      expect(loadTable).not.toHaveBeenCalled();

      cityModule[functionName]('Cairo');
      expect(loadTable).toHaveBeenCalledTimes(1);
    });
  });
});
