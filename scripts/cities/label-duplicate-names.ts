import type { SourceCity } from './read-cities';

export type LabelledCity = SourceCity & {
  /** Distinguishes the city from others of the same name in the country; empty if there are none. */
  regionLabel: string;
};

/**
 * Labels each city that shares its Latin or Arabic name with another in its country. Of those with equal
 * labels only the first in `cities` is kept, since a user could not choose between them.
 */
export function labelDuplicateNames(cities: SourceCity[]): LabelledCity[] {
  const citiesByName = new Map<string, SourceCity[]>();
  for (const city of cities) {
    for (const key of listNameKeys(city)) citiesByName.set(key, [...(citiesByName.get(key) ?? []), city]);
  }

  const usedLabels = new Set<string>();
  return cities.flatMap((city) => {
    const nameKeys = listNameKeys(city);
    const sameNameCities = nameKeys
      .flatMap((key) => citiesByName.get(key) ?? [])
      .filter((other) => other !== city);
    const regionLabel = createRegionLabel(city, sameNameCities);

    const labels = nameKeys.map((key) => `${key}|${regionLabel}`);
    if (labels.some((label) => usedLabels.has(label))) return [];
    labels.forEach((label) => usedLabels.add(label));
    return { ...city, regionLabel };
  });
}

function listNameKeys(city: SourceCity): string[] {
  return [city.latinName, city.arabicName].filter(Boolean).map((name) => `${city.countryCode}|${name}`);
}

function createRegionLabel(city: SourceCity, sameNameCities: SourceCity[]): string {
  if (sameNameCities.length === 0) return '';

  const needsSubregion = sameNameCities.some(
    (other) => other.regionName === city.regionName && other.subregionName !== city.subregionName,
  );
  return [needsSubregion ? city.subregionName : '', city.regionName].filter(Boolean).join(', ');
}
