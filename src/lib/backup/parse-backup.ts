import { z } from 'zod';

import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, backupSchema, type Backup } from './backup-schema';

type BackupError =
  | { cause: 'tooLarge' | 'unreadable' | 'notJson' | 'otherApp' | 'newerVersion' }
  /** `path` names the field, such as `prayerLogs[3].date`. */
  | { cause: 'invalidDate' | 'invalidField'; path: string };

export type BackupResult = { backup: Backup } | { error: BackupError };

const appHeaderSchema = z.object({ app: z.literal(BACKUP_APP_ID) });
const newerVersionSchema = z.object({ version: z.number().gt(BACKUP_FORMAT_VERSION) });

function describeIssue(issue: z.core.$ZodIssue | undefined): BackupError {
  const path = z.core.toDotPath(issue?.path ?? []);
  const isDateField = /(date|weekStart|skippedDates\[\d+\])$/i.test(path);
  return { cause: isDateField ? 'invalidDate' : 'invalidField', path };
}

/** Validates all of a backup file's `text`, and returns the backup or the first fault. */
export function parseBackup(text: string): BackupResult {
  let json: unknown;
  try {
    // `trim` also removes a byte order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { error: { cause: 'notJson' } };
  }

  if (!appHeaderSchema.safeParse(json).success) return { error: { cause: 'otherApp' } };
  if (newerVersionSchema.safeParse(json).success) return { error: { cause: 'newerVersion' } };

  const result = backupSchema.safeParse(json);
  return result.success ? { backup: result.data } : { error: describeIssue(result.error.issues[0]) };
}
