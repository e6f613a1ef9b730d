import { readFileSync } from 'node:fs';

import { EMULATOR_LOG_PATH, startEmulators } from '@dev/emulators/start-emulators';
import { getTestEmail } from '@dev/emulators/test-logins';
import { warmUpCallables } from '@dev/emulators/warm-up-callables';
import { RIYADH } from '@dev/sample-data/locations';

import { PHONE_OPTIONS } from './support/browser-options';
import { collectViolations } from './support/collect-violations';
import {
  connectUsers,
  getCompanionRow,
  getStatusButton,
  openEmulatorApp,
  readStoredText,
  signUpUser,
} from './support/companion-users';
import { test as baseTest, expect } from './support/fixtures';
import { pressButton } from './support/press';

const EMULATOR_URL = /:(9099|8080|5001)\//;
/** Firestore's transport requests this image after a failed connection, to tell a network fault from a server's. */
const FIRESTORE_PROBE_URL = /\/images\/cleardot\.gif/;
const EMULATOR_STARTUP_TIMEOUT_MS = 420_000;
/** Exceeds Firestore's longest backoff between connection attempts. */
const RECONNECT_TIMEOUT_MS = 100_000;

const test = baseTest.extend({
  otherContext: async ({ browser }, runTest) => {
    const context = await browser.newContext(PHONE_OPTIONS);
    const violations = await collectViolations(context);
    await runTest(context);
    await context.close();
    expect(violations).toEqual([]);
  },
});

// The emulators have fixed ports, so one worker runs this file.
test.describe.configure({ mode: 'default' });
let emulators;

test.beforeAll(async () => {
  test.setTimeout(EMULATOR_STARTUP_TIMEOUT_MS);
  emulators = await startEmulators();
  await warmUpCallables();
});

test.afterAll(() => emulators?.stop());

async function createCompanions(context, otherContext, visibilityLabel?, options?) {
  const [first, second] = await Promise.all([
    signUpUser(context, visibilityLabel, options),
    signUpUser(otherContext),
  ]);
  await connectUsers(first, second);
  return [first, second];
}

/** Returns an array that collects the decoded URL and body of each request to the emulators. */
function collectRequests(context) {
  const requests: string[] = [];
  context.on('request', (request) => {
    if (!EMULATOR_URL.test(request.url())) return;
    const fields = new URLSearchParams(request.postData() ?? '');
    requests.push([decodeURIComponent(request.url()), ...[...fields].flat()].join(' '));
  });
  return requests;
}

/** The fake mail sender writes each mail to the emulators' log. */
function readSignInCode(email) {
  const lines = readFileSync(EMULATOR_LOG_PATH, 'utf8').split('\n');
  return lines.find((line) => line.includes('devOutbox') && line.includes(email))?.match(/\b\d{6}\b/)?.[0];
}

function expectCompanionStatus(viewer, companion, statusText, options?) {
  return expect(getCompanionRow(viewer, companion)).toHaveAccessibleName(new RegExp(statusText), options);
}

test('acceptance check 9: an accepted request shows each user to the other', async ({
  context,
  otherContext,
}) => {
  const [first, second] = await createCompanions(context, otherContext);
  await expect(getCompanionRow(first, second)).toBeVisible();
  await expect(getCompanionRow(second, first)).toBeVisible();
});

test('acceptance check 10: a missed Asr shows as not shared under prayedOnly', async ({
  context,
  otherContext,
}) => {
  const [first, second] = await createCompanions(context, otherContext, 'Prayed only');
  await pressButton(first.page, 'Back');
  await getStatusButton(first, 'Asr: Home').click();
  await expectCompanionStatus(second, first, 'Asr: Home');
  await getStatusButton(first, 'Asr: Missed').click();
  await expectCompanionStatus(second, first, 'Asr: Not shared');
});

test('acceptance check 11: a fourth reminder is refused with the limit', async ({
  context,
  otherContext,
}) => {
  const [first, second] = await createCompanions(context, otherContext);
  await getCompanionRow(first, second).click();
  for (const remainingCount of [2, 1, 0]) {
    await pressButton(first.page, 'Send reminder');
    await pressButton(first.page, 'Send');
    await expect(first.page.getByText(`${remainingCount} left today`)).toBeVisible();
  }
  await pressButton(first.page, 'Send reminder');
  await pressButton(first.page, 'Send');
  await expect(first.page.getByRole('alert')).toContainText('today’s limit of 3 reminders');
  await expect(second.page.getByText(`A reminder from ${first.username}`, { exact: true })).toHaveCount(3);
});

test('acceptance check 12: a deleted account is removed from its companions’ lists and keeps local logs', async ({
  context,
  otherContext,
}) => {
  const [first, second] = await createCompanions(context, otherContext);
  await pressButton(first.page, 'Back');
  await getStatusButton(first, 'Fajr: Mosque').click();
  await pressButton(first.page, 'Settings');
  await pressButton(first.page, /^Account/);
  await pressButton(first.page, 'Delete account');
  await pressButton(first.page, 'Delete my account');
  await expect(first.page.getByText('Your account is deleted.')).toBeVisible();
  await expect(second.page.getByText('No companions yet')).toBeVisible();
  await first.page.goto(process.env.PREVIEW_URL);
  await expect(getStatusButton(first, 'Fajr: Mosque')).toBeChecked();
});

