import type { FieldErrorCode } from '@contract/error-codes';
import * as limits from '@contract/limits';
import { useTranslation } from 'react-i18next';

const LIMIT_VALUES = {
  passwordMin: limits.PASSWORD_MIN_LENGTH,
  passwordMax: limits.PASSWORD_MAX_LENGTH,
  usernameMin: limits.USERNAME_MIN_LENGTH,
  usernameMax: limits.USERNAME_MAX_LENGTH,
  signInCodeLength: limits.SIGN_IN_CODE_LENGTH,
  pairCodeLength: limits.PAIR_CODE_LENGTH,
  noteMax: limits.NOTE_MAX_LENGTH,
  titleMax: limits.CHALLENGE_TITLE_MAX_LENGTH,
  targetMax: limits.CHALLENGE_MAX_TARGET,
  dayCountMax: limits.CHALLENGE_MAX_DURATION_DAYS,
  inviteeMax: limits.CHALLENGE_MAX_INVITEES,
};

/** Returns the `translateError` of a field that is validated by a schema of `@contract/fields`. */
export function useFieldErrorTranslator(): (errorCode: string) => string {
  const { t } = useTranslation();
  return (errorCode) =>
    t(`account.fieldErrors.${errorCode as FieldErrorCode | 'passwordRequired'}`, LIMIT_VALUES);
}
