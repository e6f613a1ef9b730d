import { DAY_MS } from './durations';
import { getUtcDate, getUtcMidnight, type LocalDate } from './local-date';
import { addMonths, getMonth, type LocalMonth } from './local-month';

/** Lists the dates from `first` to `last`, inclusive. The list is empty when `last` is before `first`. */
export function listDates(first: LocalDate, last: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  const lastMidnight = getUtcMidnight(last);
  for (let midnight = getUtcMidnight(first); midnight <= lastMidnight; midnight += DAY_MS) {
    dates.push(getUtcDate(midnight));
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
