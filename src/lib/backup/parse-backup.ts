import { z } from 'zod';

import {
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  backupSchema,
  RECORD_SECTION_NAMES,
  type Backup,
} from './backup-schema';

type BackupError =
  | { cause: 'tooLarge' | 'unreadable' | 'notJson' | 'otherApp' | 'newerVersion' }
  /** `path` names the field, such as `prayerLogs[3].date`. */
  | { cause: 'invalidDate' | 'invalidField' | 'instantInSeconds'; path: string };

export type BackupResult = { backup: Backup } | { error: BackupError };

const appHeaderSchema = z.object({ app: z.literal(BACKUP_APP_ID) });
const newerVersionSchema = z.object({ version: z.number().gt(BACKUP_FORMAT_VERSION) });

/** Epoch seconds from 2001 to 2286. Read as milliseconds, they are early in 1970 and lose every merge. */
const EPOCH_SECONDS_RANGE = { min: 1e9, max: 1e10 };

/** Returns the name of the first instant field of `record`, such as `updatedAt`, that holds epoch seconds. */
function findFieldInSeconds(record: object | null): string | undefined {
  return Object.entries(record ?? {}).find(
    ([name, value]) =>
      name.endsWith('At') && value >= EPOCH_SECONDS_RANGE.min && value < EPOCH_SECONDS_RANGE.max,
  )?.[0];
}

function findPathInSeconds(backup: Backup): string | undefined {
  const headerField = findFieldInSeconds(backup);
  if (headerField) return headerField;
  for (const name of ['settings', 'location'] as const) {
    const field = findFieldInSeconds(backup[name]);
    if (field) return `${name}.${field}`;
  }
  for (const name of RECORD_SECTION_NAMES) {
    for (const [index, record] of backup[name].entries()) {
      const field = findFieldInSeconds(record);
      if (field) return `${name}[${index}].${field}`;
    }
  }
  return undefined;
}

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
  if (!result.success) return { error: describeIssue(result.error.issues[0]) };
  const path = findPathInSeconds(result.data);
  return path ? { error: { cause: 'instantInSeconds', path } } : { backup: result.data };
}
