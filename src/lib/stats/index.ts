export {
  type DaySummary,
  type PrayerOutcome,
  type StatsInput,
  summarizeDays,
  TREND_DAY_COUNT,
  YEAR_DAY_COUNT,
} from './day-summary';
export {
  calculateDayValue,
  calculatePercent,
  countOutcomes,
  type DayValue,
  findMostMissedPrayer,
  type OutcomeCounts,
} from './outcome-counts';
export {
  GRADES,
  listEarlierWeeks,
  MIN_PERCENT_BY_GRADE,
  SCORE_PER_POINT,
  summarizeWeek,
  WEEK_PRAYER_COUNT,
  type WeekSummary,
  WEIGHTED_HOME_SCORE,
} from './week-grade';
