import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListRow, Section, PagedListGroup } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import type { ExcusedPeriod } from '@/lib/excused';
import { comparePrayerRefs } from '@/lib/prayer-times';

import { formatPrayerRef } from './format-prayer-ref';

type PeriodListProps = { periods: readonly ExcusedPeriod[]; onSelect: (period: ExcusedPeriod) => void };

export function PeriodList({ periods, onSelect }: PeriodListProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  return (
    <Section title={t('excused.periods')} footer={t('excused.explanation')}>
      <PagedListGroup
        items={[...periods].sort((first, second) => comparePrayerRefs(second.start, first.start))}
        renderRow={(period) => (
          <ListRow
            key={period.id}
            leading={<IconBadge icon="pause" tone={period.end ? 'neutral' : 'current'} />}
            title={t('excused.from', { start: formatPrayerRef(period.start, today, formatter) })}
            subtitle={
              period.end
                ? t('excused.until', { end: formatPrayerRef(period.end, today, formatter) })
                : t('excused.ongoing')
            }
            onPress={() => onSelect(period)}
          />
        )}
      />
    </Section>
  );
}
