export {
  type ExcusedPeriod,
  excusedPeriodSchema,
  groupPeriodsByDate,
  isDayFullyExcused,
  isPrayerExcused,
} from './excused-period';
export {
  findOngoingPeriod,
  isReviewDue,
  listPeriodCorrections,
  type PeriodError,
  type PeriodRange,
  validatePeriod,
} from './period-editing';
