import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Deferred, IconBadge, ListGroup, ListRow, Screen } from '@/components/ui';
import { useNow } from '@/hooks/use-clock';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { getCurrentSet, suggestCategory } from '@/lib/adhkar';
import { ADHKAR_CATEGORIES } from '@/lib/adhkar/records';
import { useIsStackedLayout } from '@/theme';

import { SessionLoader } from './SessionLoader';
import { SetRow } from './SetRow';
import { SuggestedSetCard } from './SuggestedSetCard';

export function AdhkarOverview(): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const schedule = usePrayerSchedule();
  const now = useNow();
  const suggestedSet = getCurrentSet(suggestCategory(schedule, now), schedule, now);
  const otherSets = ADHKAR_CATEGORIES.filter((category) => category !== suggestedSet.category).map(
    (category) => getCurrentSet(category, schedule, now),
  );
  const title = t('common.tabs.adhkar');

  return (
    <SessionLoader sets={[suggestedSet, ...otherSets]} title={title} isTab>
      <Screen title={title} isTab>
        <SuggestedSetCard set={suggestedSet} />
        <Deferred>
          <ListGroup>
            {otherSets.map((set) => (
              <SetRow key={set.category} set={set} />
            ))}
          </ListGroup>
          <ListGroup>
            <ListRow
              title={t('adhkar.tasbih.title')}
              subtitle={t('adhkar.tasbih.subtitle')}
              leading={!isStacked && <IconBadge icon="beads" tone="current" size={46} />}
              onPress={() => router.navigate('/adhkar/tasbih')}
            />
          </ListGroup>
        </Deferred>
      </Screen>
    </SessionLoader>
  );
}
