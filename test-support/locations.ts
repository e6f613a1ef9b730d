export { RIYADH } from '@dev/sample-data/locations';

function createLocation(lat: number, lng: number, tz: string, countryCode: string) {
  return { lat, lng, tz, city: null, countryCode };
}

export const APIA = createLocation(-13.8333, -171.7667, 'Pacific/Apia', 'WS');
export const AUCKLAND = createLocation(-36.85, 174.76, 'Pacific/Auckland', 'NZ');
export const CHICAGO = createLocation(41.7924, -87.5999, 'America/Chicago', 'US');
export const HONOLULU = createLocation(21.31, -157.86, 'Pacific/Honolulu', 'US');
export const LONDON = createLocation(51.5074, -0.1278, 'Europe/London', 'GB');
export const LOS_ANGELES = createLocation(34.05, -118.24, 'America/Los_Angeles', 'US');
export const MAKKAH = createLocation(21.4225, 39.8262, 'Asia/Riyadh', 'SA');
export const SYDNEY = createLocation(-33.87, 151.21, 'Australia/Sydney', 'AU');
export const TROMSO = createLocation(69.6492, 18.9553, 'Europe/Oslo', 'NO');
