import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Notice, SegmentedControl } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import {
  createPageInputSchema,
  type EntryLimits,
  MUSHAF_PAGE_COUNT,
  type PageInputError,
  type PageInputMode,
} from '@/lib/khatma';

import { PlanFormSheet } from './PlanFormSheet';
import { formatPageRange } from './format-ranges';

type EntrySheetProps = {
  title: string;
  limits: EntryLimits;
  /** The page count of the entry being edited. */
  savedPageCount?: number;
  notice?: string;
  onSave: (pageCount: number) => void;
  onDelete?: () => void;
  onClose: () => void;
};

const INPUT_MODES: PageInputMode[] = ['count', 'endPage'];
const EXAMPLE_PAGE_COUNT = 20;

/** The form for a new or an existing entry, by page count or by end page. */
export function EntrySheet(props: EntrySheetProps): ReactNode {
  const { title, limits, savedPageCount, notice, onSave, onDelete, onClose } = props;
  const { previousPage, maxPageCount } = limits;
  const formatter = useFormatter();
  const { t, formatNumber } = formatter;
  const [mode, setMode] = useState<PageInputMode>('count');

  function getSavedText(inputMode: PageInputMode): string {
    if (savedPageCount === undefined) return '';
    return formatNumber(inputMode === 'count' ? savedPageCount : previousPage + savedPageCount);
  }

  const schema = createPageInputSchema(mode, limits);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ pages: schema })),
    defaultValues: { pages: getSavedText('count') },
  });
  const text = useWatch({ control, name: 'pages' });
  const hasUnsavedText = text !== getSavedText(mode);
  const submitForm = handleSubmit(({ pages }) => {
    onSave(pages);
    onClose();
  });

  function changeMode(nextMode: PageInputMode): void {
    reset({ pages: hasUnsavedText ? text : getSavedText(nextMode) });
    setMode(nextMode);
  }

  function formatHint(): string | undefined {
    const pageCount = schema.safeParse(text).data;
    if (previousPage + (pageCount ?? 1) > MUSHAF_PAGE_COUNT) return undefined;
    if (pageCount === undefined) return t('khatma.entry.startHint', { page: previousPage + 1 });
    return t('khatma.entry.rangeHint', {
      pages: t('khatma.pageCount', { count: pageCount }),
      range: formatPageRange(previousPage + 1, previousPage + pageCount, formatter),
    });
  }

  return (
    <PlanFormSheet
      title={title}
      hasUnsavedText={hasUnsavedText}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} onPress={submitForm} />
          {onDelete && <Button label={t('common.delete')} variant="destructive" onPress={onDelete} />}
        </>
      }
    >
      <SegmentedControl
        label={t('khatma.entry.modeLabel')}
        options={INPUT_MODES.map((value) => ({ value, label: t(`khatma.entry.modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      <FormTextField
        control={control}
        name="pages"
        label={t(`khatma.entry.labels.${mode}`)}
        hint={formatHint()}
        inputMode="numeric"
        autoFocus={savedPageCount === undefined}
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
        translateError={(error) =>
          t(`khatma.entry.errors.${error as PageInputError}`, {
            example: EXAMPLE_PAGE_COUNT,
            total: MUSHAF_PAGE_COUNT,
            page: previousPage,
            pages: t('khatma.pageCount', { count: maxPageCount }),
          })
        }
      />
      {notice !== undefined && <Notice tone="neutral" message={notice} />}
    </PlanFormSheet>
  );
}
