import { useEffect, useState } from 'react';

import { combineLoadStates } from '@/hooks/use-partitions';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { getEditableWeekStart, type Reflections, type WeeklyReview } from '@/lib/muhasaba';
import type { LocalDate, LocalMonth } from '@/lib/time';
import { useClockStore } from '@/stores/clock-store';
import { weeklyReviewStore } from '@/stores/muhasaba-store';
import { useStorageStatusStore, type LoadState } from '@/stores/persistence';
import { reviewDraftStore, useReviewDraftStore } from '@/stores/review-draft-store';

import { useMonthRecords } from './use-records';

type Reviews = { loadState: LoadState; reviews: WeeklyReview[]; drafts: Record<LocalDate, Reflections> };

export function useEditableWeekStart(): LocalDate {
  const schedule = usePrayerSchedule();
  return useClockStore(({ now }) => getEditableWeekStart(schedule, now));
}

function useDraftLoadState(): LoadState {
  const [loadState, setLoadState] = useState<LoadState>('loading');
  const unreadKeys = useStorageStatusStore((status) => status.unreadKeys);
  // A successful retry changes `unreadKeys`, which runs the effect again.
  useEffect(() => {
    void reviewDraftStore.load().then((isLoaded) => setLoadState(isLoaded ? 'loaded' : 'failed'));
  }, [unreadKeys]);
  return loadState;
}

/** Loads the reviews of the weeks that start in `month`, and all drafts. */
export function useReviews(month: LocalMonth): Reviews {
  const { loadState, records } = useMonthRecords(weeklyReviewStore, [month]);
  const draftLoadState = useDraftLoadState();
  const drafts = useReviewDraftStore((state) => state.drafts);
  return { loadState: combineLoadStates(loadState, draftLoadState), reviews: records, drafts };
}
