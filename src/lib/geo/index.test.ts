import { calculateDistanceKm } from '@/lib/geo';

describe('calculateDistanceKm', () => {
  it.each([
    ['identical points', { lat: 21.42, lng: 39.83 }, { lat: 21.42, lng: 39.83 }, 0],
    ['London and Paris', { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 344],
    ['points across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
    ['two longitudes at the pole', { lat: 90, lng: 0 }, { lat: 90, lng: 120 }, 0],
    ['antipodal points', { lat: 12, lng: -94 }, { lat: -12, lng: 86 }, 20015],
  ])('measures the distance between %s', (_description, from, to, expectedKm) => {
    expect(calculateDistanceKm(from, to)).toBeCloseTo(expectedKm, 0);
  });
});
