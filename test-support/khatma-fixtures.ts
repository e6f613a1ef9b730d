import type { ExcusedPeriod } from '@/lib/excused';
import type { KhatmaPlan, PageEntry } from '@/lib/khatma';

let entryCount = 0;

/** By default an active 30-day plan from 1 to 30 January 2027. */
export function createPlan(overrides: Partial<KhatmaPlan> = {}): KhatmaPlan {
  return {
    id: 'plan',
    startDate: '2027-01-01',
    days: 30,
    juzBoundaries: 'madinah',
    state: 'active',
    closedDate: null,
    updatedAt: 1,
    ...overrides,
  };
}

export function createEntry(date: string, pages: number, planId = 'plan'): PageEntry {
  entryCount += 1;
  return { id: `entry-${entryCount}`, planId, date, pages, createdAt: entryCount, updatedAt: 1 };
}

/** A period from Dhuhr of `firstDate` to Asr of `lastDate`. */
export function createExcusedPeriod(firstDate: string, lastDate: string): ExcusedPeriod {
  return {
    id: 'period',
    start: { date: firstDate, prayer: 'dhuhr' },
    end: { date: lastDate, prayer: 'asr' },
    updatedAt: 1,
  };
}
