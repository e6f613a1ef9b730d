import { createChallenge, createCompanionship } from '@dev/sample-data/companions';
import { getToastMessage, launchSync, setBackendState, signIn } from '@test-support/companions-sync-harness';

describe('a new item', () => {
  beforeEach(signIn);

  const createMessage = () => ({
    id: 'new',
    senderId: 'sharesAll',
    type: 'dua',
    presetId: 'acceptance',
    note: '',
    sentAt: Date.now(),
  });

  it('is not announced for what existed at sign-in', () => {
    expect(getToastMessage()).toBeUndefined();
  });

  it.each([
    ['messages', createMessage, 'A du‘a from shares_all: May Allah accept your prayer'],
    ['companionships', () => createCompanionship('newcomer', 'incoming'), 'would like to be your companion'],
    [
      'challenges',
      () => createChallenge({ id: 'new', title: 'New', membership: 'invited' }),
      'invited you to a challenge',
    ],
  ])('in %s is announced once, also across a restart', async (listName, createItem, expected) => {
    await setBackendState((state) => ({ [listName]: [createItem(), ...state[listName]] }));
    expect(getToastMessage()).toContain(expected);
    await launchSync();
    expect(getToastMessage()).toBeUndefined();
  });

  it('is announced at the next launch if the app was closed', async () => {
    await launchSync({ hasScreen: false });
    await setBackendState(({ messages }) => ({ messages: [createMessage(), ...messages] }));
    await launchSync();
    expect(getToastMessage()).toContain('A du‘a from shares_all');
  });
});
