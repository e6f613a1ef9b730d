export {
  type ExcusedPeriod,
  excusedPeriodSchema,
  groupPeriodsByDate,
  isDayFullyExcused,
  isPrayerExcused,
} from './excused-period';
