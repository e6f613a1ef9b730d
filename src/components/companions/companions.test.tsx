import { TEST_PASSWORD } from '@dev/emulators/test-logins';
import { createCompanionship } from '@dev/sample-data/companions';
import { STAND_IN_SIGN_IN_CODE } from '@dev/stand-ins/backend-requests';
import { advanceTime, press, renderApp, restartApp } from '@test-support/render-app';
import { act, fireEvent, screen, userEvent } from 'expo-router/testing-library';

import { createPairLink } from '@/lib/companions';
import { getServices } from '@/services';
import { CompanionsError } from '@/services/companions/companions-error';

// Only the backend loader may evaluate Firebase, and these tests replace it.
jest.mock('firebase/app', () => {
  throw new Error('A screen or store evaluated firebase/app');
});

async function renderSignedIn(path, options = {}) {
  const standIns = await renderApp({ path, ...options });
  await act(() => standIns.signInSampleUser());
  await advanceTime();
  return standIns;
}

async function type(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

async function setBackendState(update) {
  await act(async () => getServices().companionsBackend.store.setState(update));
  await advanceTime();
}

function listRequests(name) {
  return getServices()
    .companionsBackend.requests.filter((request) => request.name === name)
    .map(({ args }) => args);
}

describe('Account', () => {
  it('says that companions are not available in a build without a backend', async () => {
    await renderApp({ path: '/account', prepare: (standIns) => (standIns.loadCompanionsBackend = null) });
    expect(screen.getByText('Companions are not available in this build')).toBeOnTheScreen();
  });

  it('signs up, reports a taken username and then opens Companions', async () => {
    const { companionsBackend } = await renderApp({ path: '/account' });
    await press('Create account');
    await type('E-mail address', ' New@Example.test ');
    await type('Password', 'long-enough');
    await press('Create account');
    companionsBackend.overrides.createProfile = 'usernameTaken';
    await type('Username', ' @New_User ');
    await press(/^Prayed only/, 'radio');
    await press('Save and start');
    expect(screen.getByText('This username is taken. Try another.')).toBeOnTheScreen();

    companionsBackend.overrides = {};
    await press('Save and start');
    expect(screen.getByText('No companions yet')).toBeOnTheScreen();
    expect(companionsBackend.store.getState().profile).toMatchObject({
      username: 'new_user',
      visibility: 'prayedOnly',
    });
  });

  it('shows a spinner, then the timeout, and stays signed out', async () => {
    const { companionsBackend } = await renderApp({ path: '/account/sign-in' });
    let rejectRequest;
    companionsBackend.overrides.signInWithPassword = new Promise((_, reject) => (rejectRequest = reject));
    await type('E-mail address', 'test_main@example.test');
    await type('Password', TEST_PASSWORD);
    // Unlike `fireEvent`, this does not wait for the handler's promise.
    await userEvent
      .setup({ advanceTimers: jest.advanceTimersByTime })
      .press(screen.getByRole('button', { name: 'Sign in' }));
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();

    rejectRequest(new CompanionsError('timeout'));
    await advanceTime();
    expect(screen.getByText('The server took too long to answer. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
  });

  it('signs in with a code and then offers a new password', async () => {
    await renderApp({ path: '/account/sign-in' });
    await type('E-mail address', 'test_main@example.test');
    await press(/Use a code/);
    await press('Send code');
    await type('Code', '٠٠٠٠٠٠');
    await press('Sign in');
    expect(screen.getByText(/The code is wrong or has expired/)).toBeOnTheScreen();

    await type('Code', STAND_IN_SIGN_IN_CODE);
    await press('Sign in');
    await type('New password', 'another-password');
    await press('Save password');
    expect(listRequests('setPassword')).toEqual([['another-password']]);
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  it('shows the button on Today only while signed in, also after a restart', async () => {
    const standIns = await renderApp();
    expect(screen.queryByRole('button', { name: /^Companions/ })).toBeNull();
    await act(() => standIns.signInSampleUser());
    await restartApp();
    expect(screen.getByRole('button', { name: 'Companions, 4 new' })).toBeOnTheScreen();
  });

  it('warns of unsent changes before signing out', async () => {
    const { connectivity } = await renderSignedIn('/companions');
    await act(() => connectivity.setOnline(false));
    await press('Nothing', 'radio');
    expect(screen.getByText('1 change not sent yet')).toBeOnTheScreen();
    await restartApp('/account');
    await press('Sign out');
    expect(screen.getByText(/Some changes have not been sent/)).toBeOnTheScreen();
    await press('Sign out on this phone');
    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  it('keeps the account when its deletion fails', async () => {
    const { companionsBackend } = await renderSignedIn('/account');
    companionsBackend.overrides.deleteAccount = 'offline';
    await press('Delete account');
    await press('Delete my account');
    expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
  });
});

describe('Companions', () => {
  it('updates a companion’s prayers live', async () => {
    await renderSignedIn('/companions');
    expect(screen.getByRole('button', { name: /no_sharing.*Dhuhr: Not shared/ })).toBeOnTheScreen();
    await setBackendState({
      sharedPrayers: [{ userId: 'noSharing', date: '2027-01-10', prayer: 'dhuhr', status: 'home' }],
    });
    expect(screen.getByRole('button', { name: /no_sharing.*Dhuhr: Home/ })).toBeOnTheScreen();
    expect(screen.getByText('Today · Last updated 1:38 PM')).toBeOnTheScreen();
  });

  it('shows a companion’s own date', async () => {
    await renderSignedIn('/companions');
    await setBackendState({
      companionships: [{ ...createCompanionship('distant', 'accepted'), timeZone: 'Pacific/Kiritimati' }],
      sharedPrayers: [{ userId: 'distant', date: '2027-01-11', prayer: 'fajr', status: 'mosque' }],
    });
    expect(screen.getByRole('button', { name: /distant.*Monday.*Fajr: Mosque/ })).toBeOnTheScreen();
  });

  it('accepts a request and withdraws another', async () => {
    await renderSignedIn('/companions');
    await press('Accept: requester');
    await press('Withdraw: addressee');
    expect(screen.getByRole('button', { name: /requester.*Fajr/ })).toBeOnTheScreen();
    expect(screen.queryByText(/addressee/)).toBeNull();
  });

  it('takes read messages off the badge', async () => {
    await renderSignedIn('/');
    await press('Companions, 4 new');
    expect(screen.getByText('Shall we meet at the mosque?')).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByRole('button', { name: 'Companions, 2 new' })).toBeOnTheScreen();
  });

  it('opens the sender from the toast of a new message', async () => {
    await renderSignedIn('/settings');
    await setBackendState({
      messages: [
        { id: 'new', senderId: 'sharesAll', type: 'dua', presetId: 'ease', note: '', sentAt: Date.now() },
      ],
    });
    await press('View');
    expect(screen.getByText('Last 7 days')).toBeOnTheScreen();
  });
});

describe('Companion Detail', () => {
  it('refuses a note over 140 characters and keeps it', async () => {
    await renderSignedIn('/companions/sharesAll');
    await press('Send du‘a');
    await type('Note (optional)', 'a'.repeat(141));
    await press('Send');
    expect(screen.getByText('Keep the note to 140 characters.')).toBeOnTheScreen();
    await press('Close');
    expect(screen.getByText('Discard what you wrote?')).toBeOnTheScreen();
    expect(listRequests('sendDua')).toEqual([]);
  });

  it('retries a reminder under the same id', async () => {
    const { companionsBackend } = await renderSignedIn('/companions/sharesAll');
    companionsBackend.overrides.sendReminder = 'timeout';
    await press('Send reminder');
    await press('Shall we meet at the mosque?', 'radio');
    await press('Send');
    companionsBackend.overrides = {};
    await press('Send');
    const [firstAttempt, secondAttempt] = listRequests('sendReminder');
    expect(firstAttempt).toEqual([
      { messageId: expect.any(String), recipientId: 'sharesAll', presetId: 'mosque', note: '' },
    ]);
    expect(secondAttempt).toEqual(firstAttempt);
  });

  it('offers no retry for a du‘a that timed out', async () => {
    const { companionsBackend } = await renderSignedIn('/companions/sharesAll');
    companionsBackend.overrides.sendDua = 'timeout';
    await press('Send du‘a');
    await press('Send');
    expect(screen.getByText(/is sent when it returns/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  it('removes the companion after a confirmation', async () => {
    await renderSignedIn('/companions/sharesAll');
    await press('Remove companion');
    await press('Remove');
    expect(screen.getByText('What companions see')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /shares_all.*Fajr/ })).toBeNull();
  });
});

describe('Add Companion', () => {
  it('copies and shares the own code', async () => {
    const { textSharing } = await renderSignedIn('/companions/add');
    await press('Copy');
    await press('Share');
    expect(textSharing.copiedTexts).toEqual(['K7QM-4XPA']);
    expect(textSharing.sharedTexts).toEqual([expect.stringContaining('K7QM-4XPA')]);
  });

  it('recognizes the own code without a request', async () => {
    await renderSignedIn('/companions/add');
    await type('Their code or username', 'k7qm-4xpa');
    await press('Send request');
    expect(screen.getByText(/That is you/)).toBeOnTheScreen();
    expect(listRequests('requestCompanionship')).toEqual([]);
  });

  it.each([
    ['userNotFound', /Nobody has this code/],
    ['alreadyCompanions', /already companions/],
  ])('explains %s', async (errorCode, expected) => {
    const { companionsBackend } = await renderSignedIn('/companions/add');
    companionsBackend.overrides.requestCompanionship = errorCode;
    await type('Their code or username', 'someone');
    await press('Send request');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('says that both are companions when the other had already asked', async () => {
    const { companionsBackend } = await renderSignedIn('/companions/add');
    companionsBackend.requestCompanionship = async (username) => ({ username, state: 'accepted' });
    await type('Their code or username', 'requester');
    await press('Send request');
    expect(screen.getByText(/are now companions/)).toBeOnTheScreen();
  });

  it('fills in the code of a link and does not send it', async () => {
    await renderSignedIn('/companions/add?code=W3HT9CNE');
    expect(screen.getByLabelText('Their code or username')).toHaveDisplayValue('W3HT-9CNE');
    expect(listRequests('requestCompanionship')).toEqual([]);
  });

  it('rejects a foreign QR code, then sends one request for a repeatedly scanned code', async () => {
    const { qrScanner } = await renderSignedIn('/companions/add');
    await press('Scan their code');
    await act(() => qrScanner.scan('https://example.test'));
    expect(screen.getByText(/not a Deemah companion code/)).toBeOnTheScreen();
    await act(() => [1, 2].forEach(() => qrScanner.scan(createPairLink('W3HT9CNE'))));
    await advanceTime();
    expect(listRequests('requestCompanionship')).toEqual([['W3HT-9CNE']]);
  });

  it('leads to the settings when the camera is denied', async () => {
    const { qrScanner, system } = await renderSignedIn('/companions/add');
    qrScanner.isPermitted = false;
    await press('Scan their code');
    await press('Open phone settings');
    expect(system.openSettingsCount).toBe(1);
  });
});

describe('Challenges', () => {
  it('creates a challenge, and keeps an edited field when the template changes', async () => {
    await renderSignedIn('/challenges');
    await press('New challenge');
    await type('Target', '٥٠٠');
    await press(/^Istighfar/, 'radio');
    await press('Start challenge');
    expect(screen.getByText('Choose at least one companion.')).toBeOnTheScreen();

    await press(/prayed_only/, 'checkbox');
    await press('Start challenge');
    expect(listRequests('createChallenge')).toEqual([
      [
        {
          challengeId: expect.any(String),
          template: 'istighfar',
          title: 'Istighfar together',
          target: 500,
          endDate: '2027-01-16',
          inviteeIds: ['prayedOnly'],
        },
      ],
    ]);
    expect(screen.getByText('0 of 500 · 7 days left')).toBeOnTheScreen();
  });

  it('asks before discarding an edited form', async () => {
    await renderSignedIn('/challenges');
    await press('New challenge');
    await type('Title', 'Our own title');
    await press('Back');
    await press('Discard');
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  it('counts a tap at once and only once after the server confirms it', async () => {
    await renderSignedIn('/challenges/istighfar');
    await press(/Astaghfirullah/);
    expect(screen.getByLabelText('613 of 1000')).toBeOnTheScreen();
    await advanceTime(2000);
    expect(listRequests('reportChallengeCount')).toHaveLength(1);
    expect(screen.getByLabelText('613 of 1000')).toBeOnTheScreen();
    expect(screen.getByText('Your count: 213')).toBeOnTheScreen();
  });

  it('stops the counter at the target and then shows the challenge as done', async () => {
    const { haptics } = await renderSignedIn('/challenges/istighfar');
    await setBackendState(({ challenges }) => ({
      challenges: challenges.map((challenge) => ({ ...challenge, target: 613 })),
    }));
    await press(/Astaghfirullah/);
    expect(haptics.playedKinds).toEqual(['success']);
    expect(screen.getByRole('button', { name: /Astaghfirullah/ })).toBeDisabled();
    await advanceTime(2000);
    expect(screen.getByText(/You reached the target/)).toBeOnTheScreen();
  });

  it('says what joining reveals, and shows the members only after it', async () => {
    await renderSignedIn('/challenges/invitation');
    expect(screen.getByText(/all members see your username and count/)).toBeOnTheScreen();
    expect(screen.queryByText('Members')).toBeNull();
    await press('Join challenge');
    expect(screen.getByText('You')).toBeOnTheScreen();
  });

  it('says why Fajr does not count while nothing is shared', async () => {
    await renderSignedIn('/companions');
    await press('Nothing', 'radio');
    await press(/40 Fajr prayers/);
    expect(screen.getByText(/because you share no prayers/)).toBeOnTheScreen();
  });

  it('lets the creator edit the title', async () => {
    await renderSignedIn('/challenges/fajr');
    await press('Edit title');
    await type('Title', 'Fajr with family');
    await press('Save');
    expect(screen.getByText(/Fajr with family/)).toBeOnTheScreen();
  });

  it('leaves an expired challenge, which has no counter', async () => {
    await renderSignedIn('/challenges');
    await press(/Monday fasts/);
    expect(screen.queryByRole('button', { name: /Add one/ })).toBeNull();
    await press('Leave challenge');
    await press('Leave');
    expect(screen.queryByText(/Monday fasts/)).toBeNull();
  });
});

it.each([
  ['/companions/nobody', 'Not one of your companions'],
  ['/challenges/nothing', 'This challenge was not found'],
])('shows a designed state for %s', async (path, expected) => {
  await renderSignedIn(path);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
