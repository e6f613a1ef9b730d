import {
  challengeTargetSchema,
  codeOrUsernameSchema,
  emailSchema,
  noteSchema,
  pairCodeSchema,
  signInCodeSchema,
  usernameSchema,
} from './fields';

it.each([
  ['an e-mail address', emailSchema, ' User@Example.COM ', 'user@example.com'],
  ['a username copied from Arabic text', usernameSchema, '\u2066@User_١\u2069 ', 'user_1'],
  ['a pair code', pairCodeSchema, ' abcd-٢٣۴۵', 'ABCD2345'],
  ['a sign-in code', signInCodeSchema, '٠١٢ ۷۸۹', '012789'],
  ['a note', noteSchema, ' ٣ ركعات\n', '٣ ركعات'],
])('normalizes %s', (_name, schema, input, expected) => {
  expect(schema.parse(input)).toBe(expected);
});

it.each([
  ['emailInvalid', emailSchema, 'user@'],
  ['usernameInvalid', usernameSchema, 'ab'],
  ['usernameInvalid', usernameSchema, 'a'.repeat(21)],
  ['usernameInvalid', usernameSchema, 'مستخدم'],
  ['codeOrUsernameInvalid', pairCodeSchema, 'ABCD0O1I'],
  ['codeOrUsernameInvalid', codeOrUsernameSchema, 'a/b'],
  ['signInCodeInvalid', signInCodeSchema, '12345'],
  ['noteTooLong', noteSchema, 'a'.repeat(141)],
  ['targetInvalid', challengeTargetSchema, 0],
  ['targetInvalid', challengeTargetSchema, 1.5],
])('reports %s (case %#)', (expectedCode, schema, input) => {
  expect(schema.safeParse(input).error?.issues[0]?.message).toBe(expectedCode);
});
