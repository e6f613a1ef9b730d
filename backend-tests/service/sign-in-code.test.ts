import { SIGN_IN_CODE_MAX_ATTEMPTS, SIGN_IN_CODES_PER_DAY } from '@contract/limits';

import { findDocuments, getPastTimestamp, readOutbox, readPushToken } from '../support/admin';
import { createAccount, createBackend, createUser, generateUsername, PASSWORD } from '../support/users';
import { collectOutcomes } from '../support/wait';

const CODE_REJECTED_ERROR = { code: 'signInCodeRejected' };

async function requestCode(email: string, language = 'en') {
  await createBackend().requestSignInCode({ email, language });
  return (await readOutbox(email)).at(-1).text.match(/\d{6}/)[0];
}

function signIn(email: string, code: string) {
  return createBackend().signInWithCode({ email, code });
}

async function enterWrongCodes(email: string, correctCode: string, attemptCount: number) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(signIn(email, wrongCode)).rejects.toMatchObject(CODE_REJECTED_ERROR);
  }
}

it('reports the configured senders to a signed-out client', async () => {
  expect(await createBackend().getCapabilities()).toEqual({
    isCodeSignInAvailable: true,
    isPushAvailable: true,
  });
});

it('signs in with the mailed code, typed in Arabic digits', async () => {
  const { email, userId } = await createAccount();
  const arabicCode = (await requestCode(email)).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

  expect(await signIn(email, arabicCode)).toMatchObject({ email, userId });
});

it('writes the mail in the requested language', async () => {
  const { email } = await createAccount();

  await requestCode(email, 'ar');

  expect(await readOutbox(email)).toMatchObject([{ subject: 'رمز الدخول إلى ديمة' }]);
});

it('stores neither the code nor the address', async () => {
  const { email, userId } = await createAccount();
  await requestCode(email);

  const [stored] = await findDocuments('signInCodes', 'userId', userId);

  const sha256Hex = expect.stringMatching(/^[0-9a-f]{64}$/);
  expect({ id: stored.id, ...stored.data() }).toEqual({
    id: sha256Hex,
    codeHash: sha256Hex,
    userId,
    attemptCount: 0,
    expiresAt: expect.anything(),
  });
});

it('accepts a code once, also under concurrency', async () => {
  const { email } = await createAccount();
  const code = await requestCode(email);

  expect(await collectOutcomes([signIn(email, code), signIn(email, code)])).toEqual([
    'ok',
    'signInCodeRejected',
  ]);
});

it('accepts the code at the fifth attempt', async () => {
  const { email } = await createAccount();
  const code = await requestCode(email);
  await enterWrongCodes(email, code, SIGN_IN_CODE_MAX_ATTEMPTS - 1);

  expect(await signIn(email, code)).toMatchObject({ email });
});

it('rejects the code after five wrong attempts', async () => {
  const { email } = await createAccount();
  const code = await requestCode(email);
  await enterWrongCodes(email, code, SIGN_IN_CODE_MAX_ATTEMPTS);

  await expect(signIn(email, code)).rejects.toMatchObject(CODE_REJECTED_ERROR);
});

it('rejects an expired code', async () => {
  const { email, userId } = await createAccount();
  const code = await requestCode(email);
  const [stored] = await findDocuments('signInCodes', 'userId', userId);
  await stored.ref.update({ expiresAt: getPastTimestamp() });

  await expect(signIn(email, code)).rejects.toMatchObject(CODE_REJECTED_ERROR);
});

it('answers an unknown address like a known one, up to the same limit, and mails nothing', async () => {
  const knownEmail = (await createAccount()).email;
  const unknownEmail = `${generateUsername()}@example.test`;
  const backend = createBackend();

  for (const email of [knownEmail, unknownEmail]) {
    for (let count = 0; count < SIGN_IN_CODES_PER_DAY; count += 1)
      await backend.requestSignInCode({ email, language: 'en' });
    await expect(backend.requestSignInCode({ email, language: 'en' })).rejects.toMatchObject({
      code: 'signInCodeLimitReached',
    });
  }
  expect(await readOutbox(unknownEmail)).toEqual([]);
});

it("revokes the registrant's password and push token at the first code sign-in", async () => {
  const { backend, email, userId } = await createUser();
  await backend.updateProfile(userId, { pushToken: 'registrant-token' });

  expect(await signIn(email, await requestCode(email))).toMatchObject({ wasPasswordReplaced: true });

  await expect(createBackend().signInWithPassword(email, PASSWORD)).rejects.toMatchObject({
    code: 'wrongCredentials',
  });
  expect(await readPushToken(userId)).toBeNull();
});

it('recovers a forgotten password, which a later code sign-in keeps', async () => {
  const { email, userId } = await createAccount();
  const backend = createBackend();
  await backend.signInWithCode({ email, code: await requestCode(email) });
  await backend.setPassword('a-new-password');

  expect(await signIn(email, await requestCode(email))).toMatchObject({ wasPasswordReplaced: false });

  expect(await createBackend().signInWithPassword(email, 'a-new-password')).toEqual({ email, userId });
});
