import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { getUtcDate, getUtcMidnight, type LocalDate } from './local-date';

dayjs.extend(utc);

/** A calendar month, as ASCII `YYYY-MM`. */
export type LocalMonth = string;

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const firstDay = dayjs.utc(getUtcMidnight(`${month}-01`));
  return getMonth(getUtcDate(firstDay.add(monthCount, 'month').valueOf()));
}
