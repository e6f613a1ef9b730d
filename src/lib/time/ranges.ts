import { addDays, type LocalDate } from './local-date';
import { addMonths, getMonth, type LocalMonth } from './local-month';

/** Lists the dates from `first` to `last`, inclusive. The list is empty when `last` is before `first`. */
export function listDates(first: LocalDate, last: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = first; date <= last; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

/** Lists the months from that of `firstDate` to that of `lastDate`, inclusive. */
export function listMonths(firstDate: LocalDate, lastDate: LocalDate): LocalMonth[] {
  const months: LocalMonth[] = [];
  const lastMonth = getMonth(lastDate);
  for (let month = getMonth(firstDate); month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
