import type { HijriDate } from '@/lib/hijri';

export type Occasion = 'ashura' | 'ramadan' | 'eidAlFitr' | 'arafah' | 'eidAlAdha' | 'tashriq' | 'whiteDays';

/** A rule without `month` applies to every month. */
type OccasionRule = { occasion: Occasion; month?: number; firstDay: number; lastDay: number };

/** The first matching rule applies, so 13 Dhu al-Hijjah is a day of Tashriq and not a white day. */
const OCCASION_RULES: readonly OccasionRule[] = [
  { occasion: 'ashura', month: 1, firstDay: 10, lastDay: 10 },
  { occasion: 'ramadan', month: 9, firstDay: 1, lastDay: 30 },
  { occasion: 'eidAlFitr', month: 10, firstDay: 1, lastDay: 1 },
  { occasion: 'arafah', month: 12, firstDay: 9, lastDay: 9 },
  { occasion: 'eidAlAdha', month: 12, firstDay: 10, lastDay: 10 },
  { occasion: 'tashriq', month: 12, firstDay: 11, lastDay: 13 },
  { occasion: 'whiteDays', firstDay: 13, lastDay: 15 },
];

export function findOccasion({ month, day }: HijriDate): Occasion | null {
  const matchingRule = OCCASION_RULES.find(
    (rule) =>
      (rule.month === undefined || rule.month === month) && day >= rule.firstDay && day <= rule.lastDay,
  );
  return matchingRule?.occasion ?? null;
}
