import type { TFunction } from 'i18next';

import { countPagesRead, MUSHAF_PAGE_COUNT, type PageEntry } from '@/lib/khatma';
import { getServices } from '@/services';
import { saveEntry } from '@/stores/khatma-actions';
import { getPageEntries } from '@/stores/khatma-store';
import type { RecordDraft } from '@/stores/persistence';
import { showToast } from '@/stores/toast-store';

/** Confirms a new entry with a haptic and a toast that can undo it. */
export function confirmLoggedEntry(entry: RecordDraft<PageEntry>, t: TFunction): void {
  const isPlanComplete = countPagesRead(getPageEntries(entry.planId)) === MUSHAF_PAGE_COUNT;
  getServices().haptics.play(isPlanComplete ? 'success' : 'confirm');
  showToast({
    message: t('khatma.entry.logged', { pages: t('khatma.pageCount', { count: entry.pages }) }),
    action: { label: t('common.undo'), onPress: () => saveEntry({ ...entry, isDeleted: true }) },
  });
}

export function deleteEntryWithUndo(entry: PageEntry, t: TFunction): void {
  saveEntry({ ...entry, isDeleted: true });
  showToast({
    message: t('khatma.entry.deleted'),
    action: { label: t('common.undo'), onPress: () => saveEntry(entry) },
  });
}
