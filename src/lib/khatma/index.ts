export { listCatchUpDates } from './catch-up';
export {
  countPagesRead,
  findLastEntryDate,
  getMaxEntryPageCount,
  listPositionedEntries,
  sumPages,
  type PositionedEntry,
} from './entries';
export {
  createPageInputSchema,
  dayCountSchema,
  MAX_PLAN_DAY_COUNT,
  type DayCountError,
  type EntryLimits,
  type PageInputError,
  type PageInputMode,
} from './input';
export {
  calculatePace,
  extendSchedule,
  getEndDate,
  type Pace,
  type PlanSchedule,
  type Portion,
} from './pace';
export { findActivePlan, findCurrentPlan, overlapsDateRange, sortPlansNewestFirst } from './plan-queries';
export { listPlanCorrections, reconcilePlan } from './plan-state';
export { calculateJuzProgress, getSurahName, JUZ_COUNT, JUZ_START_PAGES, type JuzProgress } from './position';
export { calculateReadingStreak } from './reading-streak';
export { MUSHAF_PAGE_COUNT, type JuzBoundaries, type KhatmaPlan, type PageEntry } from './records';
