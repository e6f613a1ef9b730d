import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListGroup, ListRow } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { SCORE_PER_POINT, type WeekSummary } from '@/lib/stats';

import { formatPoints } from '../format-stats';
import { OUTCOME_APPEARANCES } from '../outcome-appearance';
import { WeekOverview } from './WeekOverview';

/** A week's grade with the arithmetic that gives it. */
export function WeekCalculation({ week }: { week: WeekSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { counts, result } = week;
  const terms = [
    { outcome: 'mosque', score: SCORE_PER_POINT },
    { outcome: 'home', score: week.homeScore },
    { outcome: 'missed', score: 0 },
    { outcome: 'unlogged', score: 0 },
  ] as const;

  return (
    <ListGroup>
      <WeekOverview week={week} />
      {terms
        .filter(({ outcome }) => counts[outcome] > 0)
        .map(({ outcome, score }) => (
          <ListRow
            key={outcome}
            leading={<IconBadge {...OUTCOME_APPEARANCES[outcome]} size={32} />}
            title={t(`stats.outcomes.${outcome}`)}
            value={t('stats.calculation.product', {
              value: counts[outcome],
              weight: formatPoints(score, formatter),
              points: formatPoints(counts[outcome] * score, formatter),
            })}
          />
        ))}
      {result && (
        <ListRow
          title={t('stats.calculation.total')}
          value={t('stats.calculation.quotient', {
            points: formatPoints(week.score, formatter),
            due: counts.due,
            percent: t('common.percent', { value: result.percent }),
          })}
        />
      )}
    </ListGroup>
  );
}
