import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import type { Dhikr } from '@/content/adhkar';
import { useFormatter } from '@/hooks/use-formatter';
import type { Formatter } from '@/i18n/formatter';
import type { AdhkarSet } from '@/lib/adhkar';

import { openCounter } from './navigation';
import { ProgressMark } from './ProgressMark';
import { useDhikrCount } from './use-adhkar-set';

function formatDhikrStatus(count: number, target: number, { t }: Formatter): string {
  if (count > 0 && count < target) return t('common.countOfTotal', { value: count, total: target });
  const repetitions = t('adhkar.repetitionCount', { count: target });
  return count === 0
    ? repetitions
    : t('common.joined', { first: repetitions, second: t('adhkar.completedDhikr') });
}

export function DhikrRow({ set, dhikr }: { set: AdhkarSet; dhikr: Dhikr }): ReactNode {
  const formatter = useFormatter();
  const count = useDhikrCount(set, dhikr);
  return (
    <ListRow
      title={dhikr.title[formatter.language]}
      subtitle={formatDhikrStatus(count, dhikr.target, formatter)}
      trailing={<ProgressMark progress={count / dhikr.target} />}
      onPress={() => openCounter(set.category, dhikr.id)}
    />
  );
}
