import { listRequests, renderSignedIn, setBackendState } from '@test-support/companions-screens';
import { advanceTime, pressControl } from '@test-support/render-app';
import { typeText } from '@test-support/user-actions';
import { screen } from 'expo-router/testing-library';

it('requires an invitee', async () => {
  await renderSignedIn('/challenges/new');
  await pressControl('Start challenge');
  expect(screen.getByText('Choose at least one companion.')).toBeOnTheScreen();
});

it('creates a challenge from the selected template and the edited target', async () => {
  await renderSignedIn('/challenges');
  await pressControl('New challenge');
  await typeText('Target', '٥٠٠');
  await pressControl(/^Istighfar/, 'radio');

  await pressControl(/prayed_only/, 'checkbox');
  await pressControl('Start challenge');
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
  await pressControl('New challenge');
  await typeText('Title', 'Our own title');
  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.getByText('In progress')).toBeOnTheScreen();
});

it('counts a tap at once and only once after the server confirms it', async () => {
  await renderSignedIn('/challenges/istighfar');
  await pressControl(/Astaghfirullah/);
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
  await pressControl(/Astaghfirullah/);
  expect(haptics.playedKinds).toEqual(['success']);
  expect(screen.getByRole('button', { name: /Astaghfirullah/ })).toBeDisabled();
  await advanceTime(2000);
  expect(screen.getByText(/You reached the target/)).toBeOnTheScreen();
});

it('says what joining reveals, and shows the members only after it', async () => {
  await renderSignedIn('/challenges/invitation');
  expect(screen.getByText(/all members see your username and count/)).toBeOnTheScreen();
  expect(screen.queryByText('Members')).toBeNull();
  await pressControl('Join challenge');
  expect(screen.getByText('You')).toBeOnTheScreen();
});

it('says why Fajr does not count while nothing is shared', async () => {
  await renderSignedIn('/companions');
  await pressControl('Nothing', 'radio');
  await pressControl(/40 Fajr prayers/);
  expect(screen.getByText(/because you share no prayers/)).toBeOnTheScreen();
});

it('shows the not-found state for an unknown id', async () => {
  await renderSignedIn('/challenges/unknown');
  expect(screen.getByText('This challenge was not found')).toBeOnTheScreen();
});

it('asks before discarding an edited title', async () => {
  await renderSignedIn('/challenges/fajr');
  await pressControl('Edit title');
  await typeText('Title', 'Fajr with family');
  await pressControl('Close');
  expect(screen.getByText('Discard what you wrote?')).toBeOnTheScreen();
});

it('lets the creator edit the title', async () => {
  await renderSignedIn('/challenges/fajr');
  await pressControl('Edit title');
  await typeText('Title', 'Fajr with family');
  await pressControl('Save');
  expect(screen.getByText(/Fajr with family/)).toBeOnTheScreen();
});

it('shows no counter in an expired challenge', async () => {
  await renderSignedIn('/challenges/expired');
  expect(screen.getByRole('heading', { name: /Monday fasts/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add one/ })).toBeNull();
});

it('leaves a challenge after a confirmation', async () => {
  await renderSignedIn('/challenges');
  await pressControl(/Monday fasts/);
  await pressControl('Leave challenge');
  await pressControl('Leave');
  expect(screen.queryByText(/Monday fasts/)).toBeNull();
});
