import {
  addLocalTaps,
  challengeFormSchema,
  countRemainingDays,
  countUnsentChanges,
  createPairLink,
  getChallengeStatus,
  getRemoteDate,
  isVisibilityRaised,
  listUploadRefs,
  parsePairLink,
} from '.';

const NOW = Date.parse('2027-01-10T22:00:00Z');

describe('isVisibilityRaised', () => {
  it.each([
    ['none', 'prayedOnly', true],
    ['prayedOnly', 'all', true],
    ['all', 'prayedOnly', false],
    ['prayedOnly', 'none', false],
  ])('from %s to %s is %s', (from, to, expected) => {
    expect(isVisibilityRaised(from, to)).toBe(expected);
  });
});

describe('listUploadRefs', () => {
  it('lists the 35 prayers of the last 7 days', () => {
    const refs = listUploadRefs('2027-01-10', []);
    expect([refs.length, refs[0], refs.at(-1)]).toEqual([
      35,
      { date: '2027-01-04', prayer: 'fajr' },
      { date: '2027-01-10', prayer: 'isha' },
    ]);
  });

  it('adds only Fajr for the earlier days of a challenge', () => {
    expect(listUploadRefs('2027-01-10', ['2027-01-08', '2027-01-02']).slice(0, -35)).toEqual([
      { date: '2027-01-02', prayer: 'fajr' },
      { date: '2027-01-03', prayer: 'fajr' },
    ]);
  });
});

describe('getRemoteDate', () => {
  it.each([
    ['Asia/Riyadh', '2027-01-11'],
    ['America/Chicago', '2027-01-10'],
    ['Not/AZone', '2027-01-01'],
    [null, '2027-01-01'],
  ])('in %s is %s', (timeZone, expected) => {
    expect(getRemoteDate(NOW, timeZone, '2027-01-01')).toBe(expected);
  });
});

it('counts each prayer, the visibility and each challenge with unreported taps as one unsent change', () => {
  const taps = { sent: { count: 3, reportedCount: 3 }, unsent: { count: 9, reportedCount: 3 } };
  expect(countUnsentChanges({ visibility: 'all', prayers: { first: {}, second: {} }, taps })).toBe(4);
});

describe('parsePairLink', () => {
  it('reads the code of a created link', () => {
    expect(parsePairLink(createPairLink('K7QM4XPA'))).toBe('K7QM4XPA');
  });

  it.each(['K7QM4XPA', 'https://example.test/?code=K7QM4XPA', createPairLink('SHORT'), ''])(
    'rejects "%s"',
    (text) => {
      expect(parsePairLink(text)).toBeNull();
    },
  );
});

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
