import { addDays, countDaysBetween, getWeekday, getWeekStart, isFriday, localDateSchema } from './local-date';

describe('localDateSchema', () => {
  it('accepts a leap day', () => {
    expect(localDateSchema.safeParse('2028-02-29').success).toBe(true);
  });

  it.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-5', '٢٠٢٧-٠١-٠٥', '2027-01-05T00:00'])(
    'rejects %s',
    (date) => {
      expect(localDateSchema.safeParse(date).success).toBe(false);
    },
  );
});

describe('addDays', () => {
  it.each([
    ['2027-01-09', 1, '2027-01-10'],
    ['2027-01-10', -1, '2027-01-09'],
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-02-28', 1, '2027-03-01'],
    ['2027-01-01', 365, '2028-01-01'],
  ])('%s plus %i is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

describe('countDaysBetween', () => {
  it('counts whole days across a daylight saving transition', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  it('is negative when the second date is earlier', () => {
    expect(countDaysBetween('2027-01-01', '2026-12-25')).toBe(-7);
  });
});

describe('weeks', () => {
  it('numbers Sunday 0', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
  });

  it('identifies Friday', () => {
    expect(['2027-01-14', '2027-01-15', '2027-01-16'].map(isFriday)).toEqual([false, true, false]);
  });

  it.each(['2027-01-09', '2027-01-10', '2027-01-15'])(
    'starts the week of %s on Saturday 2027-01-09',
    (date) => {
      expect(getWeekStart(date)).toBe('2027-01-09');
    },
  );
});
