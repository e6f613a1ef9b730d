import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { MUSHAF_PAGE_COUNT, type PositionedEntry } from '@/lib/khatma';

import { formatPageRange } from './format-ranges';

export function EntryRow({
  entry,
  previousPage,
  onPress,
}: PositionedEntry & { onPress: () => void }): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const lastPage = previousPage + entry.pages;
  return (
    <ListRow
      title={formatter.formatRelativeDate(entry.date, today)}
      // Entries merged from a backup can end past the last page, where they have no range.
      subtitle={
        lastPage <= MUSHAF_PAGE_COUNT ? formatPageRange(previousPage + 1, lastPage, formatter) : undefined
      }
      value={formatter.t('khatma.pageCount', { count: entry.pages })}
      onPress={onPress}
    />
  );
}
