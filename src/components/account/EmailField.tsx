import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IdentifierField, type IdentifierFieldProps } from './IdentifierField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<IdentifierFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return <IdentifierField label={t('account.email')} inputMode="email" autoComplete="email" {...props} />;
}
