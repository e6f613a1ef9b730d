import type { ReactNode } from 'react';

import { IconBadge, ListGroup, ListRow, Section } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { getMonth, getWeekEnd, getWeekStart } from '@/lib/time';
import { useUsageStore } from '@/stores/usage-store';

import { formatWeek } from './format-week';
import { openReview } from './open-review';
import { REVIEW_STATE_BADGES } from './review-state-badges';
import { useEditableWeekStart, useReviews } from './use-reviews';

/** This week's review and, while that is locked, last week's. */
export function ReviewSection(): ReactNode {
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const today = useToday();
  const firstUseDate = useUsageStore((usage) => usage.firstUseDate) ?? today;
  const currentWeekStart = getWeekStart(today);
  const editableWeekStart = useEditableWeekStart();
  const { loadState, reviews, drafts } = useReviews(getMonth(editableWeekStart));

  const isLocked = currentWeekStart !== editableWeekStart;
  const savedState = reviews.some(({ weekStart }) => weekStart === editableWeekStart) ? 'saved' : 'open';
  const state = drafts[editableWeekStart] ? 'draft' : savedState;
  const isBeforeFirstUse = getWeekEnd(editableWeekStart) < firstUseDate && state === 'open';
  const week = formatWeek(editableWeekStart, formatter);

  return (
    <Section title={t('muhasaba.review.section')}>
      <ListGroup>
        {isLocked && (
          <ListRow
            title={t('muhasaba.review.title')}
            subtitle={t('muhasaba.review.opensOn', { date: formatDate(getWeekEnd(currentWeekStart)) })}
            leading={<IconBadge icon="lock" tone="neutral" size={36} />}
            onPress={() => openReview(currentWeekStart)}
          />
        )}
        {!isBeforeFirstUse && (
          <ListRow
            title={t(isLocked ? 'muhasaba.review.previousTitle' : 'muhasaba.review.title')}
            subtitle={
              loadState === 'loaded'
                ? t('common.joined', { first: t(`muhasaba.review.states.${state}`), second: week })
                : week
            }
            leading={<IconBadge {...REVIEW_STATE_BADGES[state]} size={36} />}
            onPress={() => openReview(editableWeekStart)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
