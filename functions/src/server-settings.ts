import { z } from 'zod';

const serverSettingsSchema = z
  .strictObject({
    SIGN_IN_CODE_KEY: z.string().min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().min(1).optional(),
    PUSH_GATEWAY_URL: z.url({ protocol: /^https$/ }).optional(),
    PUSH_GATEWAY_TOKEN: z.string().min(1).optional(),
  })
  .refine((settings) => settings.SMTP_URL === undefined || settings.MAIL_FROM !== undefined, {
    path: ['MAIL_FROM'],
    error: 'MAIL_FROM is required when SMTP_URL is set',
  });

export type ServerSettings = z.output<typeof serverSettingsSchema>;

/** Parses the value of the `SERVER_SETTINGS` secret. The error names the invalid keys, never their values. */
export function parseServerSettings(value: unknown): ServerSettings {
  const parsed = serverSettingsSchema.safeParse(value);
  if (!parsed.success) throw new Error(`Invalid SERVER_SETTINGS secret: ${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
