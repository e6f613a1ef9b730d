import { Coordinates, Qibla } from 'adhan';
import fc from 'fast-check';

import { calculateRotation } from './angles';
import { calculateQibla } from './qibla';

it.each([
  ['Jakarta', -6.2088, 106.8456, 295],
  ['London', 51.5074, -0.1278, 119],
  ['New York', 40.7128, -74.006, 58],
  ['Riyadh', 24.7136, 46.6753, 244],
])('gives the bearing from %s', (_city, lat, lng, expected) => {
  expect(Math.round(calculateQibla({ lat, lng }).bearing)).toBe(expected);
});

it('agrees with the bearing of the adhan library', () => {
  const originArbitrary = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const property = fc.property(originArbitrary, (origin) => {
    const expected = Qibla(new Coordinates(origin.lat, origin.lng));
    expect(calculateRotation(calculateQibla(origin).bearing, expected)).toBeCloseTo(0, 1);
  });
  fc.assert(property, { seed: 1 });
});

it('gives no bearing at the Kaaba', () => {
  expect(calculateQibla({ lat: 21.4225, lng: 39.8262 })).toMatchObject({ bearing: null, distanceKm: 0 });
});

it('marks the bearing from Mina as sensitive to the position', () => {
  expect(calculateQibla({ lat: 21.4133, lng: 39.8933 }).isSensitiveToPosition).toBe(true);
});

it('does not mark the bearing from Jeddah as sensitive to the position', () => {
  expect(calculateQibla({ lat: 21.54, lng: 39.17 }).isSensitiveToPosition).toBe(false);
});
