import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { MailSender, PushSender } from '../../functions/src/senders/senders';

/** Each emulated function has its own process, so sent items are kept in Firestore instead of in memory. */
async function recordItem(
  item: { channel: 'mail' | 'push'; to: string } & Record<string, unknown>,
): Promise<void> {
  await getFirestore()
    .collection('devOutbox')
    .add({ ...item, sentAt: Date.now() });
  logger.info(`devOutbox ${JSON.stringify(item)}`);
}

export const fakePushSender: PushSender = {
  isConfigured: () => true,
  send: (token, title, body, data) => recordItem({ channel: 'push', to: token, title, body, data }),
};

export const fakeMailSender: MailSender = {
  isConfigured: () => true,
  send: (mail) => recordItem({ channel: 'mail', ...mail }),
};