test('a log made offline survives a restart and is written once', async ({ context, otherContext }) => {
  const [first, second] = await createCompanions(context, otherContext);
  await pressButton(first.page, 'Back');
  await context.route(FIRESTORE_PROBE_URL, (route) => route.abort());
  await context.setOffline(true);
  await getStatusButton(first, 'Fajr: Home').click();
  await getStatusButton(first, 'Fajr: Mosque').click();
  await expect.poll(() => readStoredText(first.page, 'companions-outbox')).toContain('"revision":2');

  // The page itself needs the network to reload, so from here only the emulators are unreachable.
  await first.page.goto('about:blank');
  await context.route(EMULATOR_URL, (route) => route.abort());
  await context.setOffline(false);
  await first.page.goto(`${process.env.PREVIEW_URL}/companions`);
  await expect(first.page.getByText('1 change not sent yet')).toBeVisible();
  await expect(getCompanionRow(first, second)).toBeVisible();
  await expectCompanionStatus(second, first, 'Fajr: Not shared');

  const requests = collectRequests(context);
  await context.unroute(EMULATOR_URL);
  await expectCompanionStatus(second, first, 'Fajr: Mosque', { timeout: RECONNECT_TIMEOUT_MS });
  await expect(first.page.getByText('1 change not sent yet')).toBeHidden();
  expect(requests.filter((request) => request.includes('_fajr'))).toHaveLength(1);
});

test('two members count toward one challenge until it is done', async ({ context, otherContext }) => {
  const [first, second] = await createCompanions(context, otherContext);
  await pressButton(first.page, 'All challenges');
  await pressButton(first.page, 'New challenge');
  await first.page.getByRole('radio', { name: /^Istighfar/ }).click();
  await first.page.getByLabel('Target').fill('2');
  await first.page.getByRole('checkbox', { name: second.username }).click();
  await pressButton(first.page, 'Start challenge');
  await pressButton(first.page, /Istighfar together/);
  // The emulator can miss a write that races a new listener, so the tap arrives before the second user joins.
  const reportResponse = first.page.waitForResponse(
    (response) => response.url().endsWith('/reportChallengeCount') && response.request().method() === 'POST',
  );
  await pressButton(first.page, /Astaghfirullah/);
  await reportResponse;

  await pressButton(second.page, /Istighfar together/);
  await pressButton(second.page, 'Join challenge');
  await expect(second.page.getByLabel('1 of 2')).toBeVisible();
  await pressButton(second.page, /Astaghfirullah/);
  await expect(first.page.getByText('You reached the target together.')).toBeVisible();
});

test('an e-mailed code signs in on a second phone and sets a new password', async ({
  context,
  otherContext,
}) => {
  const { username } = await signUpUser(context);
  const email = getTestEmail(username);
  const page = await openEmulatorApp(otherContext, { path: `/account/code?email=${email}` });
  await pressButton(page, 'Send code');
  await page.getByText('we have sent it a code').waitFor();
  await expect.poll(() => readSignInCode(email)).toBeDefined();
  await page.getByLabel('Code', { exact: true }).fill(readSignInCode(email));
  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'New password' }).fill('another-password');
  await pressButton(page, 'Save password');

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out on this phone');
  await pressButton(page, 'I have an account');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('another-password');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Companions');
  await expect(page.getByText('No companions yet')).toBeVisible();
});

test('no request holds a private record or the location', async ({ context, otherContext }) => {
  const requests = collectRequests(context);
  const [first, second] = await createCompanions(context, otherContext, 'Everything', {
    sample: 'one-month',
  });
  await expectCompanionStatus(second, first, 'Fajr: (Mosque|Home|Missed)');

  const storedText = await first.page.evaluate(() => JSON.stringify({ ...localStorage }));
  const privateTexts = [
    ...storedText.matchAll(/\\"(?:text|q1|catalogId|planId|dhikrId)\\":\\"([^\\]{8,})/g),
  ].map((match) => match[1]);
  expect(privateTexts.length).toBeGreaterThan(10);
  const sentText = requests.join('\n').replaceAll(RIYADH.tz, '');
  expect(sentText).toContain('sharedPrayers/');
  const forbiddenTexts = [
    ...privateTexts,
    String(RIYADH.lat),
    String(RIYADH.lng),
    'Riyadh',
    'loggedAt',
    'excused',
    'khatma',
  ];
  expect(forbiddenTexts.filter((text) => sentText.includes(text))).toEqual([]);
});

test('a solo user makes no request to the backend', async ({ context }) => {
  const requests = collectRequests(context);
  const page = await openEmulatorApp(context);
  await page.getByRole('checkbox', { name: 'Fajr: Mosque' }).click();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Account/);
  await expect(page.getByText('What never leaves your phone')).toBeVisible();
  expect(requests).toEqual([]);
});
