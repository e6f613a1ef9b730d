import { createTransport } from 'nodemailer';

import { SEND_TIMEOUT_MS, type MailSender } from './senders';

interface SmtpSettings {
  SMTP_URL?: string;
  MAIL_FROM?: string;
}

/** Sends mail through the operator's SMTP server. `getSettings` is not called before the first request. */
export function createSmtpMailSender(getSettings: () => SmtpSettings): MailSender {
  return {
    isConfigured: () => getSettings().SMTP_URL !== undefined,
    async send(mail): Promise<void> {
      const { SMTP_URL, MAIL_FROM } = getSettings();
      if (SMTP_URL === undefined) throw new Error('SMTP_URL is not set');

      const transport = createTransport({
        url: SMTP_URL,
        connectionTimeout: SEND_TIMEOUT_MS,
        greetingTimeout: SEND_TIMEOUT_MS,
        socketTimeout: SEND_TIMEOUT_MS,
      });
      await transport.sendMail({ from: MAIL_FROM, ...mail });
    },
  };
}
