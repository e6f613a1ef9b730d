import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useKhatmaPlans } from '@/hooks/use-khatma-plans';
import { findActivePlan, getMaxEntryPageCount, type PageEntry, type PositionedEntry } from '@/lib/khatma';
import { getServices } from '@/services';
import { saveEntry } from '@/stores/khatma-actions';

import { deleteEntryWithUndo } from './entry-feedback';
import { EntrySheet } from './EntrySheet';

type EditEntrySheetProps = PositionedEntry & { planEntries: readonly PageEntry[]; onClose: () => void };

export function EditEntrySheet({
  entry,
  previousPage,
  planEntries,
  onClose,
}: EditEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { plans } = useKhatmaPlans();
  const isPlanCompleted = plans.some(({ id, state }) => id === entry.planId && state === 'completed');
  const completedPlanNotice = t(findActivePlan(plans) ? 'khatma.entry.staysClosed' : 'khatma.entry.reopens');

  return (
    <EntrySheet
      title={t('khatma.entry.editTitle')}
      limits={{ previousPage, maxPageCount: getMaxEntryPageCount(planEntries, entry) }}
      savedPageCount={entry.pages}
      notice={isPlanCompleted ? completedPlanNotice : undefined}
      onSave={(pages) => {
        saveEntry({ ...entry, pages });
        getServices().haptics.play('confirm');
      }}
      onDelete={() => {
        deleteEntryWithUndo(entry, t);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
