import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DiscardSheet, FormTextField, Sheet } from '@/components/ui';
import { createTextFormSchema, type TextError, type TextForm } from '@/lib/muhasaba';

type TextEditorSheetProps = {
  title: string;
  label: string;
  initialText: string;
  maxLength: number;
  isOptional?: boolean;
  /** Offered while the field is empty. */
  suggestion?: { label: string; text: string };
  /** Receives the trimmed text. The sheet closes afterwards. */
  onSave: (text: string) => void;
  onClose: () => void;
};

/** Edits one text, and asks before closing or a navigation discards a change. */
export function TextEditorSheet({
  title,
  label,
  initialText,
  maxLength,
  isOptional = false,
  suggestion,
  onSave,
  onClose,
}: TextEditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const [discardRequest, setDiscardRequest] = useState<{ repeat?: () => void } | null>(null);
  const { control, handleSubmit, setValue } = useForm<TextForm>({
    resolver: zodResolver(createTextFormSchema(maxLength, isOptional)),
    defaultValues: { text: initialText },
  });
  const currentText = useWatch({ control, name: 'text' });
  const hasChanges = currentText !== initialText;
  const disablePrevention = usePreventRemove(hasChanges, setDiscardRequest);

  const submitText = handleSubmit(({ text }) => {
    disablePrevention();
    onSave(text);
    onClose();
  });

  function discardText(): void {
    onClose();
    discardRequest?.repeat?.();
  }

  return (
    <Sheet
      title={title}
      onClose={() => (hasChanges ? setDiscardRequest({}) : onClose())}
      footer={<Button label={t('common.save')} onPress={submitText} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={label}
        multiline
        autoFocus
        lengthLimit={maxLength}
        translateError={(code) => t(`muhasaba.errors.${code as TextError}`, { limit: maxLength })}
      />
      {suggestion && currentText.trim() === '' && (
        <Button
          label={suggestion.label}
          variant="tonal"
          isCompact
          onPress={() => setValue('text', suggestion.text, { shouldValidate: true })}
        />
      )}
      {discardRequest && <DiscardSheet onDiscard={discardText} onClose={() => setDiscardRequest(null)} />}
    </Sheet>
  );
}
