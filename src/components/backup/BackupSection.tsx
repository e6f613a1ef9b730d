import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListGroup, ListRow, Section } from '@/components/ui';

import { EraseSheet } from './EraseSheet';
import { ExportSheet } from './ExportSheet';
import { ImportRow } from './ImportRow';

export function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'export' | 'erase' | null>(null);
  const [checkProgress, setCheckProgress] = useState<number | null>(null);
  // A check ends by opening a sheet, which iOS cannot present while another one is open.
  const isCheckingFile = checkProgress !== null;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title={t('backup.title')} footer={t('backup.footer')}>
      <ListGroup>
        <ListRow
          title={t('backup.export.title')}
          leading={<IconBadge icon="share" />}
          disabled={isCheckingFile}
          onPress={() => setOpenSheet('export')}
        />
        <ImportRow progress={checkProgress} onProgress={setCheckProgress} />
        <ListRow
          title={t('backup.erase.title')}
          titleColor="negative"
          leading={<IconBadge icon="delete" tone="negative" />}
          disabled={isCheckingFile}
          onPress={() => setOpenSheet('erase')}
        />
      </ListGroup>
      {openSheet === 'export' && <ExportSheet onClose={closeSheet} />}
      {openSheet === 'erase' && <EraseSheet onClose={closeSheet} />}
    </Section>
  );
}
