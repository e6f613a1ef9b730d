import { countUnsentChanges, getRemoteDate, isVisibilityRaised, listUploadRefs } from './sharing';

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
