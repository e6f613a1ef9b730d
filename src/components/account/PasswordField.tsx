import { PASSWORD_MIN_LENGTH } from '@contract/limits';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

import { IdentifierField, type IdentifierFieldProps } from './IdentifierField';

type PasswordFieldProps<Values extends FieldValues, Output> = IdentifierFieldProps<Values, Output> & {
  isNew: boolean;
};

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: PasswordFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <IdentifierField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('account.passwordHint', { min: PASSWORD_MIN_LENGTH }) : undefined}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'visibilityOff' : 'visibility'}
          label={t(isVisible ? 'account.hidePassword' : 'account.showPassword')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
