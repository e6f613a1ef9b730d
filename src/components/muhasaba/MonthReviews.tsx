import type { ReactNode } from 'react';

import { EmptyState, IconBadge, ListGroup, ListRow, LoadFallback } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { getMonth, type LocalMonth } from '@/lib/time';

import { formatWeek } from './format-week';
import { openReview } from './open-review';
import { REVIEW_STATE_BADGES } from './review-state-badges';
import { useReviews } from './use-reviews';

/** The reviews and drafts of the weeks that start in `month`, newest first. */
export function MonthReviews({ month }: { month: LocalMonth }): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { loadState, reviews, drafts } = useReviews(month);
  if (loadState !== 'loaded') return <LoadFallback loadState={loadState} />;

  const draftWeekStarts = Object.keys(drafts).filter((weekStart) => getMonth(weekStart) === month);
  const weekStarts = [...new Set([...reviews.map(({ weekStart }) => weekStart), ...draftWeekStarts])]
    .sort()
    .reverse();
  if (weekStarts.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('muhasaba.history.noReviewsTitle')}
        message={t('muhasaba.history.noReviewsMessage')}
      />
    );
  }
  return (
    <ListGroup>
      {weekStarts.map((weekStart) => {
        const state = drafts[weekStart] ? 'draft' : 'saved';
        return (
          <ListRow
            key={weekStart}
            title={formatWeek(weekStart, formatter)}
            subtitle={t(`muhasaba.review.states.${state}`)}
            leading={<IconBadge {...REVIEW_STATE_BADGES[state]} size={36} />}
            onPress={() => openReview(weekStart)}
          />
        );
      })}
    </ListGroup>
  );
}
