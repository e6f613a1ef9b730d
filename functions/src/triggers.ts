import type { CloudFunction } from 'firebase-functions/core';
import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';

import type { MessageDocument, ProfileDocument } from '../../contract/documents';
import { purgeAccount } from './accounts/delete-account';
import { clearDuplicatePushTokens } from './accounts/push-tokens';
import { recountFajrProgress } from './challenges/progress';
import { copyTimeZones, copyUserTimeZone } from './companionships/time-zones';
import { sendMessagePush } from './messages/send-message-push';
import type { PushSender } from './senders/senders';
import { deleteDisallowedSharedPrayers } from './sharing/delete-disallowed-shared-prayers';

export type Triggers = Record<string, Pick<CloudFunction<never>, '__endpoint'>>;

function defineProfileTrigger(
  field: keyof ProfileDocument,
  handleChange: (userId: string) => Promise<void>,
): Triggers[string] {
  return onDocumentUpdated({ document: 'profiles/{userId}', retry: true }, async ({ params, data }) => {
    if (data?.before.get(field) !== data?.after.get(field)) await handleChange(params.userId);
  });
}

/**
 * Events arrive at least once and in any order. Each retried handler therefore reads the current
 * documents instead of the event's. A push is not retried, since a delayed reminder is outdated.
 */
export function defineTriggers(pushSender: PushSender): Triggers {
  return {
    sendMessagePush: onDocumentCreated('messages/{messageId}', async ({ params, data }) => {
      if (data) await sendMessagePush(params.messageId, data.data() as MessageDocument, pushSender);
    }),

    deleteDisallowedSharedPrayers: defineProfileTrigger('visibility', deleteDisallowedSharedPrayers),
    copyChangedTimeZone: defineProfileTrigger('timeZone', copyUserTimeZone),
    clearDuplicatePushTokens: defineProfileTrigger('pushToken', clearDuplicatePushTokens),

    copyTimeZonesOnAcceptance: onDocumentUpdated(
      { document: 'companionships/{companionshipId}', retry: true },
      async ({ params, data }) => {
        if (data?.before.get('state') === 'accepted' || data?.after.get('state') !== 'accepted') return;
        await copyTimeZones(params.companionshipId);
      },
    ),

    recountFajrProgress: onDocumentWritten(
      { document: 'sharedPrayers/{rowId}', retry: true },
      async ({ data }) => {
        const countedRow = [data?.before.data(), data?.after.data()].find(
          (row) => row?.prayer === 'fajr' && row.status === 'mosque',
        );
        if (countedRow) await recountFajrProgress(countedRow.userId, countedRow.date);
      },
    ),

    purgeAccount: onDocumentCreated({ document: 'deletions/{userId}', retry: true }, ({ params }) =>
      purgeAccount(params.userId),
    ),
  };
}
