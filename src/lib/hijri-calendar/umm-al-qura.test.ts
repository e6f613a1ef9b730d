import { toHijriDate } from '@/lib/hijri';
import { addDays } from '@/lib/time';

import { createCalendarMonth } from './month';

// Each year's first date and month lengths, from the KACST Umm al-Qura calendar.
const OFFICIAL_YEARS = [
  [1440, '2018-09-11', [29, 30, 29, 30, 30, 30, 29, 30, 29, 30, 29, 29]],
  [1441, '2019-08-31', [30, 29, 30, 29, 30, 30, 29, 30, 30, 29, 30, 29]],
  [1442, '2020-08-20', [29, 30, 29, 30, 29, 30, 29, 30, 30, 29, 30, 29]],
  [1443, '2021-08-09', [30, 29, 30, 29, 30, 29, 30, 29, 30, 29, 30, 30]],
  [1444, '2022-07-30', [29, 30, 29, 30, 30, 29, 29, 30, 29, 30, 29, 30]],
  [1445, '2023-07-19', [29, 30, 30, 30, 29, 30, 29, 29, 30, 29, 29, 30]],
  [1446, '2024-07-07', [29, 30, 30, 30, 29, 30, 30, 29, 29, 30, 29, 29]],
  [1447, '2025-06-26', [30, 29, 30, 30, 30, 29, 30, 29, 30, 29, 30, 29]],
  [1448, '2026-06-16', [29, 30, 29, 30, 30, 29, 30, 30, 29, 30, 29, 30]],
  [1449, '2027-06-06', [29, 29, 30, 29, 30, 29, 30, 30, 29, 30, 30, 29]],
  [1450, '2028-05-25', [30, 29, 30, 29, 29, 30, 29, 30, 29, 30, 30, 29]],
  [1451, '2029-05-14', [30, 30, 29, 30, 29, 29, 30, 29, 30, 29, 30, 29]],
  [1452, '2030-05-03', [30, 30, 30, 29, 30, 29, 29, 30, 29, 30, 29, 30]],
  [1453, '2031-04-23', [29, 30, 30, 30, 29, 29, 30, 29, 30, 29, 30, 29]],
  [1454, '2032-04-11', [29, 30, 30, 30, 29, 30, 29, 30, 29, 30, 29, 30]],
  [1455, '2033-04-01', [29, 29, 30, 30, 29, 30, 29, 30, 30, 29, 30, 29]],
  [1456, '2034-03-21', [30, 29, 29, 30, 29, 30, 29, 30, 30, 30, 29, 30]],
  [1457, '2035-03-11', [29, 30, 29, 29, 30, 29, 29, 30, 30, 29, 30, 30]],
  [1458, '2036-02-28', [30, 29, 30, 29, 29, 30, 29, 29, 30, 30, 29, 30]],
  [1459, '2037-02-16', [30, 30, 29, 30, 29, 29, 30, 29, 29, 30, 30, 29]],
  [1460, '2038-02-05', [30, 30, 29, 30, 29, 30, 29, 30, 29, 29, 30, 30]],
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
