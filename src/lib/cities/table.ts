import {
  RECORD_FIELDS,
  RECORD_RADIX,
  RECORD_WIDTH,
  type CityTableFile,
  type RecordField,
} from '@/content/cities/format';
import type { Coordinates } from '@/lib/geo';

export type City = Coordinates & {
  /** The row index. It changes when the table is regenerated, so it must not be stored. */
  id: number;
  /** `ar` is the Latin name if the table has no Arabic one. */
  name: { ar: string; en: string };
  /** Null for a city that is shown without a country. */
  country: { ar: string; en: string } | null;
  /** The region's Latin name if another city in the country has the same name, otherwise null. */
  region: string | null;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** IANA time zone. */
  tz: string;
};

type Area = { countryCode: string; tz: string; regionKeys: string };
type ColumnName = 'latinNames' | 'arabicNames' | 'regionNames';

/** Their sovereignty is disputed, so they are shown without a country, as map apps show them. */
const CITY_NAMES_WITHOUT_COUNTRY = ['Jerusalem', 'East Jerusalem', 'West Jerusalem'];

let cachedFile: CityTableFile | undefined;
let cachedAreas: Area[] | undefined;
let cachedAreaIndexes: number[] | undefined;
const cachedColumns: Partial<Record<ColumnName, string[]>> = {};

export function loadTableFile(): CityTableFile {
  // An import would evaluate the table at launch.
  cachedFile ??= require('@/content/cities/table.json') as CityTableFile;
  return cachedFile;
}

export function loadColumn(columnName: ColumnName): string[] {
  return (cachedColumns[columnName] ??= loadTableFile()[columnName].split('\n'));
}

export function loadAreas(): Area[] {
  const { areas, timeZones } = loadTableFile();
  cachedAreas ??= areas.split('\n').map((line) => {
    const fields = line.split(',') as [string, string, string];
    return { countryCode: fields[0], tz: timeZones[Number(fields[1])] as string, regionKeys: fields[2] };
  });
  return cachedAreas;
}

/** Returns each row's index into `loadAreas()`. */
export function loadAreaIndexes(): number[] {
  cachedAreaIndexes ??= Array.from({ length: countRows() }, (_, rowIndex) =>
    readField(rowIndex, 'areaIndex'),
  );
  return cachedAreaIndexes;
}

export function countRows(): number {
  return loadTableFile().records.length / RECORD_WIDTH;
}

export function readField(rowIndex: number, field: RecordField): number {
  const { start, width, minimum, scale } = RECORD_FIELDS[field];
  const offset = rowIndex * RECORD_WIDTH + start;
  const storedValue = parseInt(loadTableFile().records.slice(offset, offset + width), RECORD_RADIX);
  return (storedValue + minimum * scale) / scale;
}

export function readCoordinates(rowIndex: number): Coordinates {
  return { lat: readField(rowIndex, 'lat'), lng: readField(rowIndex, 'lng') };
}

/** Decodes the city in row `rowIndex`. Throws a RangeError if the table has no such row. */
export function readCity(rowIndex: number): City {
  const encodedName = loadColumn('latinNames')[rowIndex];
  const area = loadAreas()[readField(rowIndex, 'areaIndex')];
  const country = area && loadTableFile().countries[area.countryCode];
  if (!encodedName || !area || !country) {
    throw new RangeError(`rowIndex ${rowIndex} is not a row of the city table.`);
  }

  const latinName = decodeURIComponent(encodedName);
  const encodedRegion = loadColumn('regionNames')[rowIndex];
  return {
    id: rowIndex,
    name: { ar: loadColumn('arabicNames')[rowIndex] || latinName, en: latinName },
    country: CITY_NAMES_WITHOUT_COUNTRY.includes(latinName) ? null : country.name,
    region: encodedRegion ? decodeURIComponent(encodedRegion) : null,
    countryCode: area.countryCode,
    ...readCoordinates(rowIndex),
    tz: area.tz,
  };
}
