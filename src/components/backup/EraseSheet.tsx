import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { eraseLocalData } from '@/stores/backup/erase-local-data';

export function EraseSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');

  // On success the app returns to onboarding, which unmounts this sheet.
  async function confirmErasure(): Promise<void> {
    setStatus('erasing');
    if (!(await eraseLocalData())) setStatus('failed');
  }

  return (
    <ConfirmSheet
      title={t('backup.erase.title')}
      message={t('backup.erase.message')}
      confirmLabel={t('backup.erase.action')}
      isBusy={status === 'erasing'}
      error={status === 'failed' ? t('backup.erase.failure') : undefined}
      onConfirm={confirmErasure}
      onClose={onClose}
    />
  );
}
