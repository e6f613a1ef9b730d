export { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
export {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDateParts,
  getUtcDate,
  getWeekday,
  getWeekEnd,
  getWeekStart,
  isFriday,
  type LocalDate,
  localDateSchema,
} from './local-date';
export { addMonths, getMonth, type LocalMonth } from './local-month';
export { listDates, listMonths } from './ranges';
export {
  getInstant,
  getLocalDate,
  getUtcOffset,
  getWallClock,
  isValidTimeZone,
  listSkippedDates,
} from './time-zone';
