import backup from '@test-support/fixtures/backup-v1.json';

import { DEFAULT_SETTINGS } from '@/lib/settings';

import { mergePreferences } from '.';

const UMM_AL_QURA_SETTINGS = { ...DEFAULT_SETTINGS, methodId: 4 };

function createOnboardedPhone(countryCode) {
  return {
    settings: UMM_AL_QURA_SETTINGS,
    location: { ...backup.location, countryCode, updatedAt: backup.exportedAt + 1 },
  };
}

it('takes all of the newer settings within one country', () => {
  expect(mergePreferences(createOnboardedPhone('EG'), backup).settings).toEqual(backup.settings);
});

it('keeps the newer location', () => {
  const phone = createOnboardedPhone('SA');
  expect(mergePreferences(phone, backup).location).toBe(phone.location);
});

it('keeps the method and offsets of a newer location in another country', () => {
  expect(mergePreferences(createOnboardedPhone('SA'), backup).settings).toEqual({
    ...backup.settings,
    methodId: 4,
    offsets: DEFAULT_SETTINGS.offsets,
  });
});

it('takes the method of an imported location in another country although the local settings are newer', () => {
  const phone = {
    settings: { ...UMM_AL_QURA_SETTINGS, updatedAt: backup.exportedAt + 1 },
    location: { ...backup.location, countryCode: 'SA', updatedAt: 1 },
  };
  expect(mergePreferences(phone, backup).settings.methodId).toBe(backup.settings.methodId);
});

it('changes nothing in a second merge', () => {
  const merged = mergePreferences(createOnboardedPhone('SA'), backup);
  expect(mergePreferences(merged, backup)).toEqual(merged);
});
