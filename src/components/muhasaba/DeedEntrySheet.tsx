import { useState, type ReactNode } from 'react';

import { Button, Card, EqualColumns, Sheet } from '@/components/ui';
import { findDeed } from '@/content/deeds';
import { useFormatter } from '@/hooks/use-formatter';
import { MAX_DEED_TEXT_LENGTH, type DeedEntry } from '@/lib/muhasaba';
import { deedEntryStore, deleteDeedEntry } from '@/stores/muhasaba-store';
import { showToast } from '@/stores/toast-store';

import { DeedDetails } from './DeedDetails';
import { TextEditorSheet } from './TextEditorSheet';
import { UserText } from './UserText';

type DeedEntrySheetProps = { entry: DeedEntry; onClose: () => void };

/** Shows, edits and deletes an entry. The text of a catalogue entry is an optional note. */
export function DeedEntrySheet({ entry, onClose }: DeedEntrySheetProps): ReactNode {
  const { t, language } = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const deed = findDeed(entry.catalogId);
  const title = deed?.title[language] ?? t(`muhasaba.${entry.kind}.name`);
  const noteAction = t(entry.text === '' ? 'muhasaba.log.addNote' : 'muhasaba.log.editNote');

  function deleteEntry(): void {
    deleteDeedEntry(entry);
    onClose();
    showToast({
      message: t('muhasaba.log.deleted'),
      action: { label: t('common.undo'), onPress: () => deedEntryStore.save(entry) },
    });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <EqualColumns minWindowWidth={360}>
          <Button
            label={deed ? noteAction : t('common.edit')}
            icon="edit"
            variant="tonal"
            onPress={() => setIsEditing(true)}
          />
          <Button label={t('common.delete')} icon="delete" variant="destructive" onPress={deleteEntry} />
        </EqualColumns>
      }
    >
      {entry.text !== '' && (
        <Card>
          <UserText text={entry.text} />
        </Card>
      )}
      {deed && <DeedDetails deed={deed} />}
      {isEditing && (
        <TextEditorSheet
          title={title}
          label={t(deed ? 'muhasaba.log.note' : 'muhasaba.log.whatHappened')}
          initialText={entry.text}
          maxLength={MAX_DEED_TEXT_LENGTH}
          isOptional={deed !== undefined}
          onSave={(text) => deedEntryStore.save({ ...entry, text })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Sheet>
  );
}
