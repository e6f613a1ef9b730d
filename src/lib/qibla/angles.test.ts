import { calculateRotation, normalizeDegrees } from './angles';

it.each([
  [-65, 295],
  [360, 0],
  [725, 5],
])('normalizes %i° to %i°', (degrees, expected) => {
  expect(normalizeDegrees(degrees)).toBe(expected);
});

it.each([
  [359, 1, 2],
  [1, 359, -2],
  [721, 10, 9],
  [-350, 0, -10],
])('rotates from %i° to %i° by %i°', (fromDegrees, toDegrees, expected) => {
  expect(calculateRotation(fromDegrees, toDegrees)).toBe(expected);
});
