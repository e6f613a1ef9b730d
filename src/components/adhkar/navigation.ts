import { router } from 'expo-router';

import type { AdhkarCategory } from '@/lib/adhkar';

export function openList(category: AdhkarCategory): void {
  router.navigate({ pathname: '/adhkar/[category]', params: { category } });
}

/** Opens the counter at `dhikrId`, or without it at the first incomplete dhikr. */
export function openCounter(category: AdhkarCategory, dhikrId?: string): void {
  router.navigate({ pathname: '/adhkar/[category]/counter', params: { category, dhikrId } });
}
