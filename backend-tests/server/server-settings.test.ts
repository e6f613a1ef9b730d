import { parseServerSettings } from '../../functions/src/server-settings';

const SIGN_IN_CODE_KEY = 'k'.repeat(32);

it('accepts settings without a mail server or a push gateway', () => {
  expect(parseServerSettings({ SIGN_IN_CODE_KEY })).toEqual({ SIGN_IN_CODE_KEY });
});

it.each([
  ['SIGN_IN_CODE_KEY', { SIGN_IN_CODE_KEY: 'short' }],
  ['MAIL_FROM', { SIGN_IN_CODE_KEY, SMTP_URL: 'smtps://mail.example.test' }],
  ['PUSH_GATEWAY_URL', { SIGN_IN_CODE_KEY, PUSH_GATEWAY_URL: 'http://push.example.test' }],
  ['SMTP_ULR', { SIGN_IN_CODE_KEY, SMTP_ULR: 'smtps://mail.example.test' }],
])('names the invalid key %s', (key, settings) => {
  expect(() => parseServerSettings(settings)).toThrow(key);
});
