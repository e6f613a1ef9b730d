import { formatEmail } from './bidi';

it('lets an e-mail address break before "@" and before a dot in its local part, but not in its domain', () => {
  expect(formatEmail('first.last@example.test')).toBe('\u2068first\u200b.last\u200b@example.test\u2069');
});
