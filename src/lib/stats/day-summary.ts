import { groupPeriodsByDate, isPrayerExcused, type ExcusedPeriod } from '@/lib/excused';
import type { GetPrayerStatus, PrayerStatus } from '@/lib/prayer-log';
import { comparePrayerRefs, PRAYERS, type Prayer, type PrayerRef } from '@/lib/prayer-times';
import { listDates, type LocalDate } from '@/lib/time';

export const TREND_DAY_COUNT = 30;
export const YEAR_DAY_COUNT = 365;

export type StatsInput = {
  getStatus: GetPrayerStatus;
  today: LocalDate;
  /** The latest prayer that has begun. */
  currentPrayer: PrayerRef;
  firstUseDate: LocalDate;
  skippedDates: readonly LocalDate[];
  /** Must not contain deleted periods. */
  excusedPeriods: readonly ExcusedPeriod[];
};

/**
 * What a prayer contributes to the statistics. Logged and `unlogged` prayers are due; the others are left out.
 * - `unlogged`: it has no log, and the next prayer has begun.
 * - `pending`: it has no log, and the next prayer has not begun.
 * - `untracked`: it has no log, and its date is skipped or it precedes first use.
 * - `excused`: it is in an excused period, with or without a log.
 */
export type PrayerOutcome = PrayerStatus | 'unlogged' | 'pending' | 'untracked' | 'excused';

export type DaySummary = { date: LocalDate; outcomes: Record<Prayer, PrayerOutcome> };

/** The time of first use is not stored, so on `firstUseDate` use starts at the first logged prayer. */
function isBeforeFirstUse({ getStatus, firstUseDate }: StatsInput, { date, prayer }: PrayerRef): boolean {
  if (date !== firstUseDate) return date < firstUseDate;
  return !PRAYERS.slice(0, PRAYERS.indexOf(prayer)).some((earlierPrayer) => getStatus(date, earlierPrayer));
}

function classifyPrayer(input: StatsInput, ref: PrayerRef, periods?: ExcusedPeriod[]): PrayerOutcome {
  if (periods && isPrayerExcused(periods, ref)) return 'excused';
  const status = input.getStatus(ref.date, ref.prayer);
  if (status) return status;
  if (comparePrayerRefs(ref, input.currentPrayer) >= 0) return 'pending';
  return isBeforeFirstUse(input, ref) || input.skippedDates.includes(ref.date) ? 'untracked' : 'unlogged';
}

/** Returns a summary of each date from `firstDate` to `lastDate`, inclusive. */
export function summarizeDays(input: StatsInput, firstDate: LocalDate, lastDate: LocalDate): DaySummary[] {
  const periodsByDate = groupPeriodsByDate(input.excusedPeriods, firstDate, lastDate);
  return listDates(firstDate, lastDate).map((date) => {
    const periods = periodsByDate.get(date);
    const entries = PRAYERS.map((prayer) => [prayer, classifyPrayer(input, { date, prayer }, periods)]);
    return { date, outcomes: Object.fromEntries(entries) };
  });
}
