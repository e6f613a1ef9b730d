import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, Notice, Sheet, SwitchRow } from '@/components/ui';
import { exportBackup, type ExportFailure } from '@/stores/backup/export-backup';

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [includesMuhasaba, setIncludesMuhasaba] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<ExportFailure | null>(null);

  async function shareBackup(): Promise<void> {
    setIsBusy(true);
    const exportFailure = await exportBackup({ includesMuhasaba });
    setIsBusy(false);
    setFailure(exportFailure);
    if (!exportFailure) onClose();
  }

  return (
    <Sheet
      title={t('backup.export.title')}
      onClose={onClose}
      footer={<Button label={t('backup.export.action')} icon="share" isBusy={isBusy} onPress={shareBackup} />}
    >
      {failure && <Notice tone="negative" message={t(`backup.export.failures.${failure}`)} />}
      <Notice icon="archive" message={t('backup.export.message')} />
      <ListGroup>
        <SwitchRow
          title={t('backup.export.includeMuhasaba')}
          subtitle={t('backup.export.includeMuhasabaHint')}
          isOn={includesMuhasaba}
          onChange={setIncludesMuhasaba}
        />
      </ListGroup>
    </Sheet>
  );
}
