import {
  excusedPeriodSchema,
  groupPeriodsByDate,
  isDayFullyExcused,
  isPrayerExcused,
} from './excused-period';

const PERIOD = {
  id: 'first',
  start: { date: '2027-01-10', prayer: 'asr' },
  end: { date: '2027-01-12', prayer: 'dhuhr' },
  updatedAt: 0,
};
const ONGOING_PERIOD = { ...PERIOD, end: null };

describe('isPrayerExcused', () => {
  it.each([
    ['2027-01-10', 'dhuhr', false],
    ['2027-01-10', 'asr', true],
    ['2027-01-11', 'fajr', true],
    ['2027-01-12', 'dhuhr', true],
    ['2027-01-12', 'asr', false],
  ])('includes both ends of the period: %s %s is %s', (date, prayer, expected) => {
    expect(isPrayerExcused([PERIOD], { date, prayer })).toBe(expected);
  });

  it('excuses every later prayer while the period is ongoing', () => {
    expect(isPrayerExcused([ONGOING_PERIOD], { date: '2027-03-01', prayer: 'isha' })).toBe(true);
  });
});

describe('isDayFullyExcused', () => {
  it.each([
    ['2027-01-10', false],
    ['2027-01-11', true],
    ['2027-01-12', false],
  ])('requires all five prayers: %s is %s', (date, expected) => {
    expect(isDayFullyExcused([PERIOD], date)).toBe(expected);
  });

  it('combines adjacent periods', () => {
    const nextPeriod = { ...ONGOING_PERIOD, id: 'second', start: { date: '2027-01-12', prayer: 'asr' } };
    expect(isDayFullyExcused([PERIOD, nextPeriod], '2027-01-12')).toBe(true);
  });
});

describe('groupPeriodsByDate', () => {
  it('limits the dates to the given range', () => {
    const periodsByDate = groupPeriodsByDate([ONGOING_PERIOD], '2027-01-11', '2027-01-12');
    expect([...periodsByDate.keys()]).toEqual(['2027-01-11', '2027-01-12']);
  });
});

describe('excusedPeriodSchema', () => {
  it('accepts a period of one prayer', () => {
    expect(excusedPeriodSchema.safeParse({ ...PERIOD, end: PERIOD.start }).success).toBe(true);
  });

  it('rejects an end before the start', () => {
    const end = { date: '2027-01-10', prayer: 'dhuhr' };
    expect(excusedPeriodSchema.safeParse({ ...PERIOD, end }).success).toBe(false);
  });
});
