import { z } from 'zod';

import { findNearestCity, type City } from '@/lib/cities';
import type { Coordinates } from '@/lib/geo';
import { suggestPrayerSettings, type MethodId } from '@/lib/prayer-times';
import { instantSchema } from '@/lib/records/record-fields';
import { isValidTimeZone } from '@/lib/time';

/** Beyond this distance a position is not named after the nearest city. */
const MAX_CITY_DISTANCE_KM = 100;
/** Beyond this distance the nearest city says nothing about the position's country. */
const MAX_COUNTRY_DISTANCE_KM = 500;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const savedLocationSchema = z.object({
  ...coordinatesSchema.shape,
  tz: z.string().refine(isValidTimeZone),
  /** Stored in both languages so that a launch does not load the city table. Null far from any city. */
  city: z.object({ ar: z.string().max(200), en: z.string().max(200) }).nullable(),
  countryCode: z.string().length(2).nullable(),
  updatedAt: instantSchema,
});

export type SavedLocation = z.infer<typeof savedLocationSchema>;
export type LocationDraft = Omit<SavedLocation, 'updatedAt'>;

/** Returns the location of a city picked by hand: the table's coordinates and time zone. */
export function createCityLocation({ lat, lng, tz, name, countryCode }: City): LocationDraft {
  return { lat, lng, tz, city: name, countryCode };
}

/** Returns the location of a device position: its own coordinates, named after the nearest city. */
export function createPositionLocation({ lat, lng }: Coordinates, deviceTimeZone: string): LocationDraft {
  const { city, distanceKm } = findNearestCity({ lat, lng });
  return {
    lat,
    lng,
    tz: deviceTimeZone,
    city: distanceKm <= MAX_CITY_DISTANCE_KM ? city.name : null,
    countryCode: distanceKm <= MAX_COUNTRY_DISTANCE_KM ? city.countryCode : null,
  };
}

/** Returns the new country's usual method after a move to another country, unless it is `currentMethodId`. */
export function findMethodToOffer(
  from: LocationDraft,
  to: LocationDraft,
  currentMethodId: MethodId,
): MethodId | null {
  if (to.countryCode === null || to.countryCode === from.countryCode) return null;
  const { methodId } = suggestPrayerSettings(to.countryCode);
  return methodId === currentMethodId ? null : methodId;
}
