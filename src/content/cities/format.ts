/**
 * The layout of `table.json`, which `scripts/cities/generate-table.ts` writes.
 *
 * A column is one newline-delimited string with a line per city, in descending order of population.
 * Hermes stores a string as UTF-16 if any character is outside ASCII, so only the Arabic columns hold any.
 */
export type CityTableFile = {
  /** One fixed-width record per city, concatenated. See `RECORD_FIELDS`. */
  records: string;
  /** Column of Latin names, percent-encoded outside ASCII. */
  latinNames: string;
  /** Column of Arabic names; a line is empty if the city has none. */
  arabicNames: string;
  /** Column of percent-encoded region names; a line is empty unless the name recurs in the country. */
  regionNames: string;
  /** Column of search keys for Latin queries; a line is empty if `createDefaultKeyLine` derives it. */
  latinKeys: string;
  /** Column of search keys for Arabic queries, likewise. */
  arabicKeys: string;
  /** One `countryCode,timeZoneIndex,regionKeys` line per area: the part of a region in one time zone. */
  areas: string;
  /** IANA names. */
  timeZones: string[];
  countries: Record<string, { name: { ar: string; en: string }; keys: string }>;
  /** Maps other IANA names of a time zone to the one in `timeZones`. */
  timeZoneAliases: Record<string, string>;
};

export const RECORD_RADIX = 36;
export const RECORD_WIDTH = 12;

/** A field holds `round((value - minimum) * scale)` in base `RECORD_RADIX`, padded with zeros to `width`. */
export const RECORD_FIELDS = {
  lat: { start: 0, width: 3, minimum: -90, scale: 100 },
  lng: { start: 3, width: 3, minimum: -180, scale: 100 },
  areaIndex: { start: 6, width: 3, minimum: 0, scale: 1 },
  /** 0 for a district, whose residents count toward its city. */
  population: { start: 9, width: 3, minimum: 0, scale: 0.001 },
} as const;

export type RecordField = keyof typeof RECORD_FIELDS;
