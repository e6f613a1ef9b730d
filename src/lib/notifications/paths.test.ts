import { parseNotificationPath } from '.';

it.each(['/', '/khatma', '/companions/aB3_x-9'])('accepts %s', (url) => {
  expect(parseNotificationPath({ url })).toBe(url);
});

it('opens the companion that a push names', () => {
  expect(parseNotificationPath({ companionId: 'aB3', messageId: 'm1' })).toBe('/companions/aB3');
});

it.each([
  undefined,
  7,
  'https://example.com',
  '//example.com',
  '/unknown',
  '/khatma?pages=1',
  '/companions/../settings',
])('rejects %s', (url) => {
  expect(parseNotificationPath({ url })).toBeNull();
});
