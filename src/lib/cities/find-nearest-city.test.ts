import { findNearestCity } from '@/lib/cities';

describe('findNearestCity', () => {
  it.each([
    ['the Kaaba', 21.4225, 39.8262, 'Makkah'],
    ['north-west Madinah', 24.49, 39.58, 'Madinah'],
    ['the district of Nasr City', 30.06, 31.33, 'Cairo'],
    ['the district of Camden', 51.54, -0.14, 'London'],
    ['the suburb of Montrouge', 48.816, 2.316, 'Paris'],
    ['a large city beside a larger one', 30.01, 31.21, 'Giza'],
    ['a town outside the metropolis', 51.75, -0.33, 'St Albans'],
    ['a suburb across a border', 46.19, 6.24, 'Annemasse'],
    ['a city across the antimeridian', -16.5, -179.9, 'Labasa'],
    ['the North Pole', 90, 0, 'Longyearbyen'],
    ['the South Pole', -90, 0, 'Ushuaia'],
  ])('names %s', (_description, lat, lng, expected) => {
    expect(findNearestCity({ lat, lng }).city.name.en).toBe(expected);
  });

  it('returns the distance to the city for a remote position', () => {
    // Longyearbyen is 11.78° of latitude from the pole.
    expect(findNearestCity({ lat: 90, lng: 0 }).distanceKm).toBeCloseTo(1310, 0);
  });

  it('rejects coordinates that are not finite', () => {
    expect(() => findNearestCity({ lat: NaN, lng: 0 })).toThrow('coordinates must be finite');
  });
});
