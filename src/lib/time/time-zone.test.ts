import { getInstant, getLocalDate, getWallClock, isValidTimeZone, listSkippedDates } from './time-zone';

describe('getLocalDate', () => {
  it.each([
    ['Asia/Jakarta', '2027-03-11'],
    ['America/Los_Angeles', '2027-03-10'],
  ])('returns the date in %s', (tz, expected) => {
    expect(getLocalDate(Date.parse('2027-03-10T22:00Z'), tz)).toBe(expected);
  });

  it('changes at the exact millisecond of midnight', () => {
    const midnight = Date.parse('2027-01-10T00:00+03:00');
    expect(getLocalDate(midnight - 1, 'Asia/Riyadh')).toBe('2027-01-09');
    expect(getLocalDate(midnight, 'Asia/Riyadh')).toBe('2027-01-10');
  });
});

describe('getWallClock', () => {
  it('returns hour 0 after midnight', () => {
    expect(getWallClock(Date.parse('2027-01-10T00:05+03:00'), 'Asia/Riyadh')).toEqual({ hour: 0, minute: 5 });
  });

  it('supports an offset that is not a whole hour', () => {
    expect(getWallClock(Date.parse('2027-01-10T12:00Z'), 'Asia/Kathmandu')).toEqual({ hour: 17, minute: 45 });
  });
});

describe('getInstant', () => {
  it.each([
    ['an ordinary time', '2027-01-10', 20, '2027-01-10T20:30-06:00'],
    ['a time after the transition on the same day', '2027-03-14', 20, '2027-03-14T20:30-05:00'],
    ['a skipped time to one hour later', '2027-03-14', 2, '2027-03-14T03:30-05:00'],
    ['a repeated time to its first occurrence', '2027-11-07', 1, '2027-11-07T01:30-05:00'],
  ])('resolves %s', (_description, date, hour, expected) => {
    expect(getInstant(date, { hour, minute: 30 }, 'America/Chicago')).toBe(Date.parse(expected));
  });
});

describe('isValidTimeZone', () => {
  it('accepts an IANA name', () => {
    expect(isValidTimeZone('Asia/Riyadh')).toBe(true);
  });

  it.each(['', 'Asia/Atlantis'])('rejects %j', (tz) => {
    expect(isValidTimeZone(tz)).toBe(false);
  });
});

describe('listSkippedDates', () => {
  it('lists the date between the two local dates', () => {
    const instant = Date.parse('2027-03-01T23:30-11:00');
    expect(listSkippedDates(instant, 'Pacific/Pago_Pago', 'Pacific/Kiritimati')).toEqual(['2027-03-02']);
  });

  it('lists the date before arrival after a westward flight across the date line', () => {
    const instant = Date.parse('2027-03-03T07:00+11:00');
    expect(listSkippedDates(instant, 'America/Los_Angeles', 'Australia/Sydney')).toEqual(['2027-03-02']);
  });

  it('lists nothing after an eastward flight across the date line', () => {
    const instant = Date.parse('2027-03-03T07:00+11:00');
    expect(listSkippedDates(instant, 'Australia/Sydney', 'America/Los_Angeles')).toEqual([]);
  });

  it('lists nothing when the change only passes midnight', () => {
    expect(listSkippedDates(Date.parse('2027-03-01T23:00Z'), 'Europe/London', 'Asia/Jakarta')).toEqual([]);
  });
});
