import { TEST_PASSWORD } from '@dev/emulators/test-logins';
import { STAND_IN_SIGN_IN_CODE } from '@dev/stand-ins/backend-requests';
import { listRequests, renderSignedIn } from '@test-support/companions-screens';
import { advanceTime, pressControl, renderApp, restartApp } from '@test-support/render-app';
import { typeText } from '@test-support/user-actions';
import { act, screen, userEvent } from 'expo-router/testing-library';

import { CompanionsError } from '@/services/companions/companions-error';

it('says that companions are not available in a build without a backend', async () => {
  await renderApp({ path: '/account', prepare: (standIns) => (standIns.loadCompanionsBackend = null) });
  expect(screen.getByText('Companions are not available in this build')).toBeOnTheScreen();
});

describe('after sign-up', () => {
  async function signUpAndFillProfile() {
    const standIns = await renderApp({ path: '/account' });
    await pressControl('Create account');
    await typeText('E-mail address', ' New@Example.test ');
    await typeText('Password', 'long-enough');
    await pressControl('Create account');
    await typeText('Username', ' @New_User ');
    await pressControl(/^Prayed only/, 'radio');
    return standIns;
  }

  it('saves the profile and opens Companions', async () => {
    const { companionsBackend } = await signUpAndFillProfile();
    await pressControl('Save and start');
    expect(screen.getByText('No companions yet')).toBeOnTheScreen();
    expect(companionsBackend.store.getState().profile).toMatchObject({
      username: 'new_user',
      visibility: 'prayedOnly',
    });
  });

  it('reports a taken username', async () => {
    const { companionsBackend } = await signUpAndFillProfile();
    companionsBackend.overrides.createProfile = 'usernameTaken';
    await pressControl('Save and start');
    expect(screen.getByText('This username is taken. Try another.')).toBeOnTheScreen();
  });
});

it('shows a busy button until a sign-in times out, then the error', async () => {
  const { companionsBackend } = await renderApp({ path: '/account/sign-in' });
  let rejectRequest;
  companionsBackend.overrides.signInWithPassword = new Promise((_, reject) => (rejectRequest = reject));
  await typeText('E-mail address', 'test_main@example.test');
  await typeText('Password', TEST_PASSWORD);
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

describe('code sign-in', () => {
  async function submitCode(code) {
    await renderApp({ path: '/account/sign-in' });
    await typeText('E-mail address', 'test_main@example.test');
    await pressControl(/Use a code/);
    await pressControl('Send code');
    await typeText('Code', code);
    await pressControl('Sign in');
  }

  it('reports a wrong code', async () => {
    await submitCode('٠٠٠٠٠٠');
    expect(screen.getByText(/The code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('offers a new password', async () => {
    await submitCode(STAND_IN_SIGN_IN_CODE);
    await typeText('New password', 'another-password');
    await pressControl('Save password');
    expect(listRequests('setPassword')).toEqual([['another-password']]);
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });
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
  await pressControl('Nothing', 'radio');
  expect(screen.getByText('1 change not sent yet')).toBeOnTheScreen();
  await restartApp('/account');
  await pressControl('Sign out');
  expect(screen.getByText(/Some changes have not been sent/)).toBeOnTheScreen();
  await pressControl('Sign out on this phone');
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

it('keeps the account when its deletion fails', async () => {
  const { companionsBackend } = await renderSignedIn('/account');
  companionsBackend.overrides.deleteAccount = 'offline';
  await pressControl('Delete account');
  await pressControl('Delete my account');
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
});
