import { toHijriDate } from '@/lib/hijri';
import { addDays } from '@/lib/time';

import { createCalendarMonth } from './month';

// Each year's first date and month lengths, from the KACST Umm al-Qura calendar.
const OFFICIAL_YEARS = [
  [1447, '2025-06-26', [30, 29, 30, 30, 30, 29, 30, 29, 30, 29, 30, 29]],
  [1448, '2026-06-16', [29, 30, 29, 30, 30, 29, 30, 30, 29, 30, 29, 30]],
];

it.each(OFFICIAL_YEARS)(
  'agrees with the official calendar on every day of %i AH',
  (year, firstDate, dayCounts) => {
    const expectedDays = dayCounts
      .flatMap((dayCount, monthIndex) =>
        Array.from({ length: dayCount }, (_, dayIndex) => ({
          year,
          month: monthIndex + 1,
          day: dayIndex + 1,
        })),
      )
      .map((hijriDate, dayIndex) => ({ hijriDate, date: addDays(firstDate, dayIndex) }));

    const calendarDays = dayCounts.flatMap(
      (_, index) => createCalendarMonth({ year, month: index + 1 }, 0).days,
    );
    const convertedDays = expectedDays.map(({ date }) => ({ date, hijriDate: toHijriDate(date) }));

    expect(calendarDays).toMatchObject(expectedDays);
    expect(convertedDays).toEqual(expectedDays);
  },
);
