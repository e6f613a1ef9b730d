import { fromHijriDate, toHijriDate } from './hijri-date';

const JUMADA_II_16 = { year: 1447, month: 6, day: 16 };

describe('toHijriDate', () => {
  it('converts 2025-12-07 to 16 Jumada II 1447', () => {
    expect(toHijriDate('2025-12-07')).toEqual(JUMADA_II_16);
  });

  // Month starts from the KACST Umm al-Qura calendar.
  it.each([
    ['2018-09-11', 1440, 1],
    ['2026-02-18', 1447, 9],
    ['2027-02-08', 1448, 9],
  ])('converts %s to the first day of %i-%i', (date, year, month) => {
    expect(toHijriDate(date)).toEqual({ year, month, day: 1 });
  });

  it('gives a later day for a positive adjustment', () => {
    expect(toHijriDate('2025-12-07', 2)).toEqual({ ...JUMADA_II_16, day: 18 });
  });

  it('carries a negative adjustment into the previous month', () => {
    expect(toHijriDate('2018-10-10', -1)).toEqual({ year: 1440, month: 1, day: 29 });
  });

  it.each(['1924-07-31', '2077-11-17'])('returns null for %s, which is out of range', (date) => {
    expect(toHijriDate(date)).toBeNull();
  });
});

describe('fromHijriDate', () => {
  it('converts 16 Jumada II 1447 to 2025-12-07', () => {
    expect(fromHijriDate(JUMADA_II_16)).toBe('2025-12-07');
  });

  it('gives an earlier date for a positive adjustment', () => {
    expect(fromHijriDate(JUMADA_II_16, 2)).toBe('2025-12-05');
  });

  it('returns null for day 30 of a 29-day month', () => {
    expect(fromHijriDate({ year: 1440, month: 1, day: 30 })).toBeNull();
  });

  it('returns null for a year that is out of range', () => {
    expect(fromHijriDate({ year: 1501, month: 1, day: 1 })).toBeNull();
  });
});
