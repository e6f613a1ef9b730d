import type { ChallengeTemplate } from '@contract/enums';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RequestError } from '@/components/account/RequestError';
import { Button, DiscardSheet, Screen } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFieldErrorTranslator } from '@/hooks/use-field-error';
import { useFormatter } from '@/hooks/use-formatter';
import { useRequest } from '@/hooks/use-request';
import type { Formatter } from '@/i18n/formatter';
import { calculateChallengeEndDate, challengeFormSchema, type ChallengeFormValues } from '@/lib/companions';
import { getServices } from '@/services';
import { callBackend } from '@/stores/backend-requests';

import { ChallengeFields } from './ChallengeFields';

const TEMPLATE_DEFAULTS = {
  fajrJamaah: { target: 40, dayCount: 40 },
  istighfar: { target: 1000, dayCount: 7 },
  custom: { target: 100, dayCount: 30 },
};

function getDefaultValues(template: ChallengeTemplate, { t, formatNumber }: Formatter): ChallengeFormValues {
  const { target, dayCount } = TEMPLATE_DEFAULTS[template];
  const title = template === 'custom' ? '' : t(`challenges.templates.${template}.title`);
  return { template, title, target: formatNumber(target), dayCount: formatNumber(dayCount), inviteeIds: [] };
}

export function ChallengeForm(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const translateError = useFieldErrorTranslator();
  const today = useToday();
  const request = useRequest();
  // One id for all attempts, so that a retry after a timeout creates no second challenge.
  const [challengeId] = useState(() => getServices().system.createId());
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(challengeFormSchema),
    defaultValues: getDefaultValues('fajrJamaah', formatter),
  });
  const { errors, isDirty } = useFormState({ control });
  const disablePrevention = usePreventRemove(isDirty, setBlockedNavigation);
  const inviteesError = errors.inviteeIds?.message;

  const submitForm = handleSubmit(({ dayCount, ...details }) =>
    request.run(async () => {
      const endDate = calculateChallengeEndDate(today, dayCount);
      await callBackend((backend) => backend.createChallenge({ ...details, challengeId, endDate }));
      reset();
      disablePrevention();
      router.dismissTo('/challenges');
    }),
  );

  return (
    <Screen
      title={t('challenges.new')}
      footer={
        <>
          <RequestError error={inviteesError ? translateError(inviteesError) : request.error} />
          <Button label={t('challenges.form.create')} isBusy={request.isBusy} onPress={submitForm} />
        </>
      }
    >
      <ChallengeFields
        control={control}
        onSelectTemplate={(template) =>
          reset(getDefaultValues(template, formatter), { keepDirtyValues: true })
        }
      />
      {blockedNavigation && (
        <DiscardSheet
          onDiscard={() => {
            reset();
            blockedNavigation.repeat();
          }}
          onClose={() => setBlockedNavigation(null)}
        />
      )}
    </Screen>
  );
}
