import { addDays, type LocalDate } from '@/lib/time';

import type { Covenant, DeedEntry } from './records';

export type DayLog = { date: LocalDate; covenant: Covenant | undefined; entries: DeedEntry[] };

export function canLogDeed(date: LocalDate, today: LocalDate): boolean {
  return date === today || date === addDays(today, -1);
}

/** Returns the entries of `date` in the order in which they were logged. */
export function listDayEntries(entries: readonly DeedEntry[], date: LocalDate): DeedEntry[] {
  return entries
    .filter((entry) => entry.date === date)
    .sort((first, second) => first.createdAt - second.createdAt);
}

/** Returns the dates that have a confirmed covenant or an entry, newest first. */
export function listDayLogs(covenants: readonly Covenant[], entries: readonly DeedEntry[]): DayLog[] {
  const confirmedCovenants = covenants.filter((covenant) => covenant.confirmedAt !== null);
  const dates = new Set([...confirmedCovenants, ...entries].map((record) => record.date));
  return [...dates]
    .sort()
    .reverse()
    .map((date) => ({
      date,
      covenant: confirmedCovenants.find((covenant) => covenant.date === date),
      entries: listDayEntries(entries, date),
    }));
}

export type DayCovenant = Pick<Covenant, 'date' | 'text' | 'confirmedAt'>;

/** Returns the covenant of `date`. If none is stored, it is unconfirmed and has the latest text or `suggestedText`. */
export function resolveCovenant(
  covenants: readonly Covenant[],
  date: LocalDate,
  suggestedText: string,
): DayCovenant {
  const [latest] = covenants
    .filter((covenant) => covenant.date <= date)
    .sort((first, second) => (first.date < second.date ? 1 : -1));
  return {
    date,
    text: latest?.text ?? suggestedText,
    confirmedAt: latest?.date === date ? latest.confirmedAt : null,
  };
}
