import * as fc from 'fast-check';

import { addDays, MINUTE_MS } from '../time';
import { calculatePrayerTimes } from './calculation';
import { PRAYERS, TIME_NAMES } from './prayer';
import { HIGH_LATITUDE_RULES, MAX_OFFSET_MINUTES, METHOD_IDS } from './settings';

const RUN_OPTIONS = { seed: 1448, numRuns: 300 };

// `fc.double` draws mostly values near zero, so degrees are scaled integers.
const createDegreesArbitrary = (limit) =>
  fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);

const dateArbitrary = fc.nat(40 * 365).map((dayCount) => addDays('2024-01-01', dayCount));
// The zone is independent of the position, since a GPS position takes the device's zone.
const locationArbitrary = fc.record({
  lat: createDegreesArbitrary(90),
  lng: createDegreesArbitrary(180),
  tz: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
});
const offsetArbitrary = fc.integer({ min: -MAX_OFFSET_MINUTES, max: MAX_OFFSET_MINUTES });
const settingsArbitrary = fc.record({
  methodId: fc.constantFrom(...METHOD_IDS),
  asrSchool: fc.constantFrom('standard', 'hanafi'),
  highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
  offsets: fc.record(Object.fromEntries(PRAYERS.map((prayer) => [prayer, offsetArbitrary]))),
});

it('keeps the six times and the next Fajr in order, on distinct whole minutes', () => {
  fc.assert(
    fc.property(dateArbitrary, locationArbitrary, settingsArbitrary, (date, location, settings) => {
      const times = calculatePrayerTimes(date, location, settings);
      const nextFajr = calculatePrayerTimes(addDays(date, 1), location, settings).fajr;
      const instants = [...TIME_NAMES.map((name) => times[name]), nextFajr];
      const intervals = instants.slice(1).map((instant, index) => instant - instants[index]);
      expect(instants.filter((instant) => instant % MINUTE_MS !== 0)).toEqual([]);
      expect(Math.min(...intervals)).toBeGreaterThanOrEqual(MINUTE_MS);
    }),
    RUN_OPTIONS,
  );
});

it('moves each time by no more than its own offset, in the direction of that offset', () => {
  const zeroOffsets = Object.fromEntries(PRAYERS.map((prayer) => [prayer, 0]));
  fc.assert(
    fc.property(dateArbitrary, locationArbitrary, settingsArbitrary, (date, location, settings) => {
      const base = calculatePrayerTimes(date, location, { ...settings, offsets: zeroOffsets });
      const times = calculatePrayerTimes(date, location, settings);
      for (const name of TIME_NAMES) {
        const offsetMinutes = settings.offsets[name] ?? 0;
        const appliedMinutes = (times[name] - base[name]) / MINUTE_MS;
        expect(appliedMinutes).toBeGreaterThanOrEqual(Math.min(offsetMinutes, 0));
        expect(appliedMinutes).toBeLessThanOrEqual(Math.max(offsetMinutes, 0));
      }
    }),
    RUN_OPTIONS,
  );
});
