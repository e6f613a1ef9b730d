import { CHALLENGE_TEMPLATES, type ChallengeTemplate } from '@contract/enums';
import { CHALLENGE_TITLE_MAX_LENGTH } from '@contract/limits';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EqualColumns, FormTextField, IconBadge, ListGroup, OptionRow, Section } from '@/components/ui';
import { useToday } from '@/hooks/use-clock';
import { useFieldErrorTranslator } from '@/hooks/use-field-error';
import { useFormatter } from '@/hooks/use-formatter';
import {
  challengeDayCountSchema,
  calculateChallengeEndDate,
  type ChallengeDraft,
  type ChallengeFormValues,
} from '@/lib/companions';

import { TEMPLATE_ICONS } from './challenge-icons';
import { InviteePicker } from './InviteePicker';

type ChallengeFieldsProps = {
  control: Control<ChallengeFormValues, unknown, ChallengeDraft>;
  onSelectTemplate: (template: ChallengeTemplate) => void;
};

export function ChallengeFields({ control, onSelectTemplate }: ChallengeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const fieldProps = { control, translateError: useFieldErrorTranslator() };
  const [selectedTemplate, dayCountText] = useWatch({ control, name: ['template', 'dayCount'] });
  const { field: inviteesField } = useController({ control, name: 'inviteeIds' });
  const dayCount = challengeDayCountSchema.safeParse(dayCountText).data;
  const endDate = dayCount === undefined ? undefined : calculateChallengeEndDate(today, dayCount);

  return (
    <>
      <Section title={t('challenges.form.template')}>
        <ListGroup role="radiogroup" aria-label={t('challenges.form.template')}>
          {CHALLENGE_TEMPLATES.map((template) => (
            <OptionRow
              key={template}
              leading={<IconBadge icon={TEMPLATE_ICONS[template]} />}
              title={t(`challenges.templates.${template}.name`)}
              subtitle={t(`challenges.templates.${template}.description`)}
              isSelected={template === selectedTemplate}
              onPress={() => onSelectTemplate(template)}
            />
          ))}
        </ListGroup>
      </Section>
      <FormTextField
        {...fieldProps}
        name="title"
        label={t('challenges.form.title')}
        lengthLimit={CHALLENGE_TITLE_MAX_LENGTH}
      />
      <EqualColumns>
        <FormTextField
          {...fieldProps}
          name="target"
          label={t('challenges.form.target')}
          hint={t('challenges.form.targetHint')}
          inputMode="numeric"
        />
        <FormTextField
          {...fieldProps}
          name="dayCount"
          label={t('challenges.form.dayCount')}
          hint={endDate && t('challenges.endsOn', { date: formatDate(endDate, 'full') })}
          inputMode="numeric"
        />
      </EqualColumns>
      <InviteePicker inviteeIds={inviteesField.value} onChange={inviteesField.onChange} />
    </>
  );
}
