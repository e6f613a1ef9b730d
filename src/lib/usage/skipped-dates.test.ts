import { LOS_ANGELES, SYDNEY } from '@test-support/locations';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';

import { updateSkippedDates } from './skipped-dates';

/** 13:00 on 12 January in Los Angeles. */
const NOW = Date.parse('2027-01-13T08:00+11:00');

function applyChange({ from, to, ageMs, device, skippedDates = [], lastLoggedDate = '2027-01-11' }) {
  return updateSkippedDates(skippedDates, {
    from: { ...from, updatedAt: NOW - ageMs },
    to,
    now: NOW,
    deviceTimeZone: device.tz,
    getStatus: (date) => (date <= lastLoggedDate ? 'home' : undefined),
  });
}

describe('a change from Los Angeles to Sydney', () => {
  const flight = { from: LOS_ANGELES, to: SYDNEY, ageMs: 30 * DAY_MS, device: SYDNEY };

  it('adds the date that a flight skipped', () => {
    expect(applyChange(flight)).toEqual(['2027-01-12']);
  });

  it('adds the date when the city is chosen before the device changes its time zone', () => {
    expect(applyChange({ ...flight, ageMs: MINUTE_MS, device: LOS_ANGELES })).toEqual(['2027-01-12']);
  });

  it('adds the date when the time zone follows a position that was just saved', () => {
    const from = { ...SYDNEY, tz: LOS_ANGELES.tz };
    expect(applyChange({ ...flight, from, ageMs: MINUTE_MS })).toEqual(['2027-01-12']);
  });

  it('adds the date when a city near the position that was just saved is chosen', () => {
    const from = { ...SYDNEY, lat: SYDNEY.lat + 0.1, tz: LOS_ANGELES.tz };
    expect(applyChange({ ...flight, from, ageMs: MINUTE_MS })).toEqual(['2027-01-12']);
  });

  it('adds the date when the previous location was saved with a clock that was ahead', () => {
    expect(applyChange({ ...flight, ageMs: -30 * DAY_MS })).toEqual(['2027-01-12']);
  });

  it('adds no date whose prayers are all logged', () => {
    expect(applyChange({ ...flight, lastLoggedDate: '2027-01-12' })).toEqual([]);
  });

  it('adds no date when it corrects a recently chosen city', () => {
    expect(applyChange({ ...flight, ageMs: 7 * HOUR_MS })).toEqual([]);
  });
});

describe('a change from Sydney to Los Angeles', () => {
  const change = { from: SYDNEY, to: LOS_ANGELES, skippedDates: ['2026-06-01', '2027-01-12'] };

  it('removes only the date that choosing Sydney by mistake added', () => {
    expect(applyChange({ ...change, ageMs: MINUTE_MS, device: LOS_ANGELES })).toEqual(['2026-06-01']);
  });

  it('keeps the date when a traveller in Sydney chooses Los Angeles by mistake', () => {
    expect(applyChange({ ...change, ageMs: MINUTE_MS, device: SYDNEY })).toEqual(change.skippedDates);
  });

  it('keeps the date after the return flight', () => {
    expect(applyChange({ ...change, ageMs: 20 * HOUR_MS, device: LOS_ANGELES })).toEqual(change.skippedDates);
  });
});
