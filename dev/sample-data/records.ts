import eveningAdhkar from '@/content/adhkar/evening.json';
import morningAdhkar from '@/content/adhkar/morning.json';
import deeds from '@/content/deeds.json';
import type { DhikrSession } from '@/lib/adhkar/records';
import { MUSHAF_PAGE_COUNT, type KhatmaPlan, type PageEntry } from '@/lib/khatma/records';
import type { Covenant, DeedEntry, WeeklyReview } from '@/lib/muhasaba/records';
import type { PrayerLog, PrayerStatus } from '@/lib/prayer-log';
import { PRAYERS, type Prayer } from '@/lib/prayer-times';
import type { Language } from '@/lib/settings';
import { addDays, getWeekStart, HOUR_MS, isFriday, type LocalDate } from '@/lib/time';

import { getSeededFraction } from './random';

const PLAN_DAY_COUNT = 30;
const ACTIVE_PLAN_ELAPSED_DAY_COUNT = 12;
const CURRENT_STREAK_DAY_COUNT = 5;

const TEXTS = {
  ar: {
    covenant: 'أصلّي اليوم في الوقت، وأحفظ لساني، وأتصل بأمي.',
    reflections: ['حافظت على الفجر أكثر الأيام.', 'أطلت السهر ليلتين.', 'أنام بعد العشاء بساعة.'],
  },
  en: {
    covenant: 'Today I will pray on time, guard my tongue, and call my mother.',
    reflections: ['I kept Fajr on most days.', 'I stayed up late twice.', 'Sleep an hour after Isha.'],
  },
} as const;

/** An instant in the early morning of `date` in Riyadh. */
function getSampleInstant(date: LocalDate): number {
  return Date.parse(date) + 2.8 * HOUR_MS;
}

function chooseStatus(date: LocalDate, prayer: Prayer, canMiss: boolean): PrayerStatus {
  const fraction = getSeededFraction(`${date}${prayer}`);
  if (canMiss && fraction < (prayer === 'fajr' ? 0.2 : 0.03)) return 'missed';
  return fraction < 0.55 ? 'home' : 'mosque';
}

/** `dates` ends with today, on which only `todayPrayers` are logged. */
export function createPrayerLogs(dates: LocalDate[], todayPrayers: Prayer[]): PrayerLog[] {
  return dates.flatMap((date, index) => {
    const ageInDays = dates.length - 1 - index;
    const instant = getSampleInstant(date);
    return (ageInDays === 0 ? todayPrayers : PRAYERS).map((prayer) => {
      const status = chooseStatus(date, prayer, ageInDays > CURRENT_STREAK_DAY_COUNT);
      const madeUpAt = status === 'missed' && ageInDays > 20 ? instant : undefined;
      return { date, prayer, status, madeUpAt, loggedAt: instant, updatedAt: instant };
    });
  });
}

export function createDhikrSessions(dates: LocalDate[]): DhikrSession[] {
  return dates.flatMap((date, index) => {
    const createSession = (
      category: 'morning' | 'evening',
      adhkar: { id: string; target: number }[],
    ): DhikrSession => ({
      date,
      category,
      counts: Object.fromEntries(adhkar.map(({ id, target }) => [id, target])),
      updatedAt: getSampleInstant(date),
    });
    const isToday = index === dates.length - 1;
    return [
      createSession('morning', morningAdhkar),
      ...(isToday ? [] : [createSession('evening', eveningAdhkar)]),
    ];
  });
}

/** Completed 30-day plans back to back, then an active plan that is slightly behind. */
export function createKhatmaRecords(dates: LocalDate[]): { plans: KhatmaPlan[]; entries: PageEntry[] } {
  const plans: KhatmaPlan[] = [];
  const entries: PageEntry[] = [];
  const activeStartIndex = dates.length - 1 - ACTIVE_PLAN_ELAPSED_DAY_COUNT;
  for (let startIndex = activeStartIndex; startIndex >= 0; startIndex -= PLAN_DAY_COUNT) {
    const startDate = dates[startIndex] ?? '';
    const isActive = startIndex === activeStartIndex;
    const planId = `plan-${startDate}`;
    plans.push({
      id: planId,
      startDate,
      days: PLAN_DAY_COUNT,
      juzBoundaries: 'madinah',
      state: isActive ? 'active' : 'completed',
      closedDate: isActive ? null : addDays(startDate, PLAN_DAY_COUNT - 1),
      updatedAt: getSampleInstant(startDate),
    });
    const planDates = dates.slice(
      startIndex,
      startIndex + (isActive ? ACTIVE_PLAN_ELAPSED_DAY_COUNT : PLAN_DAY_COUNT),
    );
    planDates.forEach((date, index) => {
      const completedPlanPages = index === 0 ? MUSHAF_PAGE_COUNT - 20 * (PLAN_DAY_COUNT - 1) : 20;
      const pages = isActive ? 14 + 4 * (index % 3) : completedPlanPages;
      const instant = getSampleInstant(date);
      entries.push({ id: `pages-${date}`, planId, date, pages, createdAt: instant, updatedAt: instant });
    });
  }
  return { plans, entries };
}

export function createCovenants(dates: LocalDate[], language: Language): Covenant[] {
  return dates.map((date) => {
    const instant = getSampleInstant(date);
    return { date, text: TEXTS[language].covenant, confirmedAt: instant, updatedAt: instant };
  });
}

export function createDeedEntries(dates: LocalDate[]): DeedEntry[] {
  return dates.flatMap((date) =>
    (['good', 'shortcoming'] as const).map((kind, index) => {
      const candidates = deeds.filter((deed) => deed.kind === kind);
      const catalogId =
        candidates[Math.floor(getSeededFraction(`${date}${kind}`) * candidates.length)]?.id ?? null;
      const instant = getSampleInstant(date) + index;
      return {
        id: `${date}-${index}`,
        date,
        kind,
        catalogId,
        text: '',
        createdAt: instant,
        updatedAt: instant,
      };
    }),
  );
}

export function createWeeklyReviews(dates: LocalDate[], language: Language): WeeklyReview[] {
  const [q1, q2, q3] = TEXTS[language].reflections;
  return dates
    .slice(0, -1)
    .filter(isFriday)
    .map((date) => {
      const instant = getSampleInstant(date);
      return { weekStart: getWeekStart(date), q1, q2, q3, savedAt: instant, updatedAt: instant };
    });
}
