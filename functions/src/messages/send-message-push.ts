import type { MessageDocument } from '../../../contract/documents';
import { formatMessageTitle, PRESET_TEXTS } from '../../../contract/presets';
import type { PushSender } from '../senders/senders';
import { runTransaction } from '../common/database';
import { findProfile } from '../common/profiles';
import { consumeQuota } from '../common/rate-limit';
import { getDailyMessageQuota } from './daily-message-quota';

/** Pushes `message` in the recipient's language, if they have a token and the du'a quota allows it. */
export async function sendMessagePush(
  messageId: string,
  message: MessageDocument,
  pushSender: PushSender,
): Promise<void> {
  if (!pushSender.isConfigured()) return;

  const delivery = await runTransaction(async (transaction) => {
    const sender = await findProfile(transaction, message.from);
    const recipient = await findProfile(transaction, message.to);
    if (!sender || !recipient?.pushToken) return null;

    if (message.type === 'dua') {
      const quota = getDailyMessageQuota('dua', message.from, recipient);
      if ((await consumeQuota(transaction, quota)) === null) return null;
    }
    return { token: recipient.pushToken, language: recipient.language, senderUsername: sender.username };
  });
  if (!delivery) return;

  const title = formatMessageTitle(message.type, delivery.senderUsername, delivery.language);
  const presetText = PRESET_TEXTS[message.presetId][delivery.language];
  const body = message.note ? `${presetText}\n${message.note}` : presetText;
  await pushSender.send(delivery.token, title, body, { companionId: message.from, messageId });
}
