import { SEND_TIMEOUT_MS, type PushSender } from './senders';

interface GatewaySettings {
  PUSH_GATEWAY_URL?: string;
  PUSH_GATEWAY_TOKEN?: string;
}

/** Posts each push as JSON to the operator's gateway. `getSettings` is not called before the first request. */
export function createGatewayPushSender(getSettings: () => GatewaySettings): PushSender {
  return {
    isConfigured: () => getSettings().PUSH_GATEWAY_URL !== undefined,
    async send(token, title, body, data): Promise<void> {
      const { PUSH_GATEWAY_URL, PUSH_GATEWAY_TOKEN } = getSettings();
      if (PUSH_GATEWAY_URL === undefined) throw new Error('PUSH_GATEWAY_URL is not set');

      const headers = new Headers({ 'Content-Type': 'application/json' });
      if (PUSH_GATEWAY_TOKEN !== undefined) headers.set('Authorization', `Bearer ${PUSH_GATEWAY_TOKEN}`);
      const response = await fetch(PUSH_GATEWAY_URL, {
        method: 'POST',
        headers,
        body: JSON.stringify({ token, title, body, data }),
        redirect: 'error',
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The push gateway responded with HTTP status ${response.status}`);
    },
  };
}
