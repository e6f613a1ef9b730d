import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, Notice, Section, Sheet } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { useSavedLocation } from '@/hooks/use-saved-location';
import { RECORD_SECTION_NAMES, type Backup } from '@/lib/backup';
import { getLocalDate } from '@/lib/time';
import { importBackup, type ImportFailure } from '@/stores/backup/import-backup';
import { getFormatter } from '@/stores/formatter';
import { showToast } from '@/stores/toast-store';

import { MergeProgress } from './MergeProgress';

/** Shows what a valid backup holds, and merges it on confirmation. */
export function ImportSheet({ backup, onClose }: { backup: Backup; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const exportDate = getLocalDate(backup.exportedAt, useSavedLocation().tz);
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<ImportFailure | null>(null);

  async function mergeBackup(): Promise<void> {
    setProgress(0);
    const importFailure = await importBackup(backup, setProgress).finally(() => setProgress(null));
    setFailure(importFailure);
    if (importFailure) return;
    onClose();
    // The imported settings may have changed the language.
    showToast({ message: getFormatter().t('backup.import.done') });
  }

  // The sheet stays open during a merge, so that the data cannot be erased or exported halfway through it.
  function closeIfIdle(): void {
    if (progress === null) onClose();
  }

  return (
    <Sheet
      title={t('backup.import.exportedOn', { date: formatDate(exportDate, 'full') })}
      onClose={closeIfIdle}
      footer={
        <>
          {failure && <Notice tone="negative" message={t(`backup.import.failures.${failure}`)} />}
          {progress === null ? (
            <Button label={t('backup.import.action')} onPress={() => void mergeBackup()} />
          ) : (
            <MergeProgress progress={progress} />
          )}
        </>
      }
    >
      <Section footer={t('backup.import.note')}>
        <ListGroup>
          {RECORD_SECTION_NAMES.map((name) => {
            const recordCount = backup[name].filter((record) => !record.isDeleted).length;
            return (
              <ListRow
                key={name}
                title={t(`backup.import.sections.${name}`)}
                // The Arabic-Indic zero is a dot, which looks like a blank cell.
                value={recordCount > 0 ? formatNumber(recordCount) : t('backup.import.noRecords')}
              />
            );
          })}
        </ListGroup>
      </Section>
    </Sheet>
  );
}
