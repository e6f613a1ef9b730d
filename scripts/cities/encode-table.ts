import { RECORD_FIELDS, RECORD_RADIX, type CityTableFile, type RecordField } from '@/content/cities/format';
import {
  createDefaultKeyLine,
  createKeyLine,
  hasArabicLetter,
  removeArticles,
  splitSearchWords,
} from '@/lib/cities/search-keys';

import { createCountry } from './countries';
import searchAliases from './data/search-aliases.json';
import type { LabelledCity } from './label-duplicate-names';
import { isArabCountry } from './read-cities';
import { createTimeZoneAliases, getPortableTimeZone } from './time-zones';

export function encodeTable(cities: LabelledCity[]): CityTableFile {
  const timeZones = [...new Set(cities.map(getPortableTimeZone))];
  const areas = [...new Set(cities.map((city) => encodeArea(city, timeZones)))];
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))].sort();
  const encodeColumn = (encodeLine: (city: LabelledCity) => string): string =>
    cities.map(encodeLine).join('\n');

  return {
    records: cities.map((city) => encodeRecord(city, areas.indexOf(encodeArea(city, timeZones)))).join(''),
    latinNames: encodeColumn((city) => encodeAsAscii(city.latinName)),
    arabicNames: encodeColumn((city) => city.arabicName),
    regionNames: encodeColumn((city) => encodeAsAscii(city.regionLabel)),
    latinKeys: encodeColumn((city) =>
      encodeKeyLine(encodeAsAscii(city.latinName), listSearchNames(city).filter(isLatinName)),
    ),
    arabicKeys: encodeColumn((city) =>
      encodeKeyLine(city.arabicName, listSearchNames(city).filter(hasArabicLetter)),
    ),
    areas: areas.join('\n'),
    timeZones,
    countries: Object.fromEntries(countryCodes.map((code) => [code, createCountry(code)])),
    timeZoneAliases: createTimeZoneAliases(new Set(timeZones)),
  };
}

function encodeRecord(city: LabelledCity, areaIndex: number): string {
  const values = { ...city, areaIndex, population: city.isDistrict ? 0 : city.population };
  return (Object.keys(RECORD_FIELDS) as RecordField[])
    .map((field) => encodeField(field, values[field]))
    .join('');
}

function encodeField(field: RecordField, value: number): string {
  const { width, minimum, scale } = RECORD_FIELDS[field];
  const digits = Math.round((value - minimum) * scale).toString(RECORD_RADIX);
  if (digits.length > width) throw new RangeError(`${field} ${value} does not fit in ${width} digits.`);
  return digits.padStart(width, '0');
}

function encodeKeyLine(storedName: string, searchNames: string[]): string {
  const keyLine = createKeyLine(searchNames);
  return keyLine === createDefaultKeyLine(storedName) ? '' : keyLine;
}

function encodeArea(city: LabelledCity, timeZones: string[]): string {
  // In the United States the region code is the postal abbreviation, as in "Austin, TX".
  const regionNames = city.countryCode === 'US' ? [city.regionName, city.regionCode] : [city.regionName];
  return [city.countryCode, timeZones.indexOf(getPortableTimeZone(city)), createKeyLine(regionNames)].join(
    ',',
  );
}

function encodeAsAscii(text: string): string {
  return text.replace(/[^ -~]|%/gu, encodeURIComponent);
}

function isLatinName(name: string): boolean {
  return !hasArabicLetter(name);
}

function listSearchNames(city: LabelledCity): string[] {
  const aliases = (searchAliases as Record<string, string[] | undefined>)[city.geonameId] ?? [];
  const saintSpellings = ['St ', 'Saint '].map((prefix) =>
    city.latinName.replace(/^(St\.?|Saint)[ -]/, prefix),
  );
  const names = [city.latinName, city.arabicName, ...city.sourceNames, ...saintSpellings, ...aliases];
  if (!isArabCountry(city.countryCode)) return names;

  // The article can be typed joined to the name, as in "Alkhobar", where a query cannot be stripped of it.
  if (city.arabicName.startsWith('ال')) {
    names.push(`al ${removeArticles(splitSearchWords(city.latinName)).join(' ')}`);
  }

  // A final ta marbuta is romanized as both "a" and "ah": Basra, Basrah.
  return names.flatMap((name) => [name, name.replace(/ah?$/, 'a'), name.replace(/ah?$/, 'ah')]);
}
