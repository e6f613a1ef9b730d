import { z } from 'zod';

import { normalizeDigits } from './digits';
import type { FieldErrorCode } from './error-codes';
import {
  CHALLENGE_MAX_INVITEES,
  CHALLENGE_MAX_TARGET,
  CHALLENGE_TITLE_MAX_LENGTH,
  NOTE_MAX_LENGTH,
  PAIR_CODE_ALPHABET,
  PAIR_CODE_LENGTH,
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
  SIGN_IN_CODE_LENGTH,
  USERNAME_MAX_LENGTH,
  USERNAME_MIN_LENGTH,
} from './limits';

const EMAIL_MAX_LENGTH = 254;
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

function createErrorOptions(code: FieldErrorCode): { error: FieldErrorCode } {
  return { error: code };
}

/** Removes what typing on an Arabic keyboard or copying from right-to-left text adds to an ASCII value. */
function normalizeIdentifier(text: string): string {
  return normalizeDigits(text.replace(DIRECTION_MARKS, '')).trim();
}

const identifierSchema = z.string().overwrite(normalizeIdentifier);
const codeSchema = identifierSchema.overwrite((text) => text.replace(/[\s-]/g, ''));

export const emailSchema = identifierSchema
  .toLowerCase()
  .pipe(
    z.email(createErrorOptions('emailInvalid')).max(EMAIL_MAX_LENGTH, createErrorOptions('emailInvalid')),
  );

export const newPasswordSchema = z
  .string()
  .min(PASSWORD_MIN_LENGTH, createErrorOptions('passwordTooShort'))
  .max(PASSWORD_MAX_LENGTH, createErrorOptions('passwordTooLong'));

export const usernameSchema = identifierSchema
  .toLowerCase()
  .overwrite((text) => text.replace(/^@/, ''))
  .regex(
    new RegExp(`^[a-z0-9_]{${USERNAME_MIN_LENGTH},${USERNAME_MAX_LENGTH}}$`),
    createErrorOptions('usernameInvalid'),
  );

export const pairCodeSchema = codeSchema
  .toUpperCase()
  .regex(
    new RegExp(`^[${PAIR_CODE_ALPHABET}]{${PAIR_CODE_LENGTH}}$`),
    createErrorOptions('codeOrUsernameInvalid'),
  );

export const codeOrUsernameSchema = identifierSchema.refine(
  (text) => pairCodeSchema.safeParse(text).success || usernameSchema.safeParse(text).success,
  createErrorOptions('codeOrUsernameInvalid'),
);

export const signInCodeSchema = codeSchema.regex(
  new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
  createErrorOptions('signInCodeInvalid'),
);

/** An empty string means no note. */
export const noteSchema = z.string().trim().max(NOTE_MAX_LENGTH, createErrorOptions('noteTooLong'));

/** A Firebase Auth uid. It has no underscore, which separates the parts of a document id. */
export const userIdSchema = z.string().regex(/^[A-Za-z0-9]{1,128}$/);

/** An id that the client generates at random, such as a UUID. */
export const randomIdSchema = z.string().regex(/^[A-Za-z0-9-]{16,64}$/);

export const timeZoneSchema = z.string().regex(/^[A-Za-z0-9_+/-]{1,64}$/);

export const challengeTitleSchema = z
  .string()
  .trim()
  .min(1, createErrorOptions('titleRequired'))
  .max(CHALLENGE_TITLE_MAX_LENGTH, createErrorOptions('titleTooLong'));

export const challengeTargetSchema = z
  .int(createErrorOptions('targetInvalid'))
  .min(1, createErrorOptions('targetInvalid'))
  .max(CHALLENGE_MAX_TARGET, createErrorOptions('targetInvalid'));

export const challengeEndDateSchema = z.iso.date(createErrorOptions('endDateInvalid'));

export const inviteeIdsSchema = z
  .array(userIdSchema)
  .min(1, createErrorOptions('inviteesRequired'))
  .max(CHALLENGE_MAX_INVITEES, createErrorOptions('tooManyInvitees'));
