import { CHALLENGE_TEMPLATES, VISIBILITIES } from '@contract/enums';
import { DUA_PRESET_IDS, REMINDER_PRESET_IDS } from '@contract/presets';
import { z } from 'zod';

import { PRAYER_STATUSES } from '@/lib/prayer-log';
import { prayerRefSchema } from '@/lib/prayer-times';
import { localDateSchema } from '@/lib/time';

const visibilitySchema = z.enum(VISIBILITIES);

export const storedAccountSchema = z.object({
  account: z.object({ userId: z.string(), email: z.string() }).nullable(),
  /** Null while signed out, and until the server has reported a profile. */
  profile: z.object({ username: z.string(), pairCode: z.string(), visibility: visibilitySchema }).nullable(),
  /** True when the account is known to have no profile yet. */
  needsProfile: z.boolean(),
});
export type StoredAccount = z.infer<typeof storedAccountSchema>;

const companionshipSchema = z.object({
  companionId: z.string(),
  username: z.string(),
  state: z.enum(['incoming', 'outgoing', 'accepted']),
  timeZone: z.string().nullable(),
  createdAt: z.number(),
});

const messageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  type: z.enum(['dua', 'reminder']),
  presetId: z.enum([...DUA_PRESET_IDS, ...REMINDER_PRESET_IDS]),
  note: z.string(),
  sentAt: z.number(),
});

const challengeSchema = z.object({
  id: z.string(),
  template: z.enum(CHALLENGE_TEMPLATES),
  title: z.string(),
  target: z.number(),
  total: z.number(),
  startDate: localDateSchema,
  endDate: localDateSchema,
  timeZone: z.string(),
  createdBy: z.string(),
  creatorUsername: z.string(),
  state: z.enum(['open', 'done']),
  membership: z.enum(['invited', 'joined']),
  joinedCount: z.number(),
  createdAt: z.number(),
});

/** What the server last confirmed. A list is null until its first confirmation after sign-in. */
export const snapshotSchema = z.object({
  companionships: z.array(companionshipSchema).nullable(),
  /** By companion id, then by `getPrayerLogKey`. */
  statusesByCompanion: z.record(z.string(), z.record(z.string(), z.enum(PRAYER_STATUSES))),
  messages: z.array(messageSchema).nullable(),
  challenges: z.array(challengeSchema).nullable(),
  updatedAt: z.number().nullable(),
  /** The `sentAt` of the newest message that was announced, and of the newest that was read. */
  announcedUntil: z.number(),
  readUntil: z.number(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** One user's changes that the server has not confirmed. */
const outboxSchema = z.object({
  visibility: visibilitySchema.nullable(),
  /** By `getPrayerLogKey`. The status is read when it is sent; `revision` rises at each change until then. */
  prayers: z.record(z.string(), prayerRefSchema.extend({ revision: z.number() })),
  /** By challenge id: all taps on this installation, and how many of them were reported. */
  taps: z.record(z.string(), z.object({ count: z.number(), reportedCount: z.number() })),
});
export type Outbox = z.infer<typeof outboxSchema>;

export const storedOutboxesSchema = z.object({
  installationId: z.string().nullable(),
  outboxesByUser: z.record(z.string(), outboxSchema),
});
export type StoredOutboxes = z.infer<typeof storedOutboxesSchema>;
