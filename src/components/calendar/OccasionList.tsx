import type { ReactNode } from 'react';

import { IconBadge, ListGroup, ListRow, Section } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { CalendarMonth } from '@/lib/hijri-calendar';

import { formatGregorianRange, formatHijriRange } from './format-day-range';
import { OCCASION_APPEARANCE } from './occasion-appearance';

export function OccasionList({ month }: { month: CalendarMonth }): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  return (
    <Section title={t('calendar.occasionsTitle')}>
      <ListGroup>
        {month.occasions.map((range) => (
          <ListRow
            key={range.occasion}
            leading={<IconBadge {...OCCASION_APPEARANCE[range.occasion]} />}
            title={t(`calendar.occasions.${range.occasion}`)}
            subtitle={t('common.joined', {
              first: formatHijriRange(range, formatter),
              second: formatGregorianRange(range, formatter),
            })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
