import type { ReactNode } from 'react';

import { IconBadge, ListRow } from '@/components/ui';
import { findDeed } from '@/content/deeds';
import { useFormatter } from '@/hooks/use-formatter';
import { isolateDirection } from '@/i18n/bidi';
import type { DeedEntry } from '@/lib/muhasaba';

const KIND_BADGES = {
  good: { icon: 'check', tone: 'success' },
  shortcoming: { icon: 'journal', tone: 'negative' },
} as const;

type DeedEntryRowProps = { entry: DeedEntry; onPress: () => void };

export function DeedEntryRow({ entry, onPress }: DeedEntryRowProps): ReactNode {
  const { t, language } = useFormatter();
  const deed = findDeed(entry.catalogId);
  const text = entry.text === '' ? undefined : isolateDirection(entry.text);
  const kindName = t(`muhasaba.${entry.kind}.name`);
  return (
    <ListRow
      title={deed?.title[language] ?? text ?? kindName}
      subtitle={deed ? (text ?? t(`muhasaba.${entry.kind}.details`)) : kindName}
      leading={<IconBadge {...KIND_BADGES[entry.kind]} size={36} />}
      onPress={onPress}
    />
  );
}
