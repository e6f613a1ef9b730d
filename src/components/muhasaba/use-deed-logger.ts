import { router } from 'expo-router';
import { useRef } from 'react';

import type { Deed, DeedKind } from '@/content/deeds';
import { useFormatter } from '@/hooks/use-formatter';
import type { LocalDate } from '@/lib/time';
import { getServices } from '@/services';
import { addDeedEntry, deleteDeedEntry } from '@/stores/muhasaba-store';
import { showToast } from '@/stores/toast-store';

type DeedLogger = { logDeed: (deed: Deed) => void; logText: (text: string) => void };

/** Returns actions that add one entry, offer to undo it and return to the tab. */
export function useDeedLogger(kind: DeedKind, date: LocalDate): DeedLogger {
  const { t, language } = useFormatter();
  // The screen still receives presses during its exit transition.
  const hasLoggedRef = useRef(false);

  function logEntry(catalogId: string | null, text: string, message: string): void {
    if (hasLoggedRef.current) return;
    hasLoggedRef.current = true;
    const entry = addDeedEntry({ date, kind, catalogId, text });
    getServices().haptics.play('confirm');
    showToast({ message, action: { label: t('common.undo'), onPress: () => deleteDeedEntry(entry) } });
    router.dismissTo('/muhasaba');
  }

  return {
    logDeed: (deed) => logEntry(deed.id, '', t('muhasaba.log.added', { title: deed.title[language] })),
    logText: (text) => logEntry(null, text, t('muhasaba.log.addedText')),
  };
}
