import type { PushData } from '../../../contract/push';

export interface PushSender {
  isConfigured(): boolean;
  send(token: string, title: string, body: string, data: PushData): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  isConfigured(): boolean;
  send(mail: Mail): Promise<void>;
}

/** Shorter than the client's 15 s timeout, so that the caller still receives a response. */
export const SEND_TIMEOUT_MS = 10_000;
