import type { SourceCity } from './read-cities';

/**
 * Zones that the tz database named after release 2016f, the one in Android 7.0, each with an older zone that
 * keeps the same time today. Asia/Kolkata is older, but iOS lists that zone as Asia/Calcutta.
 */
const PORTABLE_TIME_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'Antarctica/Palmer',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'Antarctica/Palmer',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
};

/** Regions, by GeoNames code, that changed zone after the source data was exported. */
const TIME_ZONES_BY_REGION: Record<string, string> = {
  'CL.02': 'America/Coyhaique', // Aysén has stayed on UTC-3 all year since 2025.
};

export function getPortableTimeZone(city: SourceCity): string {
  const timeZone = TIME_ZONES_BY_REGION[`${city.countryCode}.${city.regionCode}`] ?? city.timeZone;
  return PORTABLE_TIME_ZONES[timeZone] ?? timeZone;
}

/** Maps the other names that a device can report for `timeZones` to them. Throws for an unknown zone. */
export function createTimeZoneAliases(timeZones: Set<string>): Record<string, string> {
  const aliases = { ...PORTABLE_TIME_ZONES };
  for (const timeZone of timeZones) {
    const icuName = new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
    if (!timeZones.has(icuName)) aliases[icuName] = timeZone;
  }
  return aliases;
}
