export { listCatchUpDates } from './catch-up';
export { countPagesRead, findLastEntryDate, sortEntriesNewestFirst, sumPages } from './entries';
export {
  createEndPageSchema,
  createPageCountSchema,
  dayCountSchema,
  MAX_PLAN_DAY_COUNT,
  type DayCountError,
  type PageInputError,
  type PageInputMode,
} from './input';
export { calculatePace, extendSchedule, getEndDate, type Pace, type Portion } from './pace';
export {
  findActivePlan,
  listPlanCorrections,
  overlapsDateRange,
  reconcilePlan,
  sortPlansNewestFirst,
} from './plan-state';
export { calculateJuzProgress, getSurahName, JUZ_COUNT, type JuzProgress } from './position';
export { calculateReadingStreak } from './reading-streak';
export { MUSHAF_PAGE_COUNT, type JuzBoundaries, type KhatmaPlan, type PageEntry } from './records';
