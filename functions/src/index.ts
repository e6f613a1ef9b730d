import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { createGatewayPushSender } from './senders/gateway-push-sender';
import { createSmtpMailSender } from './senders/smtp-mail-sender';
import { parseServerSettings, type ServerSettings } from './server-settings';

// One JSON secret, because a secret of its own cannot be optional at deployment.
const settingsSecret = defineJsonSecret('SERVER_SETTINGS');

function getSettings(): ServerSettings {
  return parseServerSettings(settingsSecret.value());
}

setGlobalOptions({ secrets: [settingsSecret], maxInstances: 20 });

module.exports = createFunctions({
  pushSender: createGatewayPushSender(getSettings),
  mailSender: createSmtpMailSender(getSettings),
  getSignInCodeKey: () => getSettings().SIGN_IN_CODE_KEY,
});
