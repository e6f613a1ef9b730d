import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListRow } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { AdhkarSet } from '@/lib/adhkar';
import { useIsStackedLayout } from '@/theme';

import { CATEGORY_APPEARANCE } from './category-appearance';
import { formatSetStatus } from './format-set';
import { openList } from './navigation';
import { ProgressMark } from './ProgressMark';
import { useSetProgress } from './use-adhkar-set';

export function SetRow({ set }: { set: AdhkarSet }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isStacked = useIsStackedLayout();
  const progress = useSetProgress(set);
  const title = t(`adhkar.categories.${set.category}`);
  const status = formatSetStatus(set, progress, formatter);
  return (
    <ListRow
      title={title}
      subtitle={status}
      aria-label={t('common.joined', { first: title, second: status })}
      leading={!isStacked && <IconBadge icon={CATEGORY_APPEARANCE[set.category].icon} size={46} />}
      trailing={<ProgressMark progress={progress.completedCount / progress.totalCount} />}
      onPress={() => openList(set.category)}
    />
  );
}
