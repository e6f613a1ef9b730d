import { calculateDistanceKm, KM_PER_LATITUDE_DEGREE, type Coordinates } from '@/lib/geo';

import { countRows, readCity, readCoordinates, readField, type City } from './table';

/** The density from which a city's extent is estimated: a million people cover a radius of 8 km. */
const PEOPLE_PER_SQUARE_KM = 5000;
/** A town is a suburb only of a city with at least this many times its population. */
const MIN_SUBURB_POPULATION_RATIO = 10;
/** A district is part of a city of at least this population. */
const MIN_METROPOLIS_POPULATION = 100_000;

/**
 * Returns the city that names the position `coordinates`, and the distance to its centre. That is the nearest
 * one, unless it is a district or suburb of a larger city in the same country, region and time zone.
 */
export function findNearestCity(coordinates: Coordinates): { city: City; distanceKm: number } {
  if (!Number.isFinite(coordinates.lat) || !Number.isFinite(coordinates.lng)) {
    throw new RangeError(`coordinates must be finite, got lat ${coordinates.lat}, lng ${coordinates.lng}.`);
  }

  const nearestRow = findNearestRow(coordinates);
  const city = readCity(findMetropolisRow(coordinates, nearestRow) ?? nearestRow);
  return { city, distanceKm: calculateDistanceKm(coordinates, city) };
}

function findNearestRow(coordinates: Coordinates): number {
  const rowCount = countRows();
  let nearestRow = 0;
  let nearestDistanceKm = Infinity;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    // The north-south distance is a lower bound that excludes most rows without trigonometry.
    const lowerBoundKm = Math.abs(readField(rowIndex, 'lat') - coordinates.lat) * KM_PER_LATITUDE_DEGREE;
    if (lowerBoundKm >= nearestDistanceKm) continue;

    const distanceKm = calculateDistanceKm(coordinates, readCoordinates(rowIndex));
    if (distanceKm < nearestDistanceKm) {
      nearestRow = rowIndex;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestRow;
}

/** Returns the largest city that covers `coordinates` and of which `suburbRow` can be a suburb, or null. */
function findMetropolisRow(coordinates: Coordinates, suburbRow: number): number | null {
  const areaIndex = readField(suburbRow, 'areaIndex');
  const minPopulation = Math.max(
    MIN_METROPOLIS_POPULATION,
    readField(suburbRow, 'population') * MIN_SUBURB_POPULATION_RATIO,
  );

  for (let rowIndex = 0; rowIndex < suburbRow; rowIndex++) {
    if (readField(rowIndex, 'areaIndex') !== areaIndex) continue;

    const population = readField(rowIndex, 'population');
    const radiusKm = Math.sqrt(population / PEOPLE_PER_SQUARE_KM / Math.PI);
    const isCovered = calculateDistanceKm(coordinates, readCoordinates(rowIndex)) <= radiusKm;
    if (population >= minPopulation && isCovered) return rowIndex;
  }
  return null;
}
