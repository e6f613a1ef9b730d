import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import { Button, FormTextField, Notice, Screen, Section } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/use-formatter';
import {
  MAX_REFLECTION_LENGTH,
  REFLECTION_NAMES,
  type Reflections,
  reviewFormSchema,
  type TextError,
  type WeeklyReview,
} from '@/lib/muhasaba';
import { addDays, DAYS_PER_WEEK, getWeekEnd, type LocalDate } from '@/lib/time';
import { getServices } from '@/services';
import { saveWeeklyReview } from '@/stores/muhasaba-store';
import { deleteReviewDraft, saveReviewDraft } from '@/stores/review-draft-store';
import { showToast } from '@/stores/toast-store';

import { WeekHeading } from './WeekHeading';
import { WeekTotals } from './WeekTotals';

type ReviewFormProps = { weekStart: LocalDate; review?: WeeklyReview; draft?: Reflections };

function getReflections(review: WeeklyReview | undefined): Reflections {
  return { q1: review?.q1 ?? '', q2: review?.q2 ?? '', q3: review?.q3 ?? '' };
}

/** The editable review. Every change is stored as a draft until it is saved. */
export function ReviewForm({ weekStart, review, draft }: ReviewFormProps): ReactNode {
  const { t, formatDate } = useFormatter();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, handleSubmit, subscribe, formState } = useForm<Reflections>({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: draft ?? getReflections(review),
  });
  const lastEditableDate = formatDate(getWeekEnd(addDays(weekStart, DAYS_PER_WEEK)));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          shallow(values, getReflections(review))
            ? deleteReviewDraft(weekStart)
            : saveReviewDraft(weekStart, values),
      }),
    [subscribe, weekStart, review],
  );

  const submitReview = handleSubmit(async (reflections) => {
    const isStored = await saveWeeklyReview(weekStart, reflections);
    setHasSaveFailed(!isStored);
    if (!isStored) return;
    getServices().haptics.play('confirm');
    showToast({ message: t('muhasaba.review.saved') });
    navigateBack();
  });

  return (
    <Screen
      title={t('muhasaba.review.title')}
      footer={
        <>
          {hasSaveFailed && <Notice tone="negative" message={t('muhasaba.review.saveFailed')} />}
          <Button label={t('common.save')} isBusy={formState.isSubmitting} onPress={submitReview} />
        </>
      }
    >
      <WeekHeading
        weekStart={weekStart}
        caption={t('muhasaba.review.editableUntil', { date: lastEditableDate })}
      />
      <WeekTotals weekStart={weekStart} />
      <Section title={t('muhasaba.review.reflections')} footer={t('muhasaba.review.draftKept')}>
        {REFLECTION_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`muhasaba.review.questions.${name}`)}
            multiline
            lengthLimit={MAX_REFLECTION_LENGTH}
            translateError={(code) =>
              t(`muhasaba.errors.${code as TextError}`, { limit: MAX_REFLECTION_LENGTH })
            }
          />
        ))}
      </Section>
    </Screen>
  );
}
