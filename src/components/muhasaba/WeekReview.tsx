import type { ReactNode } from 'react';

import { EmptyState, LoadFallback, Screen } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { getReviewStatus, getReviewUnlockInstant } from '@/lib/muhasaba';
import { getMonth, getWeekEnd, type LocalDate } from '@/lib/time';

import { openReview } from './open-review';
import { ReadOnlyReview } from './ReadOnlyReview';
import { ReviewForm } from './ReviewForm';
import { useEditableWeekStart, useReviews } from './use-reviews';

/** The review of the week that starts on `weekStart`: locked, editable or read-only. */
export function WeekReview({ weekStart }: { weekStart: LocalDate }): ReactNode {
  const { t, formatDate, formatTime } = useFormatter();
  const schedule = usePrayerSchedule();
  const editableWeekStart = useEditableWeekStart();
  const { loadState, reviews, drafts } = useReviews(getMonth(weekStart));
  const status = getReviewStatus(weekStart, editableWeekStart);

  if (status === 'locked') {
    return (
      <Screen title={t('muhasaba.review.title')}>
        <EmptyState
          icon="lock"
          title={t('muhasaba.review.opensOn', { date: formatDate(getWeekEnd(weekStart)) })}
          message={t('muhasaba.review.lockedMessage', {
            time: formatTime(getReviewUnlockInstant(schedule, weekStart)),
          })}
          action={{ label: t('muhasaba.review.previousTitle'), onPress: () => openReview(editableWeekStart) }}
        />
      </Screen>
    );
  }
  if (loadState !== 'loaded') {
    return (
      <Screen title={t('muhasaba.review.title')} hasStorageNotice={false}>
        <LoadFallback loadState={loadState} />
      </Screen>
    );
  }
  const Review = status === 'editable' ? ReviewForm : ReadOnlyReview;
  return (
    <Review
      weekStart={weekStart}
      review={reviews.find((review) => review.weekStart === weekStart)}
      draft={drafts[weekStart]}
    />
  );
}
