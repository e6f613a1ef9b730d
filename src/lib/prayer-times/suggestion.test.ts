import { suggestPrayerSettings } from './suggestion';

it.each([
  ['SA', 4, 'standard'],
  ['EG', 2, 'standard'],
  ['LY', 2, 'standard'],
  ['MA', 15, 'standard'],
  ['PK', 3, 'hanafi'],
  ['UZ', 1, 'hanafi'],
  ['id', 13, 'standard'],
])('suggests for %s method %i and the %s school', (countryCode, methodId, asrSchool) => {
  expect(suggestPrayerSettings(countryCode)).toEqual({ methodId, asrSchool });
});

it.each([null, '', 'NO'])('suggests the defaults for %j', (countryCode) => {
  expect(suggestPrayerSettings(countryCode)).toEqual({ methodId: 1, asrSchool: 'standard' });
});
