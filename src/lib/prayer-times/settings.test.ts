import { DEFAULT_PRAYER_SETTINGS, prayerSettingsSchema } from './settings';

const { offsets } = DEFAULT_PRAYER_SETTINGS;

it('accepts offsets at both limits', () => {
  const settings = { ...DEFAULT_PRAYER_SETTINGS, offsets: { ...offsets, fajr: -30, isha: 30 } };
  expect(prayerSettingsSchema.parse(settings)).toEqual(settings);
});

it.each([
  ['an unknown method', { methodId: 16 }],
  ['an offset above the limit', { offsets: { ...offsets, fajr: 31 } }],
  ['an offset below the limit', { offsets: { ...offsets, fajr: -31 } }],
  ['a fractional offset', { offsets: { ...offsets, fajr: 0.5 } }],
  ['a missing offset', { offsets: { fajr: 0 } }],
])('rejects %s', (_description, overrides) => {
  expect(prayerSettingsSchema.safeParse({ ...DEFAULT_PRAYER_SETTINGS, ...overrides }).success).toBe(false);
});
