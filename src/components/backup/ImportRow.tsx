import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, IconBadge, ListRow, Notice, Sheet } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { isolateDirection } from '@/i18n/bidi';
import { MAX_BACKUP_MEGABYTES, type BackupResult } from '@/lib/backup';
import { pickBackup } from '@/stores/backup/import-backup';
import { useTheme } from '@/theme';

import { ImportSheet } from './ImportSheet';

type ImportRowProps = {
  /** The checked fraction of the file. Null while idle, and 0 while the file picker is open. */
  progress: number | null;
  onProgress: (progress: number | null) => void;
};

export function ImportRow({ progress, onProgress }: ImportRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const isBusy = progress !== null;
  const [result, setResult] = useState<BackupResult | null>(null);
  const closeResult = (): void => setResult(null);

  async function chooseFile(): Promise<void> {
    if (isBusy) return;
    onProgress(0);
    setResult(await pickBackup(onProgress));
    onProgress(null);
  }

  return (
    <>
      <ListRow
        title={t('backup.import.title')}
        value={progress ? formatPercent(progress) : undefined}
        leading={<IconBadge icon="download" />}
        trailing={
          isBusy && <ActivityIndicator aria-label={t('backup.import.checking')} color={colors.primary} />
        }
        hasChevron={!isBusy}
        onPress={() => void chooseFile()}
      />
      {result && 'backup' in result && <ImportSheet backup={result.backup} onClose={closeResult} />}
      {result && 'error' in result && (
        <Sheet
          title={t('backup.import.title')}
          onClose={closeResult}
          footer={<Button label={t('storage.acknowledge')} variant="tonal" onPress={closeResult} />}
        >
          <Notice
            tone="negative"
            title={t('backup.import.unchanged')}
            message={t(`backup.import.errors.${result.error.cause}`, {
              maxMegabytes: MAX_BACKUP_MEGABYTES,
              path: 'path' in result.error ? isolateDirection(result.error.path) : '',
            })}
          />
        </Sheet>
      )}
    </>
  );
}
