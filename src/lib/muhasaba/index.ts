export { listRecentDeeds, searchDeeds } from './catalog';
export {
  canLogDeed,
  type DayCovenant,
  type DayLog,
  listDayEntries,
  listDayLogs,
  resolveCovenant,
} from './daily-log';
export {
  createTextFormSchema,
  REFLECTION_NAMES,
  type Reflections,
  reviewFormSchema,
  type TextError,
  type TextForm,
} from './forms';
export {
  type DeedEntry,
  MAX_COVENANT_LENGTH,
  MAX_DEED_TEXT_LENGTH,
  MAX_REFLECTION_LENGTH,
  type WeeklyReview,
} from './records';
export { getEditableWeekStart, getReviewStatus, getReviewUnlockInstant, parseWeekStart } from './review';
export { calculateWeekTotals } from './week-totals';
