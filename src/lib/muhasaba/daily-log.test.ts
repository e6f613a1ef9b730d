import { canLogDeed, listDayLogs, resolveCovenant } from './daily-log';

it.each([
  ['2027-01-01', true],
  ['2026-12-31', true],
  ['2026-12-30', false],
  ['2027-01-02', false],
])('on 2027-01-01, canLogDeed(%s) is %s', (date, expected) => {
  expect(canLogDeed(date, '2027-01-01')).toBe(expected);
});

describe('resolveCovenant', () => {
  const covenants = [
    { date: '2027-01-08', text: 'first', confirmedAt: 1 },
    { date: '2027-01-09', text: 'second', confirmedAt: 2 },
  ];

  it('offers the suggested text when none is stored', () => {
    expect(resolveCovenant([], '2027-01-10', 'suggested')).toEqual({
      date: '2027-01-10',
      text: 'suggested',
      confirmedAt: null,
    });
  });

  it.each(['2027-01-10', '2027-01-20'])('offers the latest text, unconfirmed, on %s', (date) => {
    expect(resolveCovenant(covenants, date, 'suggested')).toEqual({
      date,
      text: 'second',
      confirmedAt: null,
    });
  });

  it('returns the covenant of the date, not a later one', () => {
    expect(resolveCovenant(covenants, '2027-01-08', 'suggested')).toEqual(covenants[0]);
  });
});

describe('listDayLogs', () => {
  it('lists days newest first and their entries oldest first', () => {
    const entries = [
      { id: 'c', date: '2027-01-09', createdAt: 3 },
      { id: 'a', date: '2027-01-08', createdAt: 1 },
      { id: 'b', date: '2027-01-09', createdAt: 2 },
    ];
    expect(listDayLogs([], entries).map((day) => day.entries.map(({ id }) => id))).toEqual([
      ['b', 'c'],
      ['a'],
    ]);
  });

  it('omits a covenant that was never confirmed', () => {
    expect(listDayLogs([{ date: '2027-01-09', text: 'text', confirmedAt: null }], [])).toEqual([]);
  });
});
