import { accountMessages } from '@/i18n/messages/account';
import { challengesMessages } from '@/i18n/messages/challenges';
import { companionsMessages } from '@/i18n/messages/companions';

function pressTopmostControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

async function signIn(page) {
  await page.evaluate(() => standIns.signInSampleUser());
}

/** Returns a scene of the sample user. `prepare` receives the messages of the scene's language. */
function createSignedInScene(name, path, prepare?) {
  return {
    name,
    path,
    sample: 'empty',
    prepare: async (page, language) => {
      await signIn(page);
      await prepare?.(page, {
        ...companionsMessages[language],
        account: accountMessages[language],
        challenges: challengesMessages[language],
      });
    },
  };
}

function createSignedOutScene(name, path, prepare?) {
  return {
    name,
    path,
    sample: 'empty',
    prepare: (page, language) => prepare?.(page, accountMessages[language]),
  };
}

function setBackendState(page, changes) {
  return page.evaluate((state) => standIns.companionsBackend.store.setState(state), changes);
}

async function submitCredentials(page, messages, action) {
  await page.getByLabel(messages.email).fill('new_user@example.test');
  await page.getByLabel(messages.password, { exact: true }).fill('not-the-password');
  await pressTopmostControl(page, action);
}

const NO_COMPANIONS = { companionships: [], messages: [], challenges: [] };

export const scenes = [
  createSignedOutScene('account-intro', '/account'),
  createSignedOutScene('account-sign-up', '/account/sign-up', (page, messages) =>
    pressTopmostControl(page, messages.signUp.action),
  ),
  createSignedOutScene('account-sign-in', '/account/sign-in', (page, messages) =>
    submitCredentials(page, messages, messages.signIn.action),
  ),
  createSignedOutScene('account-username', '/account/sign-up', async (page, messages) => {
    await submitCredentials(page, messages, messages.signUp.action);
    await page.getByText(messages.profile.title).waitFor();
  }),
  createSignedOutScene('account-code', '/account/code?email=test_main@example.test', (page, messages) =>
    pressTopmostControl(page, messages.code.send),
  ),
  createSignedInScene('account-password', '/account/password?reason=replaced'),
  createSignedInScene('account-overview', '/account'),
  createSignedInScene('account-delete', '/account', (page, { account }) =>
    pressTopmostControl(page, account.delete.action),
  ),

  createSignedOutScene('companions-signed-out', '/companions'),
  createSignedInScene('companions-badge', '/'),
  createSignedInScene('companions-requests', '/companions'),
  createSignedInScene('companions-list', '/companions', (page, { requests }) =>
    pressTopmostControl(page, `${requests.decline}: requester`),
  ),
  createSignedInScene('companions-messages', '/companions', (page, { challenges }) =>
    page.getByText(challenges.all).scrollIntoViewIfNeeded(),
  ),
  createSignedInScene('companions-empty', '/companions', (page) => setBackendState(page, NO_COMPANIONS)),
  createSignedInScene('companions-offline', '/companions', async (page, { visibility }) => {
    await page.getByText(visibility.title).waitFor();
    await page.evaluate(() => standIns.connectivity.setOnline(false));
    await pressTopmostControl(page, visibility.options.none, 'radio');
  }),
  createSignedInScene('companions-detail', '/companions/sharesAll'),
  createSignedInScene('companions-missing', '/companions/nobody'),
  createSignedInScene('companions-dua', '/companions/sharesAll', (page, { send }) =>
    pressTopmostControl(page, send.dua),
  ),
  createSignedInScene('companions-reminder-limit', '/companions/sharesAll', async (page, { send }) => {
    await page.evaluate(() => (standIns.companionsBackend.overrides.sendReminder = 'reminderLimitReached'));
    await pressTopmostControl(page, send.reminder);
    await pressTopmostControl(page, send.action);
  }),
  createSignedInScene('companions-add', '/companions/add'),
  createSignedInScene('companions-scan', '/companions/add', (page, { addCompanion }) =>
    pressTopmostControl(page, addCompanion.scan),
  ),
  createSignedInScene('companions-camera-denied', '/companions/add', async (page, { addCompanion }) => {
    await page.evaluate(() => (standIns.qrScanner.isPermitted = false));
    await pressTopmostControl(page, addCompanion.scan);
  }),

  createSignedInScene('challenges-list', '/challenges'),
  createSignedInScene('challenges-empty', '/challenges', (page) => setBackendState(page, NO_COMPANIONS)),
  createSignedInScene('challenges-new', '/challenges/new'),
  ...['fajr', 'istighfar', 'invitation', 'done', 'expired'].map((id) =>
    createSignedInScene(`challenges-${id}`, `/challenges/${id}`),
  ),
];
