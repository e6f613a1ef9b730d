import { formatMessageTitle, PRESET_TEXTS } from '@contract/presets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge, Tag, Text } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFormatter } from '@/hooks/use-formatter';
import { useSavedLocation } from '@/hooks/use-saved-location';
import { isolateDirection } from '@/i18n/bidi';
import { getLocalDate } from '@/lib/time';
import type { Message } from '@/services/companions/companions-types';
import { selectCompanion, useSnapshotStore } from '@/stores/companions-snapshot-store';
import { SPACING, useIsStackedLayout } from '@/theme';

export function MessageRow({ message, isNew }: { message: Message; isNew: boolean }): ReactNode {
  const { senderId, type, presetId, note, sentAt } = message;
  const { t } = useTranslation();
  const { language, formatTime, formatRelativeDate } = useFormatter();
  const date = formatRelativeDate(getLocalDate(sentAt, useSavedLocation().tz), useToday());
  const username = useSnapshotStore((snapshot) => selectCompanion(snapshot, senderId)?.username);
  const isStacked = useIsStackedLayout();
  const isDua = type === 'dua';

  return (
    <View accessible style={styles.row}>
      {!isStacked && <IconBadge icon={isDua ? 'heart' : 'alert'} tone={isDua ? 'success' : 'primary'} />}
      <View style={styles.body}>
        <Text variant="label">
          {username ? formatMessageTitle(type, username, language) : t(`companions.messages.types.${type}`)}
        </Text>
        <Text variant="reading">{PRESET_TEXTS[presetId][language]}</Text>
        {note !== '' && <Text>{isolateDirection(note)}</Text>}
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary">
            {t('common.joined', { first: date, second: formatTime(sentAt) })}
          </Text>
          {isNew && <Tag label={t('companions.messages.new')} tone="current" />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  body: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
