import type { MessageType } from '@contract/enums';
import { noteSchema } from '@contract/fields';
import { NOTE_MAX_LENGTH } from '@contract/limits';
import { DUA_PRESET_IDS, PRESET_TEXTS, type PresetId, REMINDER_PRESET_IDS } from '@contract/presets';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RequestError } from '@/components/account/RequestError';
import { Button, FormSheet, FormTextField, ListGroup, OptionRow, Section } from '@/components/ui';
import { useFieldErrorTranslator } from '@/hooks/use-field-error';
import { useFormatter } from '@/hooks/use-formatter';
import { useRequest } from '@/hooks/use-request';
import { getServices } from '@/services';
import { sendMessage } from '@/stores/companion-messages';
import { useIsStackedLayout } from '@/theme';

const PRESET_IDS = { dua: DUA_PRESET_IDS, reminder: REMINDER_PRESET_IDS };
const formSchema = z.object({ note: noteSchema });

type MessageSheetProps = { type: MessageType; recipientId: string; onClose: () => void };

export function MessageSheet({ type, recipientId, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const translateError = useFieldErrorTranslator();
  const isStacked = useIsStackedLayout();
  const request = useRequest();
  const [messageId] = useState(() => getServices().system.createId());
  const [presetId, setPresetId] = useState<PresetId>(PRESET_IDS[type][0]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
  });
  const hasUnsavedText = useWatch({ control, name: 'note' }).trim() !== '';
  const submitForm = handleSubmit(({ note }) =>
    request.run(() => sendMessage({ messageId, recipientId, presetId, note }).then(onClose)),
  );

  // With large text the field scrolls, because a pinned one would leave no height for the presets.
  const noteField = (
    <FormTextField
      control={control}
      name="note"
      label={t('companions.send.note')}
      lengthLimit={NOTE_MAX_LENGTH}
      translateError={translateError}
    />
  );

  return (
    <FormSheet
      title={t(`companions.send.${type}`)}
      hasUnsavedText={hasUnsavedText}
      onClose={onClose}
      footer={
        <>
          {!isStacked && noteField}
          <RequestError error={request.error} />
          <Button label={t('companions.send.action')} isBusy={request.isBusy} onPress={submitForm} />
        </>
      }
    >
      <Section footer={t('companions.send.presetsFooter')}>
        <ListGroup role="radiogroup" aria-label={t('companions.send.presets')}>
          {PRESET_IDS[type].map((id) => (
            <OptionRow
              key={id}
              title={PRESET_TEXTS[id][language]}
              isSelected={id === presetId}
              onPress={() => setPresetId(id)}
            />
          ))}
        </ListGroup>
      </Section>
      {isStacked && noteField}
    </FormSheet>
  );
}
