import backup from '@test-support/fixtures/backup-v1.json';

import { parseBackup } from '.';

const text = JSON.stringify(backup);
const reverseKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

it.each([
  ['as exported', text],
  ['with a byte order mark', `\uFEFF${text}`],
  ['with CRLF line ends', `${JSON.stringify(backup, null, 2)}\n`.replaceAll('\n', '\r\n')],
  ['with tab indentation', JSON.stringify(backup, null, '\t')],
  ['with another key order', JSON.stringify(backup, reverseKeys)],
])('reads a backup saved %s', async (_, savedText) => {
  expect(await parseBackup(savedText)).toEqual({ backup });
});

it.each([
  ['an empty file', '', { cause: 'notJson' }],
  ['a truncated file', text.slice(0, -40), { cause: 'notJson' }],
  ['another app’s JSON', '{"app":"notes","version":1}', { cause: 'otherApp' }],
  ['JSON that is not an object', 'null', { cause: 'otherApp' }],
  ['a newer version', '{"app":"deemah","version":2}', { cause: 'newerVersion' }],
  [
    'a version that is text',
    text.replace('"version":1', '"version":"1"'),
    { cause: 'invalidField', path: 'version' },
  ],
  [
    'an instant that no date can hold',
    text.replace(/"loggedAt":\d+/, '"loggedAt":9000000000000000'),
    { cause: 'invalidField', path: 'prayerLogs[0].loggedAt' },
  ],
  [
    'a file with every instant in seconds',
    text.replaceAll('1799400000000', '1799400000'),
    { cause: 'instantInSeconds', path: 'exportedAt' },
  ],
  [
    'settings with an instant in seconds',
    text.replace('"updatedAt":1799400000000', '"updatedAt":1799400000'),
    { cause: 'instantInSeconds', path: 'settings.updatedAt' },
  ],
  [
    'one record with an instant in seconds',
    text.replace('"savedAt":1799400000000', '"savedAt":1799400000'),
    { cause: 'instantInSeconds', path: 'weeklyReviews[0].savedAt' },
  ],
  [
    'an impossible date',
    text.replace('2026-12-31', '2027-02-30'),
    { cause: 'invalidDate', path: 'prayerLogs[0].date' },
  ],
  [
    'a date centuries ago',
    text.replace('2026-12-31', '0026-12-31'),
    { cause: 'invalidDate', path: 'prayerLogs[0].date' },
  ],
  [
    'a section that is not a list',
    JSON.stringify({ ...backup, covenants: {} }),
    { cause: 'invalidField', path: 'covenants' },
  ],
  [
    'a missing section',
    JSON.stringify({ ...backup, covenants: undefined }),
    { cause: 'invalidField', path: 'covenants' },
  ],
  [
    'an unknown status',
    text.replace('"mosque"', '"late"'),
    { cause: 'invalidField', path: 'prayerLogs[1].status' },
  ],
  [
    'an unknown time zone',
    text.replace('Africa/Cairo', 'Africa/Nowhere'),
    { cause: 'invalidField', path: 'location.tz' },
  ],
  [
    'an id that is not a key',
    text.replace('"planId":"plan-2"', '"planId":"../x"'),
    { cause: 'invalidField', path: 'pageEntries[0].planId' },
  ],
])('refuses %s', async (_, savedText, expectedError) => {
  expect(await parseBackup(savedText)).toEqual({ error: expectedError });
});
