import { addHijriMonths, createCalendarMonth } from './month';

const RAMADAN_1448 = { year: 1448, month: 9 };

describe('addHijriMonths', () => {
  it('carries into the next year', () => {
    expect(addHijriMonths({ year: 1448, month: 12 }, 1)).toEqual({ year: 1449, month: 1 });
  });

  it('carries into the previous year', () => {
    expect(addHijriMonths({ year: 1448, month: 1 }, -1)).toEqual({ year: 1447, month: 12 });
  });
});

describe('createCalendarMonth', () => {
  it('puts a month that begins on Monday in the third column', () => {
    const [firstWeek] = createCalendarMonth(RAMADAN_1448, 0).weeks;
    expect(firstWeek.map((day) => day && day.hijriDate.day)).toEqual([null, null, 1, 2, 3, 4, 5]);
  });

  it.each([-2, -1, 0, 1, 2])('puts each day in one cell with an adjustment of %i', (adjustmentDays) => {
    const { weeks, days } = createCalendarMonth(RAMADAN_1448, adjustmentDays);
    expect(weeks.flat().filter(Boolean)).toEqual(days);
  });

  it('starts the month a day later with an adjustment of -1', () => {
    expect(createCalendarMonth(RAMADAN_1448, -1).firstDay.date).toBe('2027-02-09');
  });

  it.each([1342, 1501])('returns null for %i AH, which is outside the table', (year) => {
    expect(createCalendarMonth({ year, month: 1 }, 0)).toBeNull();
  });

  it.each([
    [1, ['ashura 10-10', 'whiteDays 13-15']],
    [8, ['whiteDays 13-15']],
    [9, ['ramadan 1-29']],
    [10, ['eidAlFitr 1-1', 'whiteDays 13-15']],
    [12, ['arafah 9-9', 'eidAlAdha 10-10', 'tashriq 11-13', 'whiteDays 14-15']],
  ])('lists the occasions of month %i', (month, expected) => {
    const ranges = createCalendarMonth({ year: 1448, month }, 0).occasions.map(
      ({ occasion, firstDay, lastDay }) => `${occasion} ${firstDay.hijriDate.day}-${lastDay.hijriDate.day}`,
    );
    expect(ranges).toEqual(expected);
  });
});
