import { addLocalTaps, challengeFormSchema, countRemainingDays, getChallengeStatus } from './challenges';

const NOW = Date.parse('2027-01-10T22:00:00Z');

describe('a challenge', () => {
  const challenge = { state: 'open', membership: 'joined', endDate: '2027-01-11', timeZone: 'Asia/Riyadh' };

  it.each([
    [{}, 'open'],
    [{ membership: 'invited' }, 'invited'],
    [{ endDate: '2027-01-10' }, 'expired'],
    [{ endDate: '2027-01-10', timeZone: 'America/Chicago' }, 'open'],
    [{ endDate: '2027-01-10', membership: 'invited' }, 'expired'],
    [{ endDate: '2027-01-10', state: 'done' }, 'done'],
  ])('with %j is %s', (changes, expected) => {
    expect(getChallengeStatus({ ...challenge, ...changes }, NOW)).toBe(expected);
  });

  it('has one remaining day on its end date', () => {
    expect(countRemainingDays(challenge, NOW)).toBe(1);
  });
});

describe('addLocalTaps', () => {
  const members = [
    { userId: 'self', count: 15, countsByInstallation: { phone: 5, tablet: 10 } },
    { userId: 'other', count: 7, countsByInstallation: {} },
  ];

  it.each([
    [8, [18, 7]],
    [5, [15, 7]],
    [0, [15, 7]],
  ])('with %d local taps gives the counts %j', (count, expected) => {
    const result = addLocalTaps(members, { userId: 'self', installationId: 'phone', count });
    expect(result.map((member) => member.count)).toEqual(expected);
  });
});

describe('challengeFormSchema', () => {
  const values = { template: 'custom', title: 'Title', target: '10', dayCount: '7', inviteeIds: ['abc'] };

  it('accepts Arabic digits, separators and surrounding spaces', () => {
    const parsed = challengeFormSchema.parse({
      ...values,
      title: ' Title ',
      target: '١٬٠٠٠',
      dayCount: ' ۴۰ ',
    });
    expect(parsed).toMatchObject({ title: 'Title', target: 1000, dayCount: 40 });
  });

  it.each([
    [{ title: '  ' }, 'titleRequired'],
    [{ target: '' }, 'targetInvalid'],
    [{ target: '1.5' }, 'targetInvalid'],
    [{ target: '1000001' }, 'targetInvalid'],
    [{ dayCount: '0' }, 'endDateInvalid'],
    [{ dayCount: '366' }, 'endDateInvalid'],
    [{ dayCount: 'week' }, 'endDateInvalid'],
    [{ inviteeIds: [] }, 'inviteesRequired'],
    [{ inviteeIds: Array.from({ length: 21 }, (_, index) => `user${index}`) }, 'tooManyInvitees'],
  ])('rejects %j with %s', (changes, expected) => {
    expect(challengeFormSchema.safeParse({ ...values, ...changes }).error.issues[0].message).toBe(expected);
  });
});
