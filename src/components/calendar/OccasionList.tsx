import type { ReactNode } from 'react';

import { IconBadge, ListGroup, ListRow, Section } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import type { CalendarMonth, DayRange } from '@/lib/hijri-calendar';

import { formatGregorianRange, formatHijriRange } from './format-day-range';
import { OCCASION_APPEARANCE } from './occasion-appearance';

export function OccasionList({ month }: { month: CalendarMonth }): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const isNarrow = useIsNarrowWindow();

  function formatDates(range: DayRange): string {
    const first = formatHijriRange(range, formatter);
    const second = formatGregorianRange(range, formatter);
    return isNarrow ? `${first}\n${second}` : t('common.joined', { first, second });
  }

  return (
    <Section title={t('calendar.occasionsTitle')}>
      <ListGroup>
        {month.occasions.map((range) => (
          <ListRow
            key={range.occasion}
            leading={<IconBadge {...OCCASION_APPEARANCE[range.occasion]} />}
            title={t(`calendar.occasions.${range.occasion}`)}
            subtitle={formatDates(range)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
