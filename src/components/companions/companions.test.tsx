import { createCompanionship } from '@dev/sample-data/companions';
import { listRequests, renderSignedIn, setBackendState } from '@test-support/companions-screens';
import { advanceTime, pressControl } from '@test-support/render-app';
import { typeText } from '@test-support/user-actions';
import { act, screen } from 'expo-router/testing-library';

import { createPairLink } from '@/lib/companions';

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

  it('accepts a request', async () => {
    await renderSignedIn('/companions');
    await pressControl('Accept: requester');
    expect(screen.getByRole('button', { name: /requester.*Fajr/ })).toBeOnTheScreen();
  });

  it('withdraws a request', async () => {
    await renderSignedIn('/companions');
    await pressControl('Withdraw: addressee');
    expect(screen.queryByText(/addressee/)).toBeNull();
  });

  it('excludes read messages from the badge count', async () => {
    await renderSignedIn('/');
    await pressControl('Companions, 4 new');
    expect(screen.getByText('Shall we meet at the mosque?')).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Companions, 2 new' })).toBeOnTheScreen();
  });

  it('opens the sender from the toast of a new message', async () => {
    await renderSignedIn('/settings');
    await setBackendState({
      messages: [
        { id: 'new', senderId: 'sharesAll', type: 'dua', presetId: 'ease', note: '', sentAt: Date.now() },
      ],
    });
    await pressControl('View');
    expect(screen.getByText('Last 7 days')).toBeOnTheScreen();
  });
});

describe('Companion Detail', () => {
  it('refuses a note over 140 characters', async () => {
    await renderSignedIn('/companions/sharesAll');
    await pressControl('Send du‘a');
    await typeText('Note (optional)', 'a'.repeat(141));
    await pressControl('Send');
    expect(screen.getByText('Keep the note to 140 characters.')).toBeOnTheScreen();
    expect(listRequests('sendDua')).toEqual([]);
  });

  it('counts an emoji as one character of the note', async () => {
    await renderSignedIn('/companions/sharesAll');
    await pressControl('Send du‘a');
    await typeText('Note (optional)', '🤲'.repeat(140));
    expect(screen.getByText('140 of 140')).toBeOnTheScreen();
  });

  it('asks before discarding a note', async () => {
    await renderSignedIn('/companions/sharesAll');
    await pressControl('Send du‘a');
    await typeText('Note (optional)', 'Note');
    await pressControl('Close');
    expect(screen.getByText('Discard what you wrote?')).toBeOnTheScreen();
  });

  it('shows the not-found state for an unknown id', async () => {
    await renderSignedIn('/companions/unknown');
    expect(screen.getByText('Not one of your companions')).toBeOnTheScreen();
  });

  it('retries a reminder under the same id', async () => {
    const { companionsBackend } = await renderSignedIn('/companions/sharesAll');
    companionsBackend.overrides.sendReminder = 'timeout';
    await pressControl('Send reminder');
    await pressControl('Shall we meet at the mosque?', 'radio');
    await pressControl('Send');
    companionsBackend.overrides = {};
    await pressControl('Send');
    const [firstAttempt, secondAttempt] = listRequests('sendReminder');
    expect(firstAttempt).toEqual([
      { messageId: expect.any(String), recipientId: 'sharesAll', presetId: 'mosque', note: '' },
    ]);
    expect(secondAttempt).toEqual(firstAttempt);
  });

  it('offers no retry for a du‘a that timed out', async () => {
    const { companionsBackend } = await renderSignedIn('/companions/sharesAll');
    companionsBackend.overrides.sendDua = 'timeout';
    await pressControl('Send du‘a');
    await pressControl('Send');
    expect(screen.getByText(/is sent when it returns/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  it('removes the companion after a confirmation', async () => {
    await renderSignedIn('/companions/sharesAll');
    await pressControl('Remove companion');
    await pressControl('Remove');
    expect(screen.getByText('What companions see')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /shares_all.*Fajr/ })).toBeNull();
  });
});

describe('Add Companion', () => {
  it('copies the own code', async () => {
    const { textSharing } = await renderSignedIn('/companions/add');
    await pressControl('Copy');
    expect(textSharing.copiedTexts).toEqual(['K7QM-4XPA']);
  });

  it('shares the own code', async () => {
    const { textSharing } = await renderSignedIn('/companions/add');
    await pressControl('Share');
    expect(textSharing.sharedTexts).toEqual([expect.stringContaining('K7QM-4XPA')]);
  });

  it('recognizes the own code without a request', async () => {
    await renderSignedIn('/companions/add');
    await typeText('Their code or username', 'k7qm-4xpa');
    await pressControl('Send request');
    expect(screen.getByText(/That is you/)).toBeOnTheScreen();
    expect(listRequests('requestCompanionship')).toEqual([]);
  });

  it.each([
    ['userNotFound', /Nobody has this code/],
    ['alreadyCompanions', /already companions/],
  ])('explains %s', async (errorCode, expected) => {
    const { companionsBackend } = await renderSignedIn('/companions/add');
    companionsBackend.overrides.requestCompanionship = errorCode;
    await typeText('Their code or username', 'someone');
    await pressControl('Send request');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('says that both are companions when the other had already asked', async () => {
    const { companionsBackend } = await renderSignedIn('/companions/add');
    companionsBackend.requestCompanionship = async (username) => ({ username, state: 'accepted' });
    await typeText('Their code or username', 'requester');
    await pressControl('Send request');
    expect(screen.getByText(/are now companions/)).toBeOnTheScreen();
  });

  it('fills in the code of a link and does not send it', async () => {
    await renderSignedIn('/companions/add?code=W3HT9CNE');
    expect(screen.getByLabelText('Their code or username')).toHaveDisplayValue('W3HT-9CNE');
    expect(listRequests('requestCompanionship')).toEqual([]);
  });

  it('rejects a QR code that is not a pair link', async () => {
    const { qrScanner } = await renderSignedIn('/companions/add');
    await pressControl('Scan their code');
    await act(() => qrScanner.scan('https://example.test'));
    expect(screen.getByText(/not a Deemah companion code/)).toBeOnTheScreen();
  });

  it('sends one request for a repeatedly scanned code', async () => {
    const { qrScanner } = await renderSignedIn('/companions/add');
    await pressControl('Scan their code');
    await act(() => [1, 2].forEach(() => qrScanner.scan(createPairLink('W3HT9CNE'))));
    await advanceTime();
    expect(listRequests('requestCompanionship')).toEqual([['W3HT-9CNE']]);
  });

  it('opens the system settings when the camera is denied', async () => {
    const { qrScanner, system } = await renderSignedIn('/companions/add');
    qrScanner.isPermitted = false;
    await pressControl('Scan their code');
    await pressControl('Open phone settings');
    expect(system.openSettingsCount).toBe(1);
  });
});
