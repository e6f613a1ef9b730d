import { z } from 'zod';

import { CHALLENGE_TEMPLATES, LANGUAGES, VISIBILITIES } from './enums';
import {
  challengeEndDateSchema,
  challengeTargetSchema,
  challengeTitleSchema,
  codeOrUsernameSchema,
  emailSchema,
  inviteeIdsSchema,
  noteSchema,
  randomIdSchema,
  signInCodeSchema,
  timeZoneSchema,
  userIdSchema,
  usernameSchema,
} from './fields';
import { CHALLENGE_MAX_TARGET } from './limits';
import { REMINDER_PRESET_IDS } from './presets';

/** The request of each callable function. The client and the server both parse it. */
export const REQUEST_SCHEMAS = {
  getCapabilities: z.strictObject({}),
  requestSignInCode: z.strictObject({ email: emailSchema, language: z.enum(LANGUAGES) }),
  verifySignInCode: z.strictObject({ email: emailSchema, code: signInCodeSchema }),
  createProfile: z.strictObject({
    username: usernameSchema,
    visibility: z.enum(VISIBILITIES).default('none'),
    language: z.enum(LANGUAGES),
    timeZone: timeZoneSchema,
  }),
  deleteAccount: z.strictObject({}),
  requestCompanionship: z.strictObject({ codeOrUsername: codeOrUsernameSchema }),
  removeCompanionship: z.strictObject({ companionId: userIdSchema }),
  sendReminder: z.strictObject({
    messageId: randomIdSchema,
    recipientId: userIdSchema,
    presetId: z.enum(REMINDER_PRESET_IDS),
    note: noteSchema.default(''),
  }),
  createChallenge: z.strictObject({
    challengeId: randomIdSchema,
    template: z.enum(CHALLENGE_TEMPLATES),
    title: challengeTitleSchema,
    target: challengeTargetSchema,
    endDate: challengeEndDateSchema,
    inviteeIds: inviteeIdsSchema,
  }),
  joinChallenge: z.strictObject({ challengeId: randomIdSchema }),
  leaveChallenge: z.strictObject({ challengeId: randomIdSchema }),
  reportChallengeCount: z.strictObject({
    challengeId: randomIdSchema,
    installationId: randomIdSchema,
    count: z.int().min(0).max(CHALLENGE_MAX_TARGET),
  }),
};

export type CallableName = keyof typeof REQUEST_SCHEMAS;
export type CallableInput<Name extends CallableName> = z.input<(typeof REQUEST_SCHEMAS)[Name]>;
export type CallableRequest<Name extends CallableName> = z.output<(typeof REQUEST_SCHEMAS)[Name]>;

/** The optional services that the operator has configured. */
export interface Capabilities {
  isCodeSignInAvailable: boolean;
  isPushAvailable: boolean;
}

export interface CompanionRequestResult {
  companionId: string;
  username: string;
  /** `accepted` when the other user had already sent a request. */
  state: 'pending' | 'accepted';
}

interface ResponseByName {
  getCapabilities: Capabilities;
  verifySignInCode: { customToken: string; wasPasswordReplaced: boolean };
  requestCompanionship: CompanionRequestResult;
  sendReminder: { remainingCount: number };
}

export type CallableResponse<Name extends CallableName> = Name extends keyof ResponseByName
  ? ResponseByName[Name]
  : void;
