import { initializeApp } from 'firebase-admin/app';
import type { HttpsFunction } from 'firebase-functions/https';

import type { CallableName } from '../../contract/callables';
import { createProfile } from './accounts/create-profile';
import { deleteAccount } from './accounts/delete-account';
import { requestSignInCode, verifySignInCode } from './accounts/sign-in-code';
import { createChallenge } from './challenges/create-challenge';
import { joinChallenge, leaveChallenge } from './challenges/membership';
import { reportChallengeCount } from './challenges/progress';
import { removeCompanionship } from './companionships/remove-companionship';
import { requestCompanionship } from './companionships/request-companionship';
import { sendReminder } from './messages/send-reminder';
import type { MailSender, PushSender } from './senders/senders';
import { defineCallable, definePublicCallable } from './common/define-callable';
import { defineTriggers, type Triggers } from './triggers';

interface Dependencies {
  pushSender: PushSender;
  mailSender: MailSender;
  /** Returns the HMAC key of sign-in codes. A secret can be read only while a request is handled. */
  getSignInCodeKey(): string;
}

/** Returns every Cloud Function by its deployed name. An entry point calls it once and exports the result. */
export function createFunctions({
  pushSender,
  mailSender,
  getSignInCodeKey,
}: Dependencies): Record<CallableName, HttpsFunction> & Triggers {
  initializeApp();
  return {
    getCapabilities: definePublicCallable('getCapabilities', async () => ({
      isCodeSignInAvailable: mailSender.isConfigured(),
      isPushAvailable: pushSender.isConfigured(),
    })),
    requestSignInCode: definePublicCallable('requestSignInCode', (request) =>
      requestSignInCode(request, getSignInCodeKey(), mailSender),
    ),
    verifySignInCode: definePublicCallable('verifySignInCode', (request) =>
      verifySignInCode(request, getSignInCodeKey()),
    ),
    createProfile: defineCallable('createProfile', createProfile),
    deleteAccount: defineCallable('deleteAccount', deleteAccount),
    requestCompanionship: defineCallable('requestCompanionship', requestCompanionship),
    removeCompanionship: defineCallable('removeCompanionship', removeCompanionship),
    sendReminder: defineCallable('sendReminder', sendReminder),
    createChallenge: defineCallable('createChallenge', createChallenge),
    joinChallenge: defineCallable('joinChallenge', joinChallenge),
    leaveChallenge: defineCallable('leaveChallenge', leaveChallenge),
    reportChallengeCount: defineCallable('reportChallengeCount', reportChallengeCount),
    ...defineTriggers(pushSender),
  };
}
