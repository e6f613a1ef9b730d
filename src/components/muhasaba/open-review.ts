import { router } from 'expo-router';

import type { LocalDate } from '@/lib/time';

export function openReview(weekStart: LocalDate): void {
  router.navigate({ pathname: '/muhasaba/review', params: { weekStart } });
}
